import type { Meeting } from '@mvm/protocol';
import type { Outcome, Over, Phase, Seat } from './call-state';

/** The server has one word for all whom the host keeps out, though only some of them were ever in. */
function asSeenFrom(phase: Phase, outcome: Outcome): Outcome {
  if (outcome !== 'removed' || phase.name === 'meeting') return outcome;
  return phase.name === 'waiting' ? 'declined' : 'barred';
}

/** Why a meeting that has ended did so. */
export function outcomeOfEnd({ endedAs, startedAt }: Meeting): Outcome {
  return endedAs === 'deleted' && !startedAt ? 'cancelled' : (endedAs ?? 'ended');
}

/** A link outlives its meetings, and a rehearsal's id is that of the meeting to come. */
export const isSameSitting = (a: Meeting, b: Meeting): boolean => a.id === b.id && a.startedAt === b.startedAt;

function durationOf({ meeting: { startedAt, endedAt } }: Seat, nowMs: number): number {
  const end = endedAt ? Date.parse(endedAt) : nowMs;
  return startedAt ? Math.max(0, end - Date.parse(startedAt)) : 0;
}

/** What follows `phase` when the call is over for this person. */
export function endingOf(phase: Phase, outcome: Outcome, seat: Seat | undefined, nowMs: number): Over {
  const mayRead = phase.name === 'meeting' && (outcome === 'ended' || outcome === 'left');
  const attended = mayRead && seat ? { seat, durationMs: durationOf(seat, nowMs) } : undefined;
  return { name: 'over', outcome: asSeenFrom(phase, outcome), attended };
}
