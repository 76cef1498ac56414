import type { LanguageCode } from '@mvm/protocol';

/** Below this much audio, a word or two, Whisper's guess at the language is weak. */
const SHORT_MS = 1500;
/** For short speech, how much likelier the speaker's last language is held to be than any other. */
const HABIT_ODDS = 10;
/** The meeting's languages sum to 0.5 or more for sentences in them, and to under 0.2 for sentences in others. */
const SENTENCE_MATCH = 0.35;
const SHORT_MATCH = 0.02;

export interface LanguageContext {
  /** The meeting's. */
  languages: readonly LanguageCode[];
  /** What this speaker spoke last. */
  habit?: LanguageCode;
}

/** `match` is absent for speech in another language, which is then written in `spoken`: forcing one gives nonsense. */
export interface LanguageChoice {
  spoken: string;
  match?: LanguageCode;
}

export function chooseLanguage(
  probabilities: ReadonlyMap<string, number>,
  { languages, habit }: LanguageContext,
  audioMs: number,
): LanguageChoice {
  const isShort = audioMs < SHORT_MS;
  const probability = (language: string) => probabilities.get(language) ?? 0;
  const weight = (language: string) => probability(language) * (isShort && language === habit ? HABIT_ODDS : 1);
  const likeliest = <Code extends string>(codes: readonly Code[]) =>
    codes.reduce((a, b) => (weight(b) > weight(a) ? b : a));

  const inMeeting = languages.reduce((sum, language) => sum + probability(language), 0);
  if (inMeeting < (isShort ? SHORT_MATCH : SENTENCE_MATCH)) {
    return { spoken: likeliest([...probabilities.keys()].filter((code) => !languages.some((own) => own === code))) };
  }
  const match = likeliest(languages);
  return { spoken: match, match };
}
