import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FRAME_SAMPLES, POSITIONS, sparseWindow } from './sparse-window.ts';

test('the rows stand for each of the 1,500 positions once, in order', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1475 * FRAME_SAMPLES }), (samples) => {
      const { frames, rows } = sparseWindow(samples);
      let next = 0;
      for (const { frame, position, size } of rows) {
        expect(position >= next && position < next + size && frame < frames).toBe(true);
        next += size;
      }
      expect(next).toBe(POSITIONS);
      expect(rows.length).toBeLessThanOrEqual(frames + 24);
    }),
    { seed: 3, numRuns: 60 },
  );
});

test('three seconds take 199 rows', () => {
  expect(sparseWindow(48_000).rows).toHaveLength(199);
});

test('audio that leaves no room for silence is refused', () => {
  expect(() => sparseWindow(30 * 16_000)).toThrow('29.5 s');
});
