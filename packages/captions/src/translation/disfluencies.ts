import type { LanguageCode } from '@mvm/protocol';

const NUMBER_WORD =
  /\d|\b(oh|zero|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|\w+teen|(twen|thir|for|fif|six|seven|eigh|nine)ty)\b/i;
/** A word said twice on purpose: grammar, a spelled letter, or a name such as Bora Bora. */
const MEANT_TWICE = /^(had|that|is|do|so|[^aI]|(?!I\b)\p{Lu}.*)$/u;

const inEnglish = (text: string) =>
  text
    .replace(/(?<![\p{L}\p{N}'’-])([Uu]h+m*|[Uu]m+|[Ee]rm?|[Hh]m+)(?![\p{L}\p{N}'’-])(,|\.{3}|…)?\s*/gu, '')
    .replace(/(?<=^|, )((you know|I mean|like), )+/gi, '')
    .replace(
      /(?<![\p{L}\p{N}'’-])([\p{L}'’]+(?: [\p{L}'’]+){0,3}?)(?: (\1)(?![\p{L}\p{N}'’-]))+/giu,
      (all, first: string, again: string) => (NUMBER_WORD.test(again) || MEANT_TWICE.test(again) ? all : first),
    );

const inChinese = (text: string) =>
  text
    // The recogniser often parts clauses with a space or a narrow comma, and models copy such text untranslated.
    .replace(/(?<=\p{sc=Han})[ ,]+(?=\p{sc=Han})/gu, '，')
    .replace(/(?<=^|[，,、\s])([啊呃嗯唔]+[，,、…\s]*)+|呃[，,]?/gu, '')
    // Saying a word twice is grammar, as in 研究研究, except for these.
    .replace(/(这个|那个|就是|然后)([，,]?\1)+/gu, '$1')
    .replace(/([我你他她这那就])\1{2,}/gu, '$1');

const inJapanese = (text: string) =>
  text.replace(
    /(?<=^|[、,\s])((えー+っ?と?|ええと|えっと|[あそ]のー+|あー+|うー+ん|んー+)[、,…\s]*|(あの|まあ)[、,]\s*)+/gu,
    '',
  );

/** Each language has its own, since English's "um" and "er" are words in German, and French says "nous nous". */
const TIDIERS: Partial<Record<LanguageCode, (text: string) => string>> = {
  en: inEnglish,
  zh: inChinese,
  ja: inJapanese,
};

/** A spoken sentence without its fillers and stutters, which set small models looping. One that is nothing else stays. */
export function fluent(sentence: string, language: LanguageCode): string {
  const tidied = TIDIERS[language]?.(sentence) ?? sentence;
  if (tidied === sentence || !/[\p{L}\p{N}]/u.test(tidied)) return sentence;
  return tidied.replace(/[,，、\s]+(?=[.?!。？！]+$)/u, '').trim();
}
