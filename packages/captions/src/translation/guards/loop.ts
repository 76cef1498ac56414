/** A short run six times over, or a phrase three times. */
const LOOP = /(\p{L}{1,5}?)\1{5}|(\p{L}{6,80}?)\2{2}/u;
/** People repeat themselves too ("no, no, no"), and a translation may then do so once more. */
const REPETITION = /(\p{L}{1,80}?)\1{2}|(\p{L}{4,80}?)\2/u;

const lettersOf = (text: string) => text.toLowerCase().replace(/\P{L}/gu, '');

export const isLooping = (source: string, answer: string): boolean =>
  LOOP.test(lettersOf(answer)) && !REPETITION.test(lettersOf(source));
