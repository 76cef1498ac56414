import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { messageOf } from '@mvm/captions';
import type { LiveKit, LiveKitAccess } from './livekit.ts';
import type { LiveKitProcess } from './process.ts';

/** Keeps a LiveKit that can't start any more from spinning. */
const RETRY_PAUSE_MS = 2000;

/** Replaces LiveKit's process whenever it ends. */
export class Supervisor extends EventEmitter<{ restarted: [] }> implements LiveKit {
  #process: LiveKitProcess;
  #stopped = false;

  constructor(
    readonly access: LiveKitAccess,
    private readonly launch: () => LiveKitProcess,
    private readonly onProblem?: (message: string) => void,
  ) {
    super();
    this.#process = launch();
  }

  async start(): Promise<void> {
    await this.#process.ready();
    void this.#process.exited.then(() => this.#restart());
  }

  async stop(): Promise<void> {
    this.#stopped = true;
    await this.#process.stop();
  }

  async #restart(): Promise<void> {
    let problem = 'LiveKit stopped, and is being started again.';
    while (!this.#stopped) {
      this.onProblem?.(problem);
      try {
        this.#process = this.launch();
        await this.start();
      } catch (error) {
        problem = messageOf(error);
        await sleep(RETRY_PAUSE_MS, undefined, { ref: false });
        continue;
      }
      this.emit('restarted');
      return;
    }
  }
}
