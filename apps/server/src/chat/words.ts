/** A web or mail address. It ends where ASCII does, as Japanese and Chinese go on without a space. */
const ADDRESS = /(?:https?:\/\/|www\.|[\w.+-]{1,64}@(?=[\w-]{1,63}\.))[!-~]*[\w/=#]/gi;

/** The text with a sign in place of each address, which a translator would garble. The original still shows it. */
export const withoutAddresses = (text: string): string => text.replace(ADDRESS, '🔗');

/** False for emoji, links and numbers alone, and for the lone letter of `:D` or `5k`. */
export const hasWords = (text: string): boolean =>
  /\p{L}\p{M}*\p{L}|[\p{sc=Han}\p{sc=Hiragana}\p{sc=Hangul}]/u.test(withoutAddresses(text));
