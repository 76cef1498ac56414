import fc from 'fast-check';
import { expect, it } from 'vitest';
import { rowHeightOf, STRIP_FOOT, stripLayout, TEXT_SIZES } from './strip-layout';

const USUAL = { textSize: 'medium', fontScale: 1 };
const SMALL_PHONE = { width: 344, height: 512 };
const below = (neighbour) => ({ neighbour, beside: false });

it.each([
  ['video', 1, 6],
  ['video', 2, 5],
  ['presentation', 1, 5],
  ['presentation', 2, 3],
  ['foldedStage', 1, 12],
  ['foldedStage', 2, 7],
  ['pane', 1, 2],
  ['pane', 2, 2],
])('a small phone’s strip under %s at a text size of %i has %i rows', (neighbour, fontScale, rows) => {
  expect(stripLayout(SMALL_PHONE, below(neighbour), { ...USUAL, fontScale })).toMatchObject({
    rows,
    fontSize: 20 * fontScale,
  });
});

it('takes half of a tall phone’s room while few cameras are on', () => {
  const rowsUnder = (neighbour) => stripLayout({ width: 374, height: 716 }, below(neighbour), USUAL).rows;
  expect(['video', 'fewCameras'].map(rowsUnder)).toEqual([6, 10]);
});

it('can be dragged taller, though not over all of the video', () => {
  expect(stripLayout(SMALL_PHONE, below('video'), { ...USUAL, rows: 8 }).rows).toBe(8);
  expect(stripLayout(SMALL_PHONE, below('video'), { ...USUAL, rows: 99 }).height).toBeLessThan(
    SMALL_PHONE.height - 150,
  );
});

it('always holds two whole rows of a few words, within its area', () => {
  const area = fc.record({ width: fc.integer({ min: 300, max: 2500 }), height: fc.integer({ min: 170, max: 1400 }) });
  const place = fc.record({
    neighbour: fc.constantFrom('video', 'fewCameras', 'presentation', 'pane', 'fullStage', 'foldedStage'),
    beside: fc.boolean(),
  });
  const wishes = fc.record({
    textSize: fc.constantFrom(...Object.keys(TEXT_SIZES)),
    fontScale: fc.constantFrom(0.85, 1, 1.3, 2, 3),
  });
  const property = fc.property(area, place, wishes, (...given) => {
    const { rows, fontSize, rowWidth, head, hasFoot, height } = stripLayout(...given);
    expect(rows).toBeGreaterThanOrEqual(2);
    expect(rowWidth / fontSize).toBeGreaterThanOrEqual(7.5);
    expect(head + rows * rowHeightOf(fontSize) + (hasFoot ? STRIP_FOOT : 0)).toBeLessThan(height);
    expect(height).toBeLessThanOrEqual(given[0].height);
  });
  fc.assert(property, { seed: 14, numRuns: 500 });
});
