import { distance } from 'fastest-levenshtein';
import { readSample, SAMPLE_TEXT } from '../checks/sample.ts';
import { clipOf } from '../voice/utterance.ts';
import { lettersOf, type Recognizer, textOf } from './recognizer.ts';

/** The smallest models get a word of it wrong. */
const TOLERANCE = 0.25;

/** Whether it writes down the sample sentence. */
export async function hearsSample(recognizer: Pick<Recognizer, 'recognize'>): Promise<boolean> {
  const clip = clipOf(await readSample());
  const heard = await recognizer.recognize({ clip, languages: ['en'] }, new AbortController().signal);
  const [said, written] = [lettersOf(SAMPLE_TEXT), lettersOf(textOf(heard?.words ?? []))];
  return heard?.language === 'en' && distance(said, written) <= TOLERANCE * said.length;
}
