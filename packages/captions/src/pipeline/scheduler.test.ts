import { once } from 'node:events';
import { setImmediate as turn } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Scheduler } from './scheduler.ts';

const claim = (urgency, owner = 'meeting') => ({ owner, urgency: () => urgency });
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
      await Promise.all(urgencies.map((urgency, i) => scheduler.run(claim(urgency), never, work(i))));
      expect(log).toEqual(
        order.flatMap((wanted) => urgencies.flatMap((urgency, i) => (urgency === wanted ? [i, i] : []))),
      );
    }),
    { seed: 5 },
  );
});

test('a running partial gives way to a final', async () => {
  const scheduler = new Scheduler();
  const partial = scheduler.run(claim('partial'), never, (signal) => once(signal, 'abort').then(() => 'interrupted'));
  await turn();
  expect(await Promise.all([partial, scheduler.run(claim('final'), never, async () => 'done')])).toEqual([
    'interrupted',
    'done',
  ]);
});

test('a call that fails or was cancelled does not hold up the next', async () => {
  const scheduler = new Scheduler();
  const results = await Promise.allSettled([
    scheduler.run(claim('final'), never, () => Promise.reject(new Error('broken'))),
    scheduler.run(claim('final'), AbortSignal.abort(), async () => 'cancelled'),
    scheduler.run(claim('final'), never, async () => 'done'),
  ]);
  expect(results.map((result) => result.value)).toEqual([undefined, undefined, 'done']);
});

test('a busy meeting takes turns with the others', async () => {
  const scheduler = new Scheduler();
  const log = [];
  await Promise.all(
    [...'AAAABCB'].map((owner) => scheduler.run(claim('final', owner), never, async () => log.push(owner))),
  );
  expect(log.join('')).toBe('ABCABAA');
});

test('background work gives way even to a partial, and is then done again', async () => {
  const scheduler = new Scheduler();
  const log = [];
  const background = scheduler.runToEnd(claim('background'), async (signal) => {
    if (log.push('background') === 1) await once(signal, 'abort');
    signal.throwIfAborted();
    return 'done';
  });
  await turn();
  await scheduler.run(claim('partial'), never, async () => log.push('partial'));
  expect(await background).toBe('done');
  expect(log).toEqual(['background', 'partial', 'background']);
});

async function orderOf(calls) {
  const scheduler = new Scheduler();
  const log = [];
  const standings = { P: 'presenter', N: 'near', M: 'near', x: 'far', y: 'far' };
  const voices = Object.fromEntries(Object.entries(standings).map(([name, is]) => [name, { standing: () => is }]));
  const run = ([name, mark]) =>
    scheduler.run({ ...claim(mark ? 'partial' : 'final'), voice: voices[name] }, never, async () => log.push(name));
  await Promise.all(calls.split(' ').map(run));
  return log.join('');
}

test('in a meeting the presenter goes first, near voices take turns, and far ones come last', async () => {
  expect(await orderOf('x y N N N M P P')).toBe('PPNMNNxy');
});

test('all the far voices together take turns with a near voice’s partials', async () => {
  expect(await orderOf('x y x y N~ N~ N~')).toBe('xNyNxNy');
});

test('a far voice’s final line gives way to a near one’s, and is then done again', async () => {
  const scheduler = new Scheduler();
  const log = [];
  const far = scheduler.runToEnd({ ...claim('final'), voice: { standing: () => 'far' } }, async (signal) => {
    if (log.push('far') === 1) await once(signal, 'abort');
    signal.throwIfAborted();
  });
  await turn();
  await Promise.all([far, scheduler.run(claim('final'), never, async () => log.push('near'))]);
  expect(log).toEqual(['far', 'near', 'far']);
});

const light = (urgency) => ({ ...claim(urgency), isLight: true });

test('whatever comes and whenever, all is done within the budget, with one heavy call at a time', async () => {
  const call = fc.record({
    isLight: fc.boolean(),
    urgency: fc.constantFrom('final', 'unread', 'partial', 'background'),
    owner: fc.constantFrom('A', 'B'),
    waits: fc.nat(6),
    lasts: fc.nat(6),
  });
  const budget = fc.record({ heavy: fc.integer({ min: 1, max: 3 }), spare: fc.nat(3) });
  await fc.assert(
    fc.asyncProperty(budget, fc.array(call), async (threads, calls) => {
      const scheduler = new Scheduler(threads);
      const running = { light: 0, heavy: 0 };
      const run = async ({ isLight, urgency, owner, waits, lasts }, i) => {
        for (let n = 0; n < waits; n++) await turn();
        return scheduler.runToEnd({ ...claim(urgency, owner), isLight }, async (signal) => {
          running[isLight ? 'light' : 'heavy']++;
          expect(running.heavy).toBeLessThanOrEqual(1);
          expect(running.light + running.heavy * threads.heavy).toBeLessThanOrEqual(threads.heavy + threads.spare);
          for (let n = 0; n < lasts; n++) await turn();
          running[isLight ? 'light' : 'heavy']--;
          signal.throwIfAborted();
          return i;
        });
      };
      expect(await Promise.all(calls.map(run))).toEqual([...calls.keys()]);
    }),
    { seed: 5 },
  );
});

/** Starts calls that last until they are aborted or ended by hand. */
function held(threads) {
  const scheduler = new Scheduler(threads);
  const running = new Map();
  async function start(name, claim) {
    void scheduler.run(claim, never, async (signal) => {
      await new Promise((end) => running.set(name, (signal.onabort = end)));
      running.delete(name);
    });
    for (let i = 0; i < 3; i++) await turn();
  }
  return { start, running };
}

test('light calls run side by side, and one runs beside a heavy call without stopping it', async () => {
  const idle = held({ heavy: 3, spare: 1 });
  await idle.start('ja', light('final'));
  await idle.start('zh', light('final'));
  expect([...idle.running.keys()]).toEqual(['ja', 'zh']);

  const busy = held({ heavy: 3, spare: 1 });
  await busy.start('reading', claim('partial'));
  await busy.start('ja', light('final'));
  await busy.start('zh', light('final'));
  expect([...busy.running.keys()]).toEqual(['reading', 'ja']);
});

test('with no spare thread, a partial reading gives way to a final translation', async () => {
  const { start, running } = held({ heavy: 3, spare: 0 });
  await start('reading', claim('partial'));
  await start('ja', light('final'));
  expect([...running.keys()]).toEqual(['ja']);
});

test('less urgent light calls leave a waiting heavy call its threads', async () => {
  const { start, running } = held({ heavy: 3, spare: 1 });
  await start('ja', light('final'));
  await start('zh', light('final'));
  await start('reading', claim('final'));
  await start('chat', light('background'));
  running.get('ja')();
  await start('more chat', light('background'));
  expect([...running.keys()]).toEqual(['zh', 'reading']);
});
