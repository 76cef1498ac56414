import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import { serveParent } from '../child/serve-parent.ts';

/** True only the first time, even across processes. */
function isFirst(marker) {
  if (existsSync(marker)) return false;
  writeFileSync(marker, '');
  return true;
}

serveParent(async ({ refusal }, notify) => {
  if (refusal) throw new Error(refusal);
  return {
    echo: (value) => value,
    dieOnce: (marker) => (isFirst(marker) ? process.kill(process.pid, 'SIGKILL') : 'answered'),
    hangOnce: (marker) => (isFirst(marker) ? new Promise(() => {}) : 'answered'),
    async untilAborted(_, signal) {
      notify('started');
      await once(signal, 'abort');
      throw new Error('gave way');
    },
  };
});
