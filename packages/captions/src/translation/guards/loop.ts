/** A short run six times over, or a phrase three times. */
const LOOP = /(.{1,5}?)\1{5}|(.{6,80}?)\2{2}/u;
/** People repeat themselves too ("no, no, no"), and a translation may then do so a little more. */
const REPETITION = /(.{1,80}?)\1{2}|(.{4,80}?)\2/u;
const LONG_LOOP = /(.{1,5}?)\1{7}|(.{6,80}?)\2{3}/u;
/** More zeros than a trillion has. */
const DIGIT_LOOP = /(\d)\1{12}/;

const lettersOf = (text: string) => text.toLowerCase().replace(/\P{Alphabetic}/gu, '');

export function isLooping(source: string, answer: string): boolean {
  if (DIGIT_LOOP.test(answer.replaceAll(',', '')) && !DIGIT_LOOP.test(source.replaceAll(',', ''))) return true;
  const [said, written] = [lettersOf(source), lettersOf(answer)];
  if (!LOOP.test(written) || LOOP.test(said)) return false;
  return LONG_LOOP.test(written) || !REPETITION.test(said);
}
