import { withoutVerbatim } from '@mvm/protocol/verbatim';

/** False for emoji, links, file names, code and numbers alone, and for the lone letter of `:D` or `5k`. */
export const hasWords = (text: string): boolean =>
  /\p{L}\p{M}*\p{L}|\p{Lo}\p{M}|[\p{sc=Han}\p{sc=Hiragana}\p{sc=Hangul}]/u.test(withoutVerbatim(text));
