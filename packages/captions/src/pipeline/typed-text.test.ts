import { afterEach, expect, test, vi } from 'vitest';
import { Scheduler } from './scheduler.ts';
import { translateText } from './typed-text.ts';

afterEach(() => void vi.useRealTimers());

function typing(load, answer = (text) => text.toUpperCase()) {
  const asked = [];
  const translate = async ({ text }) => (asked.push(text), answer(text));
  const models = { scheduler: new Scheduler(), translator: { prepare() {}, loadOf: () => load, translate } };
  const send = (text) => translateText(models, { text, from: 'en', to: 'de' }, 'meeting', { background: true });
  return { asked, send };
}
const PASTE = Array.from({ length: 300 }, (_, i) => `This is item ${i + 100} here.`);

test('each sentence of a long text is translated once', async () => {
  const { asked, send } = typing('light');
  expect(await send(PASTE.join(' '))).toBe(PASTE.join(' ').toUpperCase());
  expect(asked).toEqual(PASTE);
});

test('a question waits for one sentence of a paste, however long that has been going', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  let question;
  const { asked, send } = typing('heavy', (text) => {
    vi.advanceTimersByTime(500);
    if (text === PASTE[20]) question = send('How much?');
    return text;
  });
  await send(PASTE.join(' '));
  expect(await question).toBe('How much?');
  expect(asked.indexOf('How much?')).toBe(21);
});

test('a refused sentence withholds the text, and a missing model is an error', async () => {
  const { send } = typing('light', (text) => (text === 'Yes.' ? 'Ja.' : undefined));
  expect(await send('Yes. Never mind.')).toBeUndefined();
  await expect(typing(undefined).send('Yes.')).rejects.toThrow('no model');
});
