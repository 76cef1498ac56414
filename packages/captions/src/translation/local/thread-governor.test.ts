import { expect, test } from 'vitest';
import { ThreadGovernor } from './thread-governor.ts';

function governed() {
  const machine = { idle: Infinity, ms: 0, idleCores: () => machine.idle, now: () => machine.ms };
  return { machine, governor: new ThreadGovernor(4, 30, machine) };
}

test.each([
  [16, 4],
  [2, 2],
  [-3, 1],
])('with %i idle cores it takes %i threads', (idle, threads) => {
  const { machine, governor } = governed();
  machine.idle = idle;
  expect(governor.choose()).toBe(threads);
});

test('a stall halves the threads, which come back with time', () => {
  const { machine, governor } = governed();
  governor.record({ threads: 4, tokens: 40, ms: 200 });
  expect(governor.choose()).toBe(4);
  governor.record({ threads: 4, tokens: 1, ms: 200 });
  expect(governor.choose()).toBe(2);
  machine.ms = 3000;
  expect(governor.choose()).toBe(3);
  machine.ms = 60_000;
  expect(governor.choose()).toBe(4);
});
