import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import { Worker } from 'node:worker_threads';
import { serveParent } from '../child/serve-parent.ts';

/** True only the first time, even across processes. */
function isFirst(marker) {
  if (existsSync(marker)) return false;
  writeFileSync(marker, '');
  return true;
}

serveParent(async ({ refusal, refuseOnce }, notify) => {
  if (refusal && (!refuseOnce || isFirst(refuseOnce))) throw new Error(refusal);
  return {
    echo: (value) => value,
    dieOnce: (marker) => (isFirst(marker) ? process.kill(process.pid, 'SIGKILL') : 'answered'),
    hangOnce: (marker) => (isFirst(marker) ? new Promise(() => {}) : 'answered'),
    deadlockOnce(marker) {
      if (!isFirst(marker)) return 'answered';
      // Like a library's own thread, which goes on working.
      if (process.platform === 'linux') new Worker('for (;;);', { eval: true, execArgv: [] });
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
    },
    stopOnce: (marker) => (isFirst(marker) ? process.kill(process.pid, 'SIGSTOP') : 'answered'),
    work(ms) {
      for (const end = performance.now() + ms; performance.now() < end;);
      return process.pid;
    },
    async untilAborted(_, signal) {
      notify('started');
      await once(signal, 'abort');
      throw new Error('gave way');
    },
  };
});
