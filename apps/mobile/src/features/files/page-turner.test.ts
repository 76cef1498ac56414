import { expect, it } from 'vitest';
import { PageTurner } from './page-turner';

function scene(refused = []) {
  const asked = [];
  const turner = new PageTurner({ fileId: 'f', page: 1 }, async (file) => {
    await new Promise((resolve) => setTimeout(resolve, file?.page === 2 ? 5 : 0));
    if (refused.includes(file?.page)) throw new Error('Refused');
    asked.push(file?.page);
    if (file) turner.follow(file);
  });
  return { turner, asked };
}

it('counts every quick tap, in order, within the file, and stops last', async () => {
  const { turner, asked } = scene();
  const seen = [];
  turner.store.subscribe((page) => seen.push(page));
  await Promise.all([...[1, 1, 1, 1, -1].map((by) => turner.turn(by, 4)), turner.stop()]);
  expect(seen).toEqual([2, 3, 4, 3]);
  expect(asked).toEqual([2, 3, 4, 4, 3, undefined]);
});

it('goes back to what the others see when a turn is refused, and follows the server again', async () => {
  const { turner } = scene([3]);
  await expect(Promise.all([turner.turn(1, 9), turner.turn(1, 9)])).rejects.toThrow('Refused');
  expect(turner.store.getState()).toBe(2);
  turner.follow({ fileId: 'f', page: 7 });
  expect(turner.store.getState()).toBe(7);
});
