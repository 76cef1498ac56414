import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { Watchdog } from './watchdog.ts';

/** A process in an endless loop, which never answers. */
function watchLoop(patience) {
  const child = spawn('sh', ['-c', 'while :; do :; done']);
  onTestFinished(() => void child.kill('SIGKILL'));
  const watchdog = new Watchdog(child, 'any', () => new Promise(() => {}));
  watchdog.allow(patience);
  void watchdog.watch();
  return child;
}

// Linux has a `ps` too, so it can try the way of other systems.
describe.each([...new Set([process.platform, 'darwin'])])('as on %s', (platform) => {
  test('a silent process lives for as long as it works', async () => {
    const pretence = vi.spyOn(process, 'platform', 'get').mockReturnValue(platform);
    onTestFinished(() => pretence.mockRestore());
    const child = watchLoop({ idleMs: 500, busyMs: Infinity });
    await sleep(1500);
    expect(child.signalCode).toBeNull();
    child.kill('SIGSTOP');
    expect(await once(child, 'exit')).toEqual([null, 'SIGKILL']);
  });
});

test('an endless loop is ended too, later', async () => {
  expect(await once(watchLoop({ idleMs: Infinity, busyMs: 500 }), 'exit')).toEqual([null, 'SIGKILL']);
});
