import type { Participant } from '@mvm/protocol';

export function withParticipant(roster: readonly Participant[], participant: Participant): readonly Participant[] {
  return roster.some(({ id }) => id === participant.id)
    ? roster.map((known) => (known.id === participant.id ? participant : known))
    : [...roster, participant];
}

export const withStatus = (roster: readonly Participant[], status: Participant['status']): Participant[] =>
  roster.filter((participant) => participant.status === status);

/** Names by participant id. People who share a name are numbered in order of arrival, from the second. */
function distinctNames(roster: readonly Participant[]): ReadonlyMap<string, string> {
  const byArrival = [...roster].sort((a, b) => a.joinedAt.localeCompare(b.joinedAt) || a.id.localeCompare(b.id));
  const taken = new Set<string>();
  /** The last number given for each name, or a hall of namesakes would each count up from the start. */
  const counts = new Map<string, number>();
  const key = (name: string) => name.normalize('NFKC').toLowerCase();
  return new Map(
    byArrival.map(({ id, displayName }) => {
      let name = displayName;
      let count = counts.get(key(displayName)) ?? 1;
      while (taken.has(key(name))) name = `${displayName} (${++count})`;
      counts.set(key(displayName), count);
      taken.add(key(name));
      return [id, name];
    }),
  );
}

/** Raised hands as they went up, then open microphones, those who lead, oneself, and the rest as they came. */
export function inListOrder(people: readonly Participant[], selfId?: string): Participant[] {
  const rank = ({ id, handRaisedAt, micOn, role, allowedToSpeak }: Participant) =>
    [handRaisedAt, micOn, role !== 'attendee', allowedToSpeak, id === selfId, true].findIndex(Boolean);
  return [...people].sort((a, b) => rank(a) - rank(b) || (a.handRaisedAt ?? '').localeCompare(b.handRaisedAt ?? ''));
}

const names = new WeakMap<readonly Participant[], ReadonlyMap<string, string>>();

/** Worked out once for each roster, since every tile and caption line asks. */
export function namesOf(roster: readonly Participant[]): ReadonlyMap<string, string> {
  const known = names.get(roster) ?? distinctNames(roster);
  names.set(roster, known);
  return known;
}
