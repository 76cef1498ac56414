import type { LanguageCode } from '@mvm/protocol';
import table from './language-names.json';

/** Hermes has no `Intl.DisplayNames`, so `scripts/language-names.ts` writes down what it says. */
const NAMES: Partial<Record<string, Partial<Record<LanguageCode, string>>>> = table;

/** What someone who reads `reader`, a BCP-47 tag, calls the language. */
export const languageName = (code: LanguageCode, reader: string): string | undefined => NAMES[reader]?.[code];
