import type { LanguageCode } from '@mvm/protocol';

/** What someone who reads `reader`, a BCP-47 tag, calls the language. */
export const languageName = (code: LanguageCode, reader: string): string | undefined =>
  new Intl.DisplayNames(reader, { type: 'language', fallback: 'none' }).of(code);
