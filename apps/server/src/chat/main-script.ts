import { LANGUAGES, type LanguageCode } from '@mvm/protocol';

const CJK = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}ー]`;
const CJK_RUNS = new RegExp(`${CJK}+`, 'gu');
const LATIN_WORDS = /\p{sc=Latin}+(?:['’]\p{sc=Latin}+)?/gu;
/** Writers in Latin letters put a space there, so such a word was borrowed. */
const GLUED_WORDS = new RegExp(String.raw`(?<=${CJK})\p{sc=Latin}+|(?<!\p{sc=Latin})\p{sc=Latin}+(?=${CJK})`, 'gu');

/** A title goes with its name into any language. A name in hiragana goes too, or it would pass for grammar. */
export const TITLES = /(?:(?<!\p{sc=Hiragana})\p{sc=Hiragana}{2,3})?(?:さん|さま|くん|ちゃん)|[님씨](?!\p{L})/gu;
/** Particles, endings and pronouns, which no name or borrowed noun has. */
const GRAMMAR = /[\p{sc=Hiragana}的了我你您他她们們这這那是不没沒在有吗嗎呢吧把请請要先再很个個还還]|[요다까죠]$/u;
/** The words that stand alone with a name. By its shape, `Thanks 田中` is no different from `Zoom 了解`. */
const GREETING =
  /^\P{L}*(?:thanks|hi|hello|hey|dear|sorry|welcome|bye|hola|gracias|merci|bonjour|salut|danke|hallo)\b/iu;

const LETTERS_PER_CJK_WORD = 1.5;
const LETTERS_PER_NAME = 6;
/** In words, like every weight here. */
const OWN_SCRIPT_WEIGHT = 0.6;

/** A run with no grammar is taken for names and terms. */
function cjkWeight(text: string): number {
  const runs = text.replace(TITLES, '').match(CJK_RUNS) ?? [];
  const weightOf = (run: string) =>
    GRAMMAR.test(run) ? 1 + run.length / LETTERS_PER_CJK_WORD : Math.max(1, run.length / LETTERS_PER_NAME);
  return runs.reduce((sum, run) => sum + weightOf(run), 0);
}

/** Words with capitals count for little, since names and products turn up in every language. */
function latinWeight(text: string): number {
  const words = text.replace(GLUED_WORDS, ' ').match(LATIN_WORDS) ?? [];
  const weightOf = (word: string, index: number) => (/^\p{Ll}/u.test(word) ? 1 : index === 0 ? 0.75 : 0.1);
  return words.reduce((sum, word, index) => sum + weightOf(word, index), GREETING.test(text) ? 1.5 : 0);
}

/**
 * Keeps the script that carries the sentence, and leaves out the names and terms in the other. A detector counts
 * letters, so on its own it is outvoted by a long borrowed word.
 */
export function inMainScript(text: string, senderReads: LanguageCode): string {
  if (!text.match(CJK_RUNS) || !text.match(LATIN_WORDS)) return text;
  const own = LANGUAGES[senderReads].script.test('a') ? OWN_SCRIPT_WEIGHT : -OWN_SCRIPT_WEIGHT;
  const isLatin = latinWeight(text) + own > cjkWeight(text);
  return text.replace(isLatin ? CJK_RUNS : LATIN_WORDS, ' ');
}
