import { type ChildProcess, fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { messageOf } from '../problem.ts';
import { type FromChild, LOAD_ID, type Methods, type ToChild } from './messages.ts';

const typeScriptLoader = () => pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
/** Keeps a child that can't load any more from spinning. */
const RESTART_PAUSE_MS = 2000;

export interface ChildOptions {
  /** Handed to the child's `load`, each time that it starts. */
  setup: unknown;
  env?: NodeJS.ProcessEnv;
  /** A child that takes longer over one call counts as hung, and is replaced. */
  callLimitMs: number;
}

class Died extends Error {}

/** A child process that is called like an object, and replaced when it dies or hangs. Its entry calls `serveParent`. */
export class Child<Api extends Methods<Api>, Notice = never> extends EventEmitter<{
  notice: [Notice];
  down: [];
  up: [];
  /** A successor could not load. Another is tried soon. */
  stuck: [message: string];
}> {
  readonly #pending = new Map<number, { resolve: (value: unknown) => void; reject: (error: Error) => void }>();
  #process?: ChildProcess;
  #loaded?: Promise<unknown>;
  #lastId = LOAD_ID;
  #closed = false;

  constructor(
    private readonly entry: URL,
    private readonly options: ChildOptions,
  ) {
    super();
  }

  get pid(): number | undefined {
    return this.#process?.pid;
  }

  /** Rejects with the child's own message if it can't load. */
  async start(): Promise<void> {
    await (this.#loaded = this.#spawn());
  }

  /** A call that the child dies on is made once more, on its successor. An aborted call settles when the child stops. */
  async call<Name extends keyof Api & string>(
    method: Name,
    argument: Parameters<Api[Name]>[0],
    signal?: AbortSignal,
  ): Promise<Awaited<ReturnType<Api[Name]>>> {
    const attempt = () => this.#attempt(method, argument, signal) as Promise<Awaited<ReturnType<Api[Name]>>>;
    return attempt().catch((error: unknown) => {
      if (error instanceof Died && !this.#closed) return attempt();
      throw error;
    });
  }

  async close(): Promise<void> {
    this.#closed = true;
    const child = this.#process;
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }

  async #attempt(method: string, argument: unknown, signal?: AbortSignal): Promise<unknown> {
    await this.#loaded;
    signal?.throwIfAborted();
    const id = ++this.#lastId;
    const abort = () => this.#send({ type: 'abort', id });
    const watchdog = setTimeout(() => this.#process?.kill('SIGKILL'), this.options.callLimitMs);
    signal?.addEventListener('abort', abort);
    try {
      return await this.#ask(id, { type: 'call', id, method, argument });
    } finally {
      clearTimeout(watchdog);
      signal?.removeEventListener('abort', abort);
    }
  }

  #ask(id: number, message: ToChild): Promise<unknown> {
    if (this.#closed) return Promise.reject(new Died('the process was closed'));
    return new Promise((resolve, reject) => {
      this.#pending.set(id, { resolve, reject });
      this.#send(message);
    }).finally(() => this.#pending.delete(id));
  }

  #send(message: ToChild): void {
    // Sending fails only when the child is gone, and its exit rejects every call.
    if (this.#process?.connected) this.#process.send(message, () => undefined);
  }

  async #spawn(): Promise<void> {
    const child = fork(this.entry, {
      // In a bundle the entry is JavaScript.
      execArgv: this.entry.pathname.endsWith('.ts') ? ['--import', typeScriptLoader()] : [],
      serialization: 'advanced',
      env: { ...process.env, ...this.options.env },
      // Standard output belongs to the command's results.
      stdio: ['ignore', 2, 2, 'ipc'],
    });
    let wasUp = false;
    this.#process = child;
    child.on('message', (message: FromChild) => this.#receive(message));
    const onGone = (cause: string) => {
      if (this.#process !== child) return;
      for (const { reject } of this.#pending.values()) reject(new Died(`the process stopped (${cause})`));
      if (wasUp && !this.#closed) this.#replace();
    };
    child.once('exit', (code, signal) => onGone(signal ?? `exit code ${code ?? 0}`));
    child.on('error', (error) => onGone(error.message));
    try {
      await this.#ask(LOAD_ID, { type: 'load', setup: this.options.setup });
      wasUp = true;
    } catch (error) {
      child.kill('SIGKILL');
      throw error;
    }
  }

  #replace(): void {
    this.#loaded = this.#spawn().then(() => this.emit('up'));
    this.emit('down');
    this.#loaded.catch(async (error: unknown) => {
      if (!this.#closed) this.emit('stuck', messageOf(error));
      await sleep(RESTART_PAUSE_MS, undefined, { ref: false });
      if (!this.#closed) this.#replace();
    });
  }

  #receive(message: FromChild): void {
    if (message.type === 'notice') this.emit('notice', message.notice as Notice);
    else if (message.type === 'result') this.#pending.get(message.id)?.resolve(message.value);
    else this.#pending.get(message.id)?.reject(new Error(message.message));
  }
}
