import fc from 'fast-check';
import { expect, it } from 'vitest';
import { castOf, mostWanted } from './stage-cast';
import { aParticipant } from './testing/records';

const self = aParticipant({ id: 'self' });
const hall = (size, special = {}) =>
  Array.from({ length: size }, (_, n) => aParticipant({ id: `p${n}`, micOn: false, camOn: false, ...special[n] }));
const ids = ({ main, faces, folded }) => [main?.id, faces.map(({ id }) => id), folded];

it('gives everyone in a small call an equal tile, until one is pinned', () => {
  expect(ids(castOf(self, hall(2), 'p0', { speakerId: 'p1' }))).toEqual([undefined, ['p0', 'p1'], 0]);
  expect(ids(castOf(self, hall(2), 'p0', { pinnedId: 'p1' }))).toEqual(['p1', ['p0'], 0]);
  expect(ids(castOf(self, hall(2), 'p0', { pinnedId: 'gone' }))).toEqual([undefined, ['p0', 'p1'], 0]);
});

it('makes the lecturer large, then whoever asks a question until they mute, and folds the listeners', () => {
  const cast = (asker, spot) => ids(castOf(self, hall(60, { 3: { camOn: true }, 40: asker }), 'p21', spot));
  expect(cast({}, {})).toEqual(['p21', ['p3'], 58]);
  expect(cast({ micOn: true }, { speakerId: 'p40' })).toEqual(['p40', ['p3', 'p21'], 57]);
  expect(cast({}, { speakerId: 'p40' })).toEqual(['p21', ['p3'], 58]);
  expect(cast({ micOn: true }, { speakerId: 'p40', pinnedId: 'p3' })).toEqual(['p3', ['p21', 'p40'], 57]);
});

it('keeps the speaker and the presenter when places are few, in their order', () => {
  const people = hall(6, { 0: { camOn: true }, 5: { micOn: true } });
  expect(mostWanted(people, 2, 'p3', { speakerId: 'p5' }).map(({ id }) => id)).toEqual(['p3', 'p5']);
});

it('counts every other person exactly once', () => {
  const states = fc.array(fc.record({ micOn: fc.boolean(), camOn: fc.boolean() }), { maxLength: 80, size: 'max' });
  const someone = fc.constantFrom('self', 'p0', 'p7', 'p50', 'gone');
  const property = fc.property(states, someone, someone, someone, (special, presenterId, pinnedId, speakerId) => {
    const { main, faces, folded } = castOf(self, hall(special.length, special), presenterId, { pinnedId, speakerId });
    const shown = [main ?? self, ...faces].filter((person) => person !== self);
    expect([new Set(shown).size, shown.length + folded]).toEqual([shown.length, special.length]);
  });
  fc.assert(property, { seed: 14 });
});
