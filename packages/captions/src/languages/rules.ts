import type { LanguageCode } from '@mvm/protocol';
import type { Row } from './row.ts';
import { ar } from './rows/ar.ts';
import { de } from './rows/de.ts';
import { en } from './rows/en.ts';
import { es } from './rows/es.ts';
import { fr } from './rows/fr.ts';
import { hi } from './rows/hi.ts';
import { id } from './rows/id.ts';
import { it } from './rows/it.ts';
import { ja } from './rows/ja.ts';
import { ko } from './rows/ko.ts';
import { nl } from './rows/nl.ts';
import { pl } from './rows/pl.ts';
import { pt } from './rows/pt.ts';
import { ru } from './rows/ru.ts';
import { sv } from './rows/sv.ts';
import { th } from './rows/th.ts';
import { tr } from './rows/tr.ts';
import { vi } from './rows/vi.ts';
import { zh } from './rows/zh.ts';

/** What the server knows of each language. */
export const RULES: Record<LanguageCode, Row> = {
  en,
  ja,
  zh,
  ko,
  es,
  fr,
  de,
  pt,
  it,
  ru,
  id,
  vi,
  th,
  tr,
  ar,
  hi,
  nl,
  pl,
  sv,
};

const IN_ENGLISH = new Intl.DisplayNames('en', { type: 'language' });

export const englishNameOf = (language: LanguageCode): string => IN_ENGLISH.of(language) ?? language;

export const fullStopOf = (language: LanguageCode): string => RULES[language].fullStop ?? '.';
