/** Matches a letter or mark of writing that parts its words. Korean joins particles to their ends. */
export const WORD_LETTER = String.raw`(?:(?![\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{Variation_Selector}])[\p{L}\p{M}])`;

/** Unicode leaves its word breaks to a dictionary. */
export const BY_DICTIONARY = /\p{sc=Thai}/u;

const WORDS = new Intl.Segmenter('en', { granularity: 'word' });

/** Where a text's words start. */
export const wordStartsIn = (text: string): number[] => Array.from(WORDS.segment(text), ({ index }) => index);
