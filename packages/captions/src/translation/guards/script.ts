import { type LanguageCode, LANGUAGES } from '@mvm/protocol';
import { isInLatinLetters } from '@mvm/protocol/writing';
import { count, weightOf } from './length.ts';

/** Names, brands and acronyms keep their Latin letters in any language. */
const NAME = /[\p{sc=Latin}\d]*[\p{Lu}\d][\p{sc=Latin}\d]*/gu;
const MAX_FOREIGN_SHARE = 0.3;
/** Japanese goes without kana only in headings. Beyond this many characters, it is Chinese. */
const LONGEST_WITHOUT_KANA = 12;
/** In Latin letters. Up to this, two languages may well write the same. */
const LONGEST_SHARED = 16;
/** In Latin letters: a dozen Chinese characters. */
const LONGEST_COPIED = 34;
const LATIN_WORD = /\p{sc=Latin}+/gu;
const OTHER_WORD = /(?:(?!\p{sc=Latin})\p{L}\p{M}*)+/gu;

const plain = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

export function isInWrongScript(answer: string, to: LanguageCode): boolean {
  const words = answer.normalize('NFKC');
  if (!/[\p{L}\p{N}]/u.test(words) || words.includes('\ufffd')) return true;
  const { script } = LANGUAGES[to];
  const letters = (isInLatinLetters(to) ? words : words.replace(NAME, '')).match(/\p{L}/gu) ?? [];
  const foreign = letters.filter((letter) => !script.test(letter)).join('');
  if (weightOf(foreign) > weightOf(letters.join('')) * MAX_FOREIGN_SHARE) return true;
  const kana = count(words, /[\p{sc=Hiragana}\p{sc=Katakana}]/gu);
  // Chinese keeps a Japanese name's katakana at times, but never its grammar.
  if (to === 'zh') return count(words, /\p{sc=Hiragana}/gu) > 1;
  return to === 'ja' && kana === 0 && letters.length > LONGEST_WITHOUT_KANA;
}

/** Without the words in another script that a speaker used among their own, such as Zoom or Иван. A translation may keep those. */
export function withoutBorrowed(source: string, answer: string, from: LanguageCode): string {
  const names = source.match(OTHER_WORD);
  if (!names) return answer;
  const borrowed = new Set(source.toLowerCase().match(LATIN_WORD));
  const rest = names
    .filter((name) => !LANGUAGES[from].script.test(name))
    .reduce((text, name) => text.replaceAll(name, ' '), answer)
    .replace(LATIN_WORD, (word) => (borrowed.has(word.toLowerCase()) ? ' ' : word));
  return /\p{L}/u.test(rest) ? rest : answer;
}

/** Whether an answer has begun by copying out its source, for longer than any name or heading would. */
export const startsAsEcho = (source: string, start: string): boolean =>
  weightOf(start.replace(NAME, '')) > LONGEST_COPIED && plain(source).startsWith(plain(start));

export const isEcho = (source: string, answer: string): boolean =>
  plain(source) === plain(answer) && weightOf(source.replace(NAME, '')) > LONGEST_SHARED;
