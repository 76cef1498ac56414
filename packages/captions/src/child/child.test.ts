import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { Child } from './child.ts';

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

test.each(['dieOnce', 'hangOnce'])('the call in hand is answered by a successor after %s', async (method) => {
  const child = newChild({ callLimitMs: 2000 });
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
