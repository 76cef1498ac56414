import { once } from 'node:events';
import { setImmediate as turn } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Scheduler } from './scheduler.ts';

const never = new AbortController().signal;

test('calls run one at a time, the most urgent first, then the oldest', async () => {
  const order = ['final', 'unread', 'partial'];
  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...order)), async (urgencies) => {
      const scheduler = new Scheduler();
      const log = [];
      const work = (i) => async () => {
        log.push(i);
        await turn();
        log.push(i);
      };
      await Promise.all(urgencies.map((urgency, i) => scheduler.run(() => urgency, never, work(i))));
      expect(log).toEqual(
        order.flatMap((wanted) => urgencies.flatMap((urgency, i) => (urgency === wanted ? [i, i] : []))),
      );
    }),
    { seed: 5 },
  );
});

test('a running partial gives way to a final', async () => {
  const scheduler = new Scheduler();
  const partial = scheduler.run(
    () => 'partial',
    never,
    (signal) => once(signal, 'abort').then(() => 'interrupted'),
  );
  await turn();
  expect(
    await Promise.all([
      partial,
      scheduler.run(
        () => 'final',
        never,
        async () => 'done',
      ),
    ]),
  ).toEqual(['interrupted', 'done']);
});

test('a call that fails or was cancelled does not hold up the next', async () => {
  const scheduler = new Scheduler();
  const results = await Promise.allSettled([
    scheduler.run(
      () => 'final',
      never,
      () => Promise.reject(new Error('broken')),
    ),
    scheduler.run(
      () => 'final',
      AbortSignal.abort(),
      async () => 'cancelled',
    ),
    scheduler.run(
      () => 'final',
      never,
      async () => 'done',
    ),
  ]);
  expect(results.map((result) => result.value)).toEqual([undefined, undefined, 'done']);
});
