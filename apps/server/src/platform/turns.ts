import AsyncLock from 'async-lock';

/** Runs `task` once every earlier task with the same key is done. A task must not wait for a turn on its own key. */
export type InTurn = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

export function createTurns(): InTurn {
  const lock = new AsyncLock({ maxPending: Infinity });
  return (key, task) => lock.acquire(key, () => task());
}
