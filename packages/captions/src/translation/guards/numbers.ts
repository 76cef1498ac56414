import { changesCurrency, compared, digitsOf, losesCurrency, matters } from '../amounts/compare.ts';
import { isAmount, type Quantity } from '../amounts/read.ts';
import type { Job } from '../engine.ts';

/** Up to this, a number is often a word, a month or part of an idiom in the other language. */
const LARGEST_WORD = 100;

const isNeverSpelledAway = (it: Quantity) => it.value > LARGEST_WORD && (isAmount(it) || digitsOf(it).length > 1);

/** Whether a number became another, one that nobody would leave out is gone, an amount is made up, or money changed its currency. */
export function changesNumbers(job: Job, answer: string): boolean {
  const { said, written, lost, gained } = compared(job, answer);
  if (lost.some(isNeverSpelledAway) || (lost.length > 0 && gained.length > 0)) return true;
  const addsAmount = gained.some(({ isLarge }) => isLarge) && said.some(matters) && said.every(({ isSure }) => isSure);
  if (addsAmount) return true;
  const missesRange = said.some(({ atMost }) => atMost && !written.some(({ value }) => value === atMost));
  if (missesRange && gained.some(({ isLarge }) => isLarge)) return true;
  return said.some((money) => {
    const alike = written.filter(({ value }) => value === money.value);
    return (
      alike.length > 0 && (alike.every((it) => changesCurrency(money, it)) || losesCurrency(money, answer, job.to))
    );
  });
}
