// Writes each language's name in every other, for phones. After adding a language: npx tsx scripts/language-names.ts
import { writeFile } from 'node:fs/promises';
import { LANGUAGE_CODES } from '@mvm/protocol';

function namesIn(reader: string) {
  const names = new Intl.DisplayNames(reader, { type: 'language' });
  return Object.fromEntries(LANGUAGE_CODES.map((code) => [code, names.of(code)]));
}

const table = Object.fromEntries([...LANGUAGE_CODES, 'zh-Hant'].map((reader) => [reader, namesIn(reader)]));
const file = new URL('../apps/mobile/src/features/languages/language-names.json', import.meta.url);
await writeFile(file, `${JSON.stringify(table, null, 2)}\n`);
