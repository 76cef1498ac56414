import type { InTurn } from '../turns.ts';
import type { Cluster } from './cluster.ts';

/** How node-postgres says that a query was sent and its answer never came. */
const LOST_ANSWER = /^(Connection terminated unexpectedly|Query read timeout|read E(CONNRESET|TIMEDOUT))/;

/** The meetings' own turns. A write whose answer was lost may be stored all the same, so clients must catch up. */
export function meetingTurns(cluster: Cluster): InTurn {
  const inTurn = cluster.turns('meeting');
  return (meetingId, task) =>
    inTurn(meetingId, async () => {
      try {
        return await task();
      } catch (error) {
        if (error instanceof Error && LOST_ANSWER.test(error.message)) await cluster.abandon(meetingId);
        throw error;
      }
    });
}
