import { distance } from 'fastest-levenshtein';
import { readSample, SAMPLE_TEXT } from '../checks/sample.ts';
import { joinAudio, samplesIn } from '../voice/audio.ts';
import { clipOf } from '../voice/utterance.ts';
import { lettersOf, type Recognizer, textOf } from './recognizer.ts';

/** The smallest models get a word of it wrong. */
const TOLERANCE = 0.25;
/** Before and after the speech. A model that can't be trusted may still get one cut right by chance. */
const SILENCES_MS = [
  [200, 96],
  [0, 250],
] as const;

const silence = (ms: number) => new Float32Array(samplesIn(ms));

/** Whether it writes down the sample sentence. */
export async function hearsSample(recognizer: Pick<Recognizer, 'recognize'>): Promise<boolean> {
  const [speech, said] = [await readSample(), lettersOf(SAMPLE_TEXT)];
  for (const [before, after] of SILENCES_MS) {
    const clip = clipOf(joinAudio([silence(before), speech, silence(after)]));
    const heard = await recognizer.recognize({ clip, languages: ['en'] }, new AbortController().signal);
    if (heard?.language !== 'en') return false;
    if (distance(said, lettersOf(textOf(heard.words))) > TOLERANCE * said.length) return false;
  }
  return true;
}
