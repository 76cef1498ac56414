import { exact } from './compounds.ts';
import type { Quantity } from './read.ts';

/** A price that is said with its small change, and the numbers that make it up. */
export interface Sum {
  value: number;
  terms: Quantity[];
}

const TENTHS = /^[毛角]/;
const HUNDREDTHS =
  /^[ -]?(cents?\b|centimes?|c[eé]nt(?:imo|avo)|pence|p\b|セント|ペンス|銭|[美欧]?分(?![钟之])|便士|센트)/i;
const LINK = /^([€$£]| ?零?| (and|und|et|y|con) )$/i;

/** The prices in a text such as 3块5, 五毛, 2ドル50セント, "3 Euro 50" and "fifty cents". */
export function sumsIn(text: string, quantities: Quantity[]): Sum[] {
  const sums: Sum[] = [];
  for (const [index, quantity] of quantities.entries()) {
    const { value, start, end, currency } = quantity;
    const wordEnd = currency?.spans[1]?.end ?? end;
    if (currency && text[wordEnd] === '半') sums.push({ value: value + 0.5, terms: [quantity] });
    if (value >= 100 || currency) continue;

    const before = quantities[index - 1];
    const beforeEnd = before?.currency?.spans[1]?.end ?? before?.end ?? 0;
    const link = text.slice(beforeEnd, start);
    const followsMoney = before && LINK.test(link) && (before.currency !== undefined || /[€$£]/.test(link));
    const followsTenths = before && /^[毛角]$/.test(link);
    const after = text.slice(end);
    const isHundredths = HUNDREDTHS.test(after);
    // Chinese leaves out the 毛 of 3块5.
    const isTenths = TENTHS.test(after) || (followsMoney && !isHundredths && link === '' && value < 10);
    // As in "5 dollars a piece" and 50元一个.
    const isRate = value === 1 && !TENTHS.test(after) && !isHundredths && /^ ?\p{L}/u.test(after);
    if (isRate || !(followsMoney || followsTenths || isTenths || isHundredths)) continue;

    const whole = followsTenths ? sums.pop() : followsMoney ? { value: before.value, terms: [before] } : undefined;
    const change = value < 1 ? value : value / (isTenths ? 10 : 100);
    sums.push({ value: exact((whole?.value ?? 0) + change), terms: [...(whole?.terms ?? []), quantity] });
  }
  return sums;
}
