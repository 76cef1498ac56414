import type { LanguageCode } from '../languages.ts';

/** What `Intl.DisplayNames` calls each language in all the others. Phones lack it, so a test holds this table to it. */
export const LANGUAGE_NAMES: Record<LanguageCode, string> = {
  en: 'english 英語 英语 영어 inglés anglais englisch 英文',
  ja: 'japanese 日本語 日语 일본어 japonés japonais japanisch 日文',
  zh: 'chinese 中国語 中文 중국어 chino chinois chinesisch',
  ko: 'korean 韓国語 韩语 한국어 coreano coréen koreanisch 韓文',
  es: 'spanish スペイン語 西班牙语 스페인어 español espagnol spanisch 西班牙文',
  fr: 'french フランス語 法语 프랑스어 francés français französisch 法文',
  de: 'german ドイツ語 德语 독일어 alemán allemand deutsch 德文',
};
