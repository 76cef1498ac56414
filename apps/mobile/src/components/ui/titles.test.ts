import fc from 'fast-check';
import { expect, it } from 'vitest';
import { clearOf } from './titles';

const span = fc.tuple(fc.integer({ min: -50, max: 800 }), fc.integer({ min: 1, max: 120 }));

it('places a toast where it covers no title', () => {
  fc.assert(
    fc.property(fc.array(span), span, (titles, [top, height]) => {
      const place = clearOf(titles, [top, height]);
      expect(place).toBeGreaterThanOrEqual(top);
      expect(titles.filter(([y, tall]) => y < place + height && y + tall > place)).toEqual([]);
    }),
    { seed: 1 },
  );
});

it.each([
  ['lower down', [300, 28]],
  ['on a hidden screen', [70, 0]],
])('stays put for a title %s', (_, title) => {
  expect(clearOf([title], [68, 44])).toBe(68);
});
