import fc from 'fast-check';
import { expect, it } from 'vitest';
import { afterDoubleTap, edgeWithin, within, zoomsFor } from './zoom';

const A4 = 210 / 297;
const side = fc.integer({ min: 40, max: 4000 });

it.each([
  ['an A4 page on a phone', { width: 358, height: 290 }, A4, 358],
  ['an A4 page on a desktop', { width: 1400, height: 450 }, A4, 1400],
  ['a screen on a phone on its side', { width: 500, height: 200 }, 16 / 9, 500],
  ['a slide on a desktop, whole', { width: 1400, height: 540 }, 16 / 9, 960],
])('starts %s', (_, room, aspect, width) => {
  expect(zoomsFor(room, aspect).first * room.width).toBeCloseTo(width);
});

it('can always show the whole, go closer, and come back', () => {
  const aspects = fc.double({ min: 0.05, max: 20, noNaN: true });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), aspects, (room, aspect) => {
      const zooms = zoomsFor(room, aspect);
      const least = within(zooms, 0) * room.width;
      expect(Math.max(least / room.width, least / aspect / room.height)).toBeCloseTo(1);
      const closer = afterDoubleTap(zooms, zooms.first);
      expect(closer).toBeGreaterThan(zooms.first);
      expect(afterDoubleTap(zooms, closer)).toBe(zooms.first);
    }),
    { seed: 1 },
  );
});

it('centres what is small, and lets nothing large be dragged out of the room', () => {
  expect([-500, -50, 80].map((edge) => edgeWithin(300, 400, edge))).toEqual([-100, -50, 0]);
  expect(edgeWithin(300, 100, -50)).toBe(100);
});
