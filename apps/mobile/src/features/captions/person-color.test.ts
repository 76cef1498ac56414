import { expect, it } from 'vitest';
import { COLORS } from '@/config/theme';
import { aParticipant } from '@/features/call/testing/records';
import { personColor } from './person-color';

function luminance(hex: string) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}
const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

it.each(['light', 'dark'])('each person’s colour can be read on every ground in %s', (scheme) => {
  const { people, background, surface, raised, callPanel } = COLORS[scheme];
  const grounds = [background, surface, raised, ...callPanel];
  expect(people.filter((color) => grounds.some((ground) => contrast(color, ground) < 4.5))).toEqual([]);
});

it('eight people have eight colours, the same for the host, who also knows of those who wait', () => {
  const at = (second) => new Date(second * 1000).toISOString();
  const people = Array.from({ length: 8 }, (_, index) => aParticipant({ id: `p${index}`, joinedAt: at(index + 1) }));
  const hosts = [aParticipant({ id: 'late', status: 'waiting', joinedAt: at(0) }), ...people.toReversed()];
  const colorsIn = (roster) => people.map(({ id }) => personColor(roster, id, COLORS.light.people));
  expect(new Set(colorsIn(people)).size).toBe(8);
  expect(colorsIn(hosts)).toEqual(colorsIn(people));
});
