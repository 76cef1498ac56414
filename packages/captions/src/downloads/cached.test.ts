import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Problem } from '../problem.ts';
import { cached } from './cached.ts';
import { tempFolder } from './testing/loopback.ts';

const target = async () => join(await tempFolder(), 'made');

/** Another process, which holds the lock on `path` with its event loop blocked. */
async function blockedMaker(path, blockedMs) {
  const program = `
    import { writeFileSync, writeSync } from 'node:fs';
    import { cached } from ${JSON.stringify(new URL('cached.ts', import.meta.url).href)};
    await cached(${JSON.stringify(path)}, async (tempPath) => {
      writeFileSync(tempPath, 'theirs');
      writeSync(1, 'making');
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ${blockedMs});
    });`;
  const child = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '--eval', program]);
  onTestFinished(() => void child.kill('SIGKILL'));
  await once(child.stdout, 'data');
  return child;
}

test('callers who ask at once share one making', async () => {
  const path = await target();
  const make = vi.fn((tempPath) => writeFile(tempPath, 'ours'));
  expect(await Promise.all([cached(path, make), cached(path, make), cached(path, make)])).toEqual([path, path, path]);
  expect(make).toHaveBeenCalledOnce();
});

test('a failed making leaves nothing', async () => {
  const path = await target();
  const make = async (tempPath) => {
    await writeFile(tempPath, 'half');
    throw new Error('broke');
  };
  await expect(cached(path, make)).rejects.toThrow('broke');
  expect(await readdir(dirname(path))).toEqual([]);
});

test('a holder that blocks for longer than a dead one is waited for keeps its lock', async () => {
  const path = await target();
  await blockedMaker(path, 7000);
  await cached(path, (tempPath) => writeFile(tempPath, 'ours'));
  expect(await readFile(path, 'utf8')).toBe('theirs');
});

test("a killed holder's lock and leftovers are cleared", async () => {
  const path = await target();
  const holder = await blockedMaker(path, 60_000);
  holder.kill('SIGKILL');
  await cached(path, (tempPath) => writeFile(tempPath, 'ours'));
  expect(await readFile(path, 'utf8')).toBe('ours');
  expect(await readdir(dirname(path))).toEqual(['made']);
});

test("a place that can't be written is a problem", async () => {
  const file = await target();
  await writeFile(file, '');
  await expect(cached(join(file, 'folder', 'made'), async () => {})).rejects.toThrow(Problem);
});
