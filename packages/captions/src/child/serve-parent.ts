import { messageOf } from '../problem.ts';
import { type FromChild, LOAD_ID, type Methods, type ToChild } from './messages.ts';

type Method = (argument: never, signal: AbortSignal) => unknown;

/** Sending fails only when the parent is gone, which ends this process too. */
const send = (message: FromChild) => process.connected && process.send?.(message, () => undefined);

async function answer(id: number, work: () => unknown) {
  try {
    send({ type: 'result', id, value: await work() });
  } catch (error) {
    send({ type: 'failure', id, message: messageOf(error) });
  }
}

/** The body of a `Child`'s entry file. */
export function serveParent<Api extends Methods<Api>>(
  load: (setup: never, notify: (notice: unknown) => void) => Promise<Api>,
): void {
  const running = new Map<number, AbortController>();
  let api: Record<string, Method> = {};

  process.on('message', (message: ToChild) => {
    switch (message.type) {
      case 'load':
        return void answer(LOAD_ID, async () => {
          api = await load(message.setup as never, (notice) => send({ type: 'notice', notice }));
        });
      case 'call': {
        const controller = new AbortController();
        running.set(message.id, controller);
        const work = () => api[message.method]?.(message.argument as never, controller.signal);
        return void answer(message.id, work).finally(() => running.delete(message.id));
      }
      case 'ping':
        return void answer(message.id, () => undefined);
      case 'abort':
        return running.get(message.id)?.abort();
    }
  });

  // No orphans, even when the parent is killed. A native runtime's exit hooks can hang or crash, so they are skipped.
  const end = () => process.kill(process.pid, 'SIGKILL');
  process.on('disconnect', end);
  if (!process.connected) end();
  // Ctrl-C and service managers signal the whole group, but the parent has lines to finish first.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
}
