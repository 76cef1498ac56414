import { expect, it } from 'vitest';
import { aParticipant } from '../testing/records';
import { inListOrder, namesOf } from './roster';

it('tells namesakes apart in the same way for everyone, even if one types the number', () => {
  const roster = ['Ann', 'ａｎｎ', 'Ann (2)', 'Bo'].map((displayName, index) =>
    aParticipant({ id: `p${index}`, displayName, joinedAt: new Date(index).toISOString() }),
  );
  expect([...namesOf(roster).values()]).toEqual(['Ann', 'ａｎｎ (2)', 'Ann (2) (2)', 'Bo']);
  expect(namesOf(roster.toReversed())).toEqual(namesOf(roster));
});

it('lists hands in the order in which they went up, then open microphones', () => {
  const people = Object.entries({
    quiet: {},
    self: {},
    host: { role: 'host' },
    speaking: { micOn: true },
    second: { handRaisedAt: '2027-01-04T09:00:02.000Z', micOn: true },
    first: { handRaisedAt: '2027-01-04T09:00:01.000Z' },
  }).map(([id, fields]) => aParticipant({ id, role: 'attendee', micOn: false, ...fields }));
  expect(inListOrder(people, 'self').map(({ id }) => id)).toEqual([
    'first',
    'second',
    'speaking',
    'host',
    'self',
    'quiet',
  ]);
});
