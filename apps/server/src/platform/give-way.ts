import { setImmediate as nextTurn } from 'node:timers/promises';

/** Another meeting's request needs a few turns of the event loop, and should be answered within 100 ms. */
const SLICE_MS = 5;

let sliceStartMs: number | undefined;

/** Lets the event loop turn once work has held the thread for a slice. Awaiting promises alone never does. */
export async function giveWay(): Promise<void> {
  if (sliceStartMs === undefined) {
    sliceStartMs = performance.now();
    setImmediate(() => (sliceStartMs = undefined));
  } else if (performance.now() - sliceStartMs > SLICE_MS) {
    sliceStartMs = undefined;
    await nextTurn();
  }
}
