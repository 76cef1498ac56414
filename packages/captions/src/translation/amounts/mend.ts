import { replaced } from '@mvm/protocol/verbatim';
import { distance } from 'fastest-levenshtein';
import type { Job } from '../engine.ts';
import { sumsIn } from './change.ts';
import { changesCurrency, compared, digitsOf, matters } from './compare.ts';
import { agree, mentions } from './currencies.ts';
import { isAmount, narrowed, type Quantity } from './read.ts';
import { rewritten, withCurrency, writtenIn } from './write.ts';

const only = <Item>(items: Item[]) => (items.length === 1 ? items[0] : undefined);

/** The lost amount that a wrong number stands for, where there is no doubt of that. */
function meantBy(wrong: Quantity, lost: Quantity[], gained: Quantity[]): Quantity | undefined {
  const alike = (others: Quantity[]) => only(others.filter((other) => digitsOf(other) === digitsOf(wrong)));
  const said = (alike(gained) && alike(lost)) ?? (only(gained) && only(lost));
  if (!said || !matters(said) || !wrong.isSure) return undefined;
  // A plain number may be a month or a count that the source spelled out, unless it is the figure with a slip in it.
  const isSlip = wrong.value >= 10 && distance(String(said.value), String(wrong.value)) === 1;
  return isAmount(wrong) || isSlip ? said : undefined;
}

/** The answer with each wrong amount and currency put right, where it is plain which is meant. The guards judge the rest. */
export function mended(job: Job, answer: string): string {
  const { said, written, lost, gained } = compared(job, answer);
  if (!said.some(matters)) return answer;

  // One number of 3块5 is not the price, so it can neither replace another nor be replaced.
  const inSums = [...sumsIn(narrowed(job.text), said), ...sumsIn(narrowed(answer), written)].flatMap(
    ({ terms }) => terms,
  );
  const edits = written.flatMap((quantity) => {
    const { start, end, value, currency } = quantity;
    const isWrong = gained.includes(quantity);
    const meant = isWrong ? meantBy(quantity, lost, gained) : only(said.filter((other) => other.value === value));
    if (!meant || !quantity.isSure || (isWrong && (inSums.includes(meant) || inSums.includes(quantity)))) return [];
    const number = isWrong ? writtenIn(job.to, meant.value) : answer.slice(start, end);
    const [sign, word] = currency?.spans ?? [];
    if (currency && sign && word) {
      const whole = { start: sign.start, end: word.end };
      // If another amount has this currency, the model may have swapped the numbers instead.
      const isTaken = said.some((other) => other.currency && agree(other.currency, currency));
      // ¥ leaves a reader, and the step out of English, to guess between yen and yuan.
      const isVague = currency.codes.length > 1 && meant.currency?.codes.length === 1;
      if (meant.currency && (changesCurrency(meant, quantity) ? !isTaken : isVague)) {
        return [{ ...whole, text: withCurrency(number, meant.value, meant.currency, job.to) }];
      }
      const isInvented = matters(meant) && !currency.isDoubtful && !mentions(narrowed(job.text), job.from);
      if (isInvented) return [{ ...whole, text: number }];
    }
    return isWrong ? [rewritten(answer, quantity, number, job.to)] : [];
  });
  return replaced(answer, edits, ({ text }) => text);
}
