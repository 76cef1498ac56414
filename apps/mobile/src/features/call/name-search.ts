import { fold } from '@/features/captions/fold';

/** Katakana stands this far above the same hiragana. */
const KATAKANA_OFFSET = 0x60;

const plain = (text: string) =>
  fold(text).replace(/[\u30a1-\u30f6]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));

/** Each typed word must be in the name, in any order. Case, width, accents, spaces and the kind of kana don't count. */
export function matchesName(typed: string): (name: string) => boolean {
  const separators = /[\s\-.,・]+/g;
  const words = plain(typed).split(separators).filter(Boolean);
  return (name) => words.every((word) => plain(name).replace(separators, '').includes(word));
}
