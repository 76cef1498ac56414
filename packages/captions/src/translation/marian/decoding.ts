import type { Choose } from './choice.ts';
import type { Network, State } from './network.ts';
import { END } from './vocabulary.ts';

/** How many tokens are checked at once. It is halved at each wrong guess, which wastes the steps after it. */
const STRIDE = 8;

/**
 * Yields an answer's tokens, each chosen from the whole vocabulary. The output layer's weights take longer to fetch from
 * memory than all the rest of a step, so the decoder runs ahead on guesses, and that layer checks several at once.
 */
export async function* decode(
  network: Network,
  first: State,
  choose: Choose,
  signal: AbortSignal,
): AsyncGenerator<number> {
  let stride = STRIDE;
  let state = first;
  for (;;) {
    const run = [state];
    while (run.length < stride && state.guess !== END) {
      signal.throwIfAborted();
      state = await state.after(state.guess);
      run.push(state);
    }
    signal.throwIfAborted();
    for (const ranked of await network.rank(run)) {
      const token = choose(ranked.candidates);
      yield token;
      const hasGoneOn = ranked.state !== run.at(-1);
      if (hasGoneOn && token === ranked.state.guess) continue;
      if (hasGoneOn) stride /= 2;
      state = await ranked.state.after(token);
      break;
    }
  }
}
