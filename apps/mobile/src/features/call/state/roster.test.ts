import { expect, it } from 'vitest';
import { aParticipant } from '../testing/records';
import { namesOf } from './roster';

it('tells namesakes apart in the same way for everyone, even if one types the number', () => {
  const roster = ['Ann', 'ａｎｎ', 'Ann (2)', 'Bo'].map((displayName, index) =>
    aParticipant({ id: `p${index}`, displayName, joinedAt: new Date(index).toISOString() }),
  );
  expect([...namesOf(roster).values()]).toEqual(['Ann', 'ａｎｎ (2)', 'Ann (2) (2)', 'Bo']);
  expect(namesOf(roster.toReversed())).toEqual(namesOf(roster));
});
