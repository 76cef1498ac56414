import { type LanguageCode, LANGUAGES } from '@mvm/protocol';
import { textOf, type Word } from '../recognition/recognizer.ts';
import { sentencesOf } from '../translation/sentences.ts';

const lastWord = (words: string) => new RegExp(`(?:^|\\s)(?:${words.replaceAll(' ', '|')})$`, 'iu');

/** Fillers, and words or particles that call for more. Whisper often puts a full stop after them all the same. */
const GOES_ON: Partial<Record<LanguageCode, RegExp>> = {
  en: lastWord('and but or because if the a an of to with my your our their um uh er'),
  ja: /(?:[がをにへとものでて]|(?<!にち|ばん)は|から|けど|けれど|たら|れば|なら|より|えー|あのー)$/u,
  zh: /(?:和|跟|因为|所以|但是|可是|如果|而且|然后|或者|就是|那个|的话|的时候|把|呃)$/u,
  ko: /(?:[은는을를이가와과에의고며면서]|지만|는데)$/u,
  es: lastWord('y pero o porque si que el la los las un una de a con en eh'),
  fr: lastWord('et mais ou que le la les un une des de du à avec dans euh'),
  de: lastWord('und aber oder weil wenn dass der die den dem eine einen von äh ähm'),
};

/** Not "uh-uh" or "Hmm?", which are answers, nor German's "um" and "er". */
const HESITATIONS: Partial<Record<LanguageCode, string>> = {
  en: 'u+h+m*|u+m+|erm?|h+m+',
  ja: 'えー+と?|あのー+',
  zh: '呃',
  fr: 'euh',
  de: 'ähm?',
};

/** Whether nothing was said, or nothing but "uh". */
export function isHesitation(text: string, language: LanguageCode = 'en'): boolean {
  const hesitation = new RegExp(`^(?:${HESITATIONS[language] ?? ''})?$`, 'iu');
  return text.split(/[\s.,…、。，]+/u).every((word) => hesitation.test(word));
}

/** After a Chinese character, a dot parts a foreign name. */
const STOP = /(?:(?<![.\p{sc=Han}])\.|[?!。？！])["'”’」』)）]*$/u;
const CLAUSE_MARK = /[,，、:;：；]["'”’」』]*$/u;

const goesOn = (text: string, language?: LanguageCode) =>
  !/[?？!！]$/u.test(text) && Boolean(language && GOES_ON[language]?.test(text.replace(/\p{P}+$/u, '')));

/** Whether the words before a pause seem to be a whole sentence. */
export function isComplete(text: string, language: LanguageCode): boolean {
  return STOP.test(text) && !goesOn(text, language);
}

/** In Japanese and Korean, the very particles that call for more are what ends a clause. */
export const endsClause = (text: string, language?: LanguageCode): boolean =>
  CLAUSE_MARK.test(text) && (language === 'ja' || language === 'ko' || !goesOn(text, language));

export type Boundary = 'sentence' | 'clause';

/** What ends with the first `count` words, given the word after them. */
export function boundaryAfter(words: readonly Word[], count: number, language?: LanguageCode): Boundary | undefined {
  const [last, next] = [words[count - 1], words[count]];
  if (!last || !next) return undefined;
  const text = textOf(words.slice(0, count));
  if (isHesitation(last.text, language)) return undefined;
  // "Dr." and "U.S." end nothing.
  if (STOP.test(text)) return sentencesOf(`${last.text} Next`).length > 1 ? 'sentence' : undefined;
  const isSpacedOff = /[\p{sc=Han}\p{sc=Hiragana}]$/u.test(text) && /^\s[^\w]/u.test(next.text);
  return isSpacedOff || endsClause(text, language) ? 'clause' : undefined;
}

/** With a mark after the last word. As a recogniser's context, one bare line would lead to the next. */
export function punctuated(words: readonly Word[], language?: LanguageCode): Word[] {
  const stop = !language || LANGUAGES[language].spaced ? '.' : '。';
  return words.map((word, i) =>
    i < words.length - 1 || /\p{P}$/u.test(word.text) ? word : { ...word, text: word.text + stop },
  );
}

/** After a prompt, recognisers often start a sentence in lower case. "iPhone" stays as it is. */
export const capitalised = (text: string): string =>
  text.replace(/^\p{Ll}(?=\p{Ll}*(?![\p{L}\d]))/u, (letter) => letter.toUpperCase());
