import { REQUEST_TIMEOUT_MS } from '@mvm/protocol';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { whileMoving } from './transfer';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function begin(options = {}) {
  let controls;
  const outcome = whileMoving(
    options,
    (watched) =>
      new Promise((finish, reject) => {
        controls = { ...watched, finish };
        watched.signal.addEventListener('abort', () => reject(new Error('aborted')));
      }),
  ).catch(({ message }) => message);
  return { ...controls, outcome };
}

it('lets a slow transfer run for as long as it moves', async () => {
  const seen = [];
  const { onProgress, finish, outcome } = begin({ onProgress: (fraction) => seen.push(fraction) });
  for (const fraction of [0.25, 0.5, 1]) {
    await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    onProgress(fraction);
  }
  finish('done');
  expect([await outcome, seen, vi.getTimerCount()]).toEqual(['done', [0.25, 0.5, 1], 0]);
});

it('times out once it stands still', async () => {
  const { onProgress, outcome } = begin();
  onProgress(0.5);
  await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(await outcome).toBe('timeout');
});

it('tells a cancelled transfer from a timeout', async () => {
  const controller = new AbortController();
  const { outcome } = begin({ signal: controller.signal });
  controller.abort();
  expect(await outcome).toBe('aborted');
});
