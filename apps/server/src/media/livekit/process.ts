import { setTimeout as sleep } from 'node:timers/promises';
import { Problem, Watchdog } from '@mvm/captions';
import { spawnTethered } from './tethered.ts';

const START_LIMIT_MS = 20_000;
const START_POLL_MS = 25;
/** Only frees the connection. The watchdog is the judge of a hang. */
const ANSWER_LIMIT_MS = 10_000;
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
      const answer = await this.#ask().catch(() => undefined);
      if (answer === 'OK') return void new Watchdog(this.#child, 'any', () => this.#ask()).watch();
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

  async #ask(): Promise<string> {
    const reply = await fetch(this.url, { signal: AbortSignal.timeout(ANSWER_LIMIT_MS) });
    return reply.text();
  }
}
