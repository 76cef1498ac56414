/** Set by `npm run test:faults`. Without it, only the quick tests run. */
export const IS_LONG_RUN = Boolean(process.env.LONG_FAULTS);

/** For `expect.poll`, where the moment matters. The limit is far above what is promised, as machines differ. */
export const CLOSELY = { intervals: [100], timeout: 90_000 };

/** The result prints how long after this moment something happened. Times are never asserted. */
export function stopwatch(fault: string): (event: string) => void {
  const start = performance.now();
  return (event) => console.log(`${fault}: ${event} after ${((performance.now() - start) / 1000).toFixed(1)} s`);
}
