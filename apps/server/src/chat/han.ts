import { TITLES } from './main-script.ts';

/** The characters whose two-byte codes begin with one of these bytes, in a national encoding. */
function charactersOf(encoding: string, firstLead: number, lastLead: number, firstTrail = 0xa1): Set<string> {
  const bytes = [];
  for (let lead = firstLead; lead <= lastLead; lead++)
    for (let trail = firstTrail; trail <= 0xfe; trail++) bytes.push(lead, trail, 0x20);
  return new Set(new TextDecoder(encoding).decode(Uint8Array.from(bytes)).match(/\p{sc=Han}/gu));
}

/** The everyday levels of JIS X 0208, GB 2312 and Big5. */
const JAPANESE = charactersOf('euc-jp', 0xb0, 0xcf);
const CHINESE = new Set([...charactersOf('gbk', 0xb0, 0xd7), ...charactersOf('big5', 0xa4, 0xc6, 0x40)]);

/** The second level, whose old forms, as in 渡邊 and 齋藤, are everyday ones in Traditional Chinese. */
const RARER_JAPANESE = charactersOf('euc-jp', 0xd0, 0xf4);

/** The Japanese sets hold these too, but only Chinese talk uses them. */
const CHINESE_GRAMMAR = /[這們嗎呢吧沒很]/u;

function leadOf(character: string): number {
  if (CHINESE_GRAMMAR.test(character)) return -1;
  return (JAPANESE.has(character) ? 1 : RARER_JAPANESE.has(character) ? 0.5 : 0) - Number(CHINESE.has(character));
}

const count = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

/** How many more signs of Japanese than of Chinese a text has: kana, and characters that only one of them uses. */
export function japaneseLead(text: string): number {
  const rest = text.replace(TITLES, ' ');
  const han = Array.from(rest.match(/\p{sc=Han}/gu) ?? []);
  const byCharacters = han.reduce((sum, each) => sum + leadOf(each), 0);
  // A word in katakana may be a name, so it counts once.
  const byKana = count(rest, /\p{sc=Hiragana}/gu) * 1.5 + count(rest, /[\p{sc=Katakana}ー]+/gu);
  return byCharacters + byKana + count(text, TITLES) / 4;
}
