import { expect, it } from 'vitest';
import { TILE_GAP, tileSize } from './tile-layout';

const PHONE = { width: 326, height: 380 };
const DESKTOP = { width: 1240, height: 480 };
const columns = (count, room) => Math.floor((room.width + TILE_GAP) / (tileSize(count, room).width + TILE_GAP));

it('stacks two people on a phone, and sets them side by side on a desktop', () => {
  expect([columns(2, PHONE), columns(2, DESKTOP)]).toEqual([1, 2]);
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
