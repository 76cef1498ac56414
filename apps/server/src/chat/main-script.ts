const OTHER_LETTER = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}ー]`;
const OTHER_LETTERS = new RegExp(OTHER_LETTER, 'gu');
const OTHER_RUNS = new RegExp(`${OTHER_LETTER}+`, 'gu');
/** Capitals are left out, since names and products turn up in every language. */
const PLAIN_LATIN_WORD = /(?<!\p{sc=Latin})(?=\p{Ll})\p{sc=Latin}{2,}/gu;

const TITLED_NAME = /^.{1,8}(?:さん|さま|様|くん|君|ちゃん|先生|部長|課長|社長|老师|老師|女士|님|씨)$/u;
/** Hiragana would be a particle or an ending, which makes the sentence Japanese. */
const BARE_NAME = /^(?:[\p{sc=Han}\p{sc=Hangul}]{1,4}|[\p{sc=Katakana}ー]{2,8})$/u;
/** The words that stand alone with a name. By its shape, `Thanks 田中` is no different from `Zoom 了解`. */
const GREETING =
  /^\P{L}*(?:thanks|hi|hello|hey|dear|sorry|welcome|bye|hola|gracias|merci|bonjour|salut|danke|hallo)\b/iu;
const CAPITALISED_WORD = /\p{Lu}\p{Ll}/u;

/** Leaves out a name such as 田中さん from a sentence in Latin letters. */
export function inMainScript(text: string): string {
  const runs = text.match(OTHER_RUNS) ?? [];
  const plainWords = text.match(PLAIN_LATIN_WORD)?.length ?? 0;
  const isSentence = GREETING.test(text) || plainWords > (CAPITALISED_WORD.test(text) ? 0 : 1);
  const areNames = runs.every((run) => TITLED_NAME.test(run) || BARE_NAME.test(run));
  const isLatin = (isSentence && areNames) || plainWords > (text.match(OTHER_LETTERS)?.length ?? 0);
  return isLatin ? text.replace(OTHER_RUNS, ' ') : text;
}
