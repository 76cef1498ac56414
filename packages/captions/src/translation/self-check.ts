import { englishNameOf, RULES } from '../languages/rules.ts';
import type { Engine } from './engine.ts';
import { GuardedTranslator } from './guarded-translator.ts';
import { type Pair, pairsAmong } from './translator.ts';

/** The directions that a server has ready before any meeting asks for them. */
export const USUAL_PAIRS = pairsAmong(['en', 'ja', 'zh']);

const SENTENCES = [...RULES.en.known.keys()];
/** One odd wording is forgiven. Each language is a target at least twice, so one that is never written still fails. */
const MISSES_FORGIVEN = 1;

/** The model ran, and gave wrong answers. It would give the same again. */
export class Mistranslation extends Error {}

/** Whether a translator's failure to open comes of its answers, so that another try is of no use. */
export const isLasting = (error: unknown): boolean => error instanceof Error && error.cause instanceof Mistranslation;

/**
 * Throws, with an example, if this is no translator. A model for one `pair` gets every sentence, and one for all pairs
 * gets a sentence in each usual direction. It also warms the model up.
 */
export async function selfCheck(engine: Engine, pair?: Pair): Promise<void> {
  const translator = new GuardedTranslator(engine);
  const pairs = pair ? SENTENCES.map(() => pair) : USUAL_PAIRS;
  let misses = 0;
  for (const [turn, { from, to }] of pairs.entries()) {
    const [said, wanted] = [from, to].map((language) => RULES[language].known[turn % SENTENCES.length]);
    const text = said?.text ?? '';
    const answer = await translator.translate({ text, from, to });
    if (wanted?.holds.test(answer ?? '') || ++misses <= MISSES_FORGIVEN) continue;
    const result = answer ? JSON.stringify(answer) : 'nothing usable';
    throw new Mistranslation(`for "${text}" in ${englishNameOf(to)} it gave ${result}`);
  }
}
