import { expect, it } from 'vitest';
import { offsetToShow, spotlightLayout, TILE_GAP, tileSize } from './tile-layout';

const PHONE = { width: 326, height: 380 };
const DESKTOP = { width: 1240, height: 480 };
const columns = (count, room) => Math.floor((room.width + TILE_GAP) / (tileSize(count, room).width + TILE_GAP));

it('stacks two people on a phone, and sets them side by side on a desktop', () => {
  expect([columns(2, PHONE), columns(2, DESKTOP)]).toEqual([1, 2]);
});

it('sets four people two by two on a tall phone', () => {
  expect(columns(4, { width: 356, height: 600 })).toBe(2);
});

it('keeps 1 to 25 people large enough to make out, and scrolls only when they can’t fit', () => {
  for (const [room, fits] of [
    [PHONE, 12],
    [DESKTOP, 25],
  ]) {
    for (let count = 1; count <= 25; count++) {
      const { width, height } = tileSize(count, room);
      const rows = Math.ceil(count / columns(count, room));
      expect(width).toBeGreaterThanOrEqual(100);
      expect(height).toBeGreaterThanOrEqual(88);
      expect(rows * (height + TILE_GAP) - TILE_GAP <= room.height).toBe(count <= fits);
    }
  }
});

it.each([PHONE, DESKTOP, { width: 400, height: 180 }, { width: 326, height: 130 }])(
  'fits a large tile and a line of small ones into %o',
  (room) => {
    const { beside, holdsFaces, large, small } = spotlightLayout(room);
    const [along, across] = beside ? ['width', 'height'] : ['height', 'width'];
    expect(large[along] + TILE_GAP + small[along]).toBeLessThanOrEqual(room[along]);
    expect(Math.max(large[across], (holdsFaces ? 3 : 2) * (small[across] + TILE_GAP) - TILE_GAP)).toBeLessThanOrEqual(
      room[across],
    );
    expect(small.height).toBeGreaterThanOrEqual(44);
    expect(large.height).toBeGreaterThan(1.5 * small.height);
  },
);

it('scrolls to a tile that is out of view, and no further than it must', () => {
  const room = { width: 316, height: 200 };
  const tile = tileSize(30, room);
  expect(tile).toEqual({ width: 100, height: 88 });
  expect(offsetToShow(5, tile, room, 0)).toBeUndefined();
  expect(offsetToShow(29, tile, room, 0)).toBe(9 * 96 + 88 - 200);
  expect(offsetToShow(3, tile, room, 500)).toBe(96);
});
