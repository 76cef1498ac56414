import { expect, test } from 'vitest';
import { fitWindow } from './fit-window.ts';

const RIGHT = 'The price is a little too high.';

async function windowOf(texts) {
  const model = {
    recognize: async () => texts[model.window] && { language: 'en', words: [{ text: texts[model.window] }] },
  };
  await fitWindow(model);
  return model.window;
}

test.each([
  ['is right', RIGHT, 'sparse'],
  ['has a word wrong', 'The prize is a little too high', 'sparse'],
  ['loops', `${RIGHT} ${RIGHT}`, 'full'],
  ['gives nothing', undefined, 'full'],
])('a model that %s with the sparse window', async (_, sparse, window) => {
  expect(await windowOf({ sparse, full: RIGHT })).toBe(window);
});

test('a model that hears with neither window is refused', async () => {
  await expect(windowOf({ sparse: 'Thank you.' })).rejects.toThrow(/clear English sentence/);
});
