import { type Clock, MINUTE_MS } from '../clock.ts';

/** Room for a host who admits a full waiting list, one event for each guest. */
export const EVENTS_PER_MINUTE = 1200;

/** One connection's allowance. The function counts an event, and says whether it is within the limit. */
export function eventAllowance(clock: Clock): () => boolean {
  let window = { startMs: clock.now(), events: 0 };
  return () => {
    if (clock.now() - window.startMs >= MINUTE_MS) window = { startMs: clock.now(), events: 0 };
    return ++window.events <= EVENTS_PER_MINUTE;
  };
}
