import { LANGUAGE_CODES, LANGUAGES } from '@mvm/protocol';
import { expect, it } from 'vitest';
import { findLanguages } from './find-languages';
import { languageName } from './language-name';

const find = (typed, reader = 'ja') => findLanguages(typed, LANGUAGE_CODES, reader);

it.each([
  ['viet', 'vi'],
  ['TIENG VIET', 'vi'],
  ['ベトナム', 'vi'],
  ['ﾍﾞﾄﾅﾑ', 'vi'],
  ['べとなむ', 'vi'],
  ['turkce', 'tr'],
  ['TÜRKÇE', 'tr'],
  [' Ｔｈａｉ ', 'th'],
  ['ภาษาไทย', 'th'],
  ['русский язык', 'ru'],
  ['عربي', 'ar'],
  ['pt-BR', 'pt'],
  ['portugues', 'pt'],
  ['en', 'en'],
  ['ger', 'de'],
])('“%s” finds %s first', (typed, code) => expect(find(typed)[0]).toBe(code));

it('finds nothing for another language, or for one that is not offered', () => {
  expect(find('Swahili')).toEqual([]);
  expect(findLanguages('svenska', ['en', 'de'], 'en')).toEqual([]);
});

it.each([...LANGUAGE_CODES, 'zh-Hant'])('a reader of %s finds each language by each of its names', (reader) => {
  for (const code of LANGUAGE_CODES) {
    const names = [LANGUAGES[code].nativeName, languageName(code, reader), languageName(code, 'en')];
    expect(names, 'npx tsx scripts/language-names.ts writes them').not.toContain(undefined);
    for (const name of names) expect(find(name, reader), name).toContain(code);
  }
});
