import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { Child } from './child.ts';
import { USUAL_PATIENCE } from './watchdog.ts';

function newChild({ setup = {}, callLimitMs = 20_000 } = {}) {
  const child = new Child(new URL('../testing/echo-process.ts', import.meta.url), { setup, callLimitMs });
  onTestFinished(() => child.close());
  return child;
}

function marker() {
  const folder = mkdtempSync(join(tmpdir(), 'mvm-child-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return join(folder, 'marker');
}

test('audio crosses to the child and back unchanged', async () => {
  const child = newChild();
  await child.start();
  expect(await child.call('echo', Float32Array.of(0.5, -1))).toEqual(Float32Array.of(0.5, -1));
});

test('a child that cannot load says why', async () => {
  await expect(newChild({ setup: { refusal: 'no model' } }).start()).rejects.toThrow('no model');
});

const NEVER_MS = 3_600_000;

test('one that is kept starting comes up once it can', async () => {
  const child = newChild({ setup: { refusal: 'no model', refuseOnce: marker() } });
  child.keepStarting();
  expect(await once(child, 'stuck')).toEqual(['no model']);
  await expect(child.call('echo', 1)).rejects.toThrow('no model');
  await once(child, 'up');
  expect(await child.call('echo', 1)).toBe(1);
});

test('one that is too busy to answer is left alone', async () => {
  const child = newChild();
  await child.start();
  const { pid } = child;
  expect(await child.call('work', 2 * USUAL_PATIENCE.idleMs)).toBe(pid);
});

test.each([
  ['dieOnce', NEVER_MS],
  ['stopOnce', NEVER_MS],
  ['deadlockOnce', NEVER_MS],
  ['hangOnce', 2000],
])('the call in hand is answered by a successor after %s', async (method, callLimitMs) => {
  const child = newChild({ callLimitMs });
  const events = [];
  child.on('down', () => events.push('down')).on('up', () => events.push('up'));
  await child.start();
  expect(await child.call(method, marker())).toBe('answered');
  expect(events).toEqual(['down', 'up']);
});

test('an abort reaches the running call', async () => {
  const child = newChild();
  await child.start();
  const controller = new AbortController();
  const call = child.call('untilAborted', undefined, controller.signal);
  await once(child, 'notice');
  controller.abort();
  await expect(call).rejects.toThrow('gave way');
});

test('closing ends the process for good', async () => {
  const child = newChild();
  await child.start();
  await child.close();
  expect(() => process.kill(child.pid, 0)).toThrow('ESRCH');
  await expect(child.call('echo', 1)).rejects.toThrow('closed');
});
