import { type LanguageCode, LANGUAGES, languageOfTag } from '@mvm/protocol';
import { lettersOf, type Preceding } from '../recognizer.ts';
import type { Vocabulary } from './vocabulary.ts';

/** Whisper punctuates as its prompt does, and without one leaves most Chinese and Japanese bare. Model-written. */
const SEEDS: Record<LanguageCode, string> = {
  en: 'Well, that is right. So, shall we go on?',
  ja: 'はい、そうですね。では、続けましょう。',
  zh: '会议开始了,这是今天的内容。',
  ko: '네, 맞습니다. 그럼, 계속할까요?',
  es: 'Bueno, así es. Entonces, seguimos.',
  fr: "Oui, c'est ça. Alors, on continue.",
  de: 'Ja, das stimmt. Gut, machen wir weiter.',
};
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
  const isStyled = (vocabulary.text(earlier).match(/[.,?!。、]/gu)?.length ?? 0) >= STYLE_MARKS;
  const seed = language && !isStyled ? tokensIn(spoken, SEEDS[language], vocabulary) : [];
  const context = isPrompted ? [...seed, ...earlier] : [];
  const overlap = tokensIn(spoken, own?.overlap, vocabulary);
  return { prompt: [...vocabulary.prompt(spoken, 'transcribe', context), ...overlap], overlap: overlap.length };
}

/** Whether the text may have come from the prompt and not from the sound. */
export function repeatsPrompt(text: string, spoken: string, preceding: Preceding | undefined): boolean {
  const language = languageOfTag(spoken);
  if (!language) return false;
  const [seed, written] = [SEEDS[language], lettersOf(text)];
  const context = lettersOf(seed) + lettersOf(preceding?.unheard ?? '');
  const phrases = seed.split(/\p{P}/u).map(lettersOf);
  return (
    context.includes(written) ||
    (written.length >= TELLING_LETTERS && context.includes(written.slice(0, TELLING_LETTERS))) ||
    phrases.some((phrase) => phrase.length > 3 && written.includes(phrase) && phrase.length * 3 > written.length)
  );
}
