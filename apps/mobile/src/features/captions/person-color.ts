import type { Participant } from '@mvm/protocol';

const places = new WeakMap<readonly Participant[], ReadonlyMap<string, number>>();

/** Only the host is told of those who wait, so counting them would give the host other colours than the rest. */
function placesOf(roster: readonly Participant[]): ReadonlyMap<string, number> {
  const admitted = roster
    .filter(({ status }) => status !== 'waiting')
    .sort((a, b) => a.joinedAt.localeCompare(b.joinedAt) || a.id.localeCompare(b.id));
  return new Map(admitted.map(({ id }, place) => [id, place]));
}

/** People take the colours in order of arrival. */
export function personColor(roster: readonly Participant[], id: string, colors: readonly string[]): string | undefined {
  const known = places.get(roster) ?? placesOf(roster);
  places.set(roster, known);
  const place = known.get(id);
  return place === undefined ? undefined : colors[place % colors.length];
}
