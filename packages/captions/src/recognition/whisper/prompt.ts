import { LANGUAGES, languageOfTag } from '@mvm/protocol';
import { RULES } from '../../languages/rules.ts';
import { lettersOf, type Preceding } from '../recognizer.ts';
import type { Vocabulary } from './vocabulary.ts';

/** Each costs about half a millisecond in every reading. */
const EARLIER_TOKENS = 32;

/** Earlier words with fewer marks than this get the seed in front, or one bare line would lead to the next. */
const STYLE_MARKS = 3;
/** A copy this long is no chance. */
const TELLING_LETTERS = 12;

/** Text as Whisper would write it. */
export function tokensIn(spoken: string, text: string | undefined, vocabulary: Vocabulary): number[] {
  const language = languageOfTag(spoken);
  if (!text) return [];
  return vocabulary.tokens(language && !LANGUAGES[language].spaced ? text : ` ${text}`);
}

/** The tokens before the first that Whisper is to write in `spoken`, and how many of them are words of the audio. */
export function promptFor(
  spoken: string,
  preceding: Preceding | undefined,
  isPrompted: boolean,
  vocabulary: Vocabulary,
) {
  const language = languageOfTag(spoken);
  const own = preceding?.language === spoken ? preceding : undefined;
  const earlier = tokensIn(spoken, own?.unheard, vocabulary).slice(-EARLIER_TOKENS);
  while (vocabulary.text(earlier.slice(0, 4)).startsWith('\ufffd')) earlier.shift();
  const isStyled = (vocabulary.text(earlier).match(/[.,?!。、،؟।]/gu)?.length ?? 0) >= STYLE_MARKS;
  const seed = language && !isStyled ? tokensIn(spoken, RULES[language].seed, vocabulary) : [];
  const context = isPrompted ? [...seed, ...earlier] : [];
  const overlap = tokensIn(spoken, own?.overlap, vocabulary);
  return { prompt: [...vocabulary.prompt(spoken, 'transcribe', context), ...overlap], overlap: overlap.length };
}

/** Whether the text may have come from the prompt and not from the sound. */
export function repeatsPrompt(text: string, spoken: string, preceding: Preceding | undefined): boolean {
  const language = languageOfTag(spoken);
  if (!language) return false;
  const [seed, written] = [RULES[language].seed, lettersOf(text)];
  const context = lettersOf(seed) + lettersOf(preceding?.unheard ?? '');
  const phrases = seed.split(/\p{P}|(?<=\p{sc=Thai}) /u).map(lettersOf);
  return (
    context.includes(written) ||
    (written.length >= TELLING_LETTERS && context.includes(written.slice(0, TELLING_LETTERS))) ||
    phrases.some((phrase) => phrase.length > 3 && written.includes(phrase) && phrase.length * 3 > written.length)
  );
}
