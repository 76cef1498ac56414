import { setTimeout as sleep } from 'node:timers/promises';
import { Problem } from '@mvm/captions';
import { spawnTethered } from './tethered.ts';

const START_LIMIT_MS = 20_000;
const START_POLL_MS = 25;
const ANSWER_LIMIT_MS = 1500;
const CHECK_EVERY_MS = 500;
/** With the two above, a hang is noticed within 6 s, and one slow answer is forgiven. */
const MISSES_WHEN_HUNG = 3;
const KEPT_OUTPUT_CHARS = 300;

/** One run of `livekit-server`. It is ended if it stops answering. */
export class LiveKitProcess {
  readonly exited: Promise<void>;
  readonly #child;
  #running = true;
  /** Only explains a failed start. Later lines hold participants' addresses, so they are never logged. */
  #output = '';

  constructor(
    program: string,
    config: object,
    private readonly url: string,
  ) {
    // The environment keeps the keys out of the process list. Nothing is inherited, since LiveKit lets variables as
    // common as REDIS_HOST and NODE_IP override its settings.
    this.#child = spawnTethered(program, { LIVEKIT_CONFIG: JSON.stringify(config) });
    const keep = (text: unknown) => (this.#output = `${this.#output}${String(text)}`.slice(-KEPT_OUTPUT_CHARS));
    this.#child.stdout.on('data', keep);
    this.#child.stderr.on('data', keep);
    this.#child.on('error', keep);
    this.exited = new Promise((resolve) => {
      this.#child.once('close', () => {
        this.#running = false;
        resolve();
      });
    });
  }

  async ready(): Promise<void> {
    const deadline = performance.now() + START_LIMIT_MS;
    while (this.#running && performance.now() < deadline) {
      if (await this.#answers()) return void this.#endWhenHung();
      await sleep(START_POLL_MS);
    }
    await this.stop();
    const cause = this.#output.trim().split('\n').at(-1) || 'it gave no answer';
    throw new Problem(`LiveKit didn't start (${cause}). Run "mvm doctor" to check it and its ports.`);
  }

  /** LiveKit stores nothing, and its gentler signals wait for every participant to leave. */
  async stop(): Promise<void> {
    this.#child.kill('SIGKILL');
    await this.exited;
  }

  async #endWhenHung(): Promise<void> {
    let misses = 0;
    while (this.#running && misses < MISSES_WHEN_HUNG) {
      await sleep(CHECK_EVERY_MS, undefined, { ref: false });
      misses = (await this.#answers()) ? 0 : misses + 1;
    }
    await this.stop();
  }

  async #answers(): Promise<boolean> {
    try {
      const reply = await fetch(this.url, { signal: AbortSignal.timeout(ANSWER_LIMIT_MS) });
      return (await reply.text()) === 'OK';
    } catch {
      return false;
    }
  }
}
