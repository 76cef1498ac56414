import { RULES } from '@mvm/captions';
import { LANGUAGE_CODES, type LanguageCode, LANGUAGES } from '@mvm/protocol';
import { isInLatinLetters } from '@mvm/protocol/writing';

const CJK = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}ー]`;
const UNSPACED = String.raw`(?:${CJK}|\p{sc=Thai})`;
const LATIN_WORDS = /\p{sc=Latin}+(?:['’]\p{sc=Latin}+)?/gu;
/** Writers in Latin letters put a space there, so such a word was borrowed. */
const GLUED_WORDS = new RegExp(
  String.raw`(?<=${UNSPACED})\p{sc=Latin}+|(?<!\p{sc=Latin})\p{sc=Latin}+(?=${UNSPACED})`,
  'gu',
);

/** A title goes with its name into any language. A name in hiragana goes too, or it would pass for grammar. */
export const TITLES = /(?:(?<!\p{sc=Hiragana})\p{sc=Hiragana}{2,3})?(?:さん|さま|くん|ちゃん)|[님씨](?!\p{L})/gu;
const GREETINGS = Object.values(RULES).flatMap(({ greetings }) => greetings ?? []);
/** By its shape, `Thanks 田中` is no different from `Zoom 了解`. */
export const GREETING = new RegExp(String.raw`^\P{L}*(?:${GREETINGS.join('|')})(?!\p{sc=Latin})`, 'iu');

const LETTERS_PER_CJK_WORD = 1.5;
/** In words, like every weight here. */
const WORDS_PER_NAME = 4;
const OWN_SCRIPT_WEIGHT = 0.6;

interface Script {
  languages: LanguageCode[];
  runs: RegExp;
  /** How much of a text is said in it. */
  weightIn: (text: string) => number;
}

const sum = (weights: number[]) => weights.reduce((a, b) => a + b, 0);

/** Words with capitals count for little, since names and products turn up in every language. A word with no case may be either. */
const weightOfWord = (word: string, index: number) =>
  /^\p{Ll}/u.test(word) ? 1 : /^\p{Lo}/u.test(word) ? 0.6 : index === 0 ? 0.75 : 0.1;

const hasGrammar = (run: string, languages: LanguageCode[]) =>
  languages.some((language) => run.search(RULES[language].grammar ?? /(?!)/) >= 0);

/** A run with no grammar is taken for names and terms. */
function unspaced(languages: LanguageCode[], runs: RegExp, lettersPerWord: number): Script {
  const weightOf = (run: string) => {
    const words = run.length / lettersPerWord;
    return hasGrammar(run, languages) ? 1 + words : Math.max(1, words / WORDS_PER_NAME);
  };
  return { languages, runs, weightIn: (text) => sum((text.replace(TITLES, '').match(runs) ?? []).map(weightOf)) };
}

function scriptOf(language: LanguageCode): Script {
  const runs = new RegExp(String.raw`(?:${LANGUAGES[language].script.source}\p{M}*)+`, 'gu');
  const { charactersPerWord } = RULES[language];
  if (charactersPerWord) return unspaced([language], runs, charactersPerWord);
  const weightIn = (text: string) =>
    sum((text.match(runs) ?? []).map(weightOfWord)) + Number(hasGrammar(text, [language]));
  return { languages: [language], runs, weightIn };
}

const LATIN: Script = {
  languages: LANGUAGE_CODES.filter(isInLatinLetters),
  runs: LATIN_WORDS,
  weightIn: (text) =>
    sum((text.replace(GLUED_WORDS, ' ').match(LATIN_WORDS) ?? []).map(weightOfWord)) + (GREETING.test(text) ? 1.5 : 0),
};
/** These three share their characters. */
const EASTERN = unspaced(['ja', 'zh', 'ko'], new RegExp(`${CJK}+`, 'gu'), LETTERS_PER_CJK_WORD);
const OTHERS = LANGUAGE_CODES.filter((code) => !isInLatinLetters(code) && !EASTERN.languages.includes(code));
const SCRIPTS = [EASTERN, ...OTHERS.map(scriptOf), LATIN];

/**
 * Keeps the script that carries the sentence, and leaves out the names and terms in others. A detector counts
 * letters, so on its own it is outvoted by a long borrowed word.
 */
export function inMainScript(text: string, senderReads: LanguageCode): string {
  const weightOf = ({ languages, weightIn }: Script) =>
    weightIn(text) + (languages.includes(senderReads) ? OWN_SCRIPT_WEIGHT : 0);
  const [, ...lighter] = SCRIPTS.filter(({ runs }) => text.match(runs)).sort((a, b) => weightOf(b) - weightOf(a));
  return lighter.reduce((rest, { runs }) => rest.replace(runs, ' '), text);
}
