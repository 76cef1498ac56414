import { languageOfTag, LANGUAGES } from '@mvm/protocol';

/** The ems that a row needs for the marks above and below these letters, which a phone would otherwise cut off. */
const LEADING: [RegExp, number][] = [
  // From Arabic, through the scripts of India, to Thai and Lao.
  [/[\u0600-\u0eff]/, 1.65],
  // Vietnamese capitals with two marks.
  [/[ẤẦẨẪẮẰẲẴẾỀỂỄỐỒỔỖ]/, 1.5],
];

/** Zero for letters that fit any row. */
export const leadingOf = (text: string): number => LEADING.find(([letters]) => letters.test(text))?.[1] ?? 0;

/** For rows that keep their height whatever they come to hold. A language's own name shows what its letters are like. */
export function leadingOfLanguage(tag: string | undefined): number {
  const code = tag && languageOfTag(tag);
  return code ? leadingOf(LANGUAGES[code].nativeName.toUpperCase()) : 0;
}

export function withRoomFor(
  text: string,
  { fontSize = 0, lineHeight = 0 }: { fontSize?: number; lineHeight?: number },
) {
  return { fontSize, lineHeight: Math.max(lineHeight, Math.round(fontSize * leadingOf(text))) };
}
