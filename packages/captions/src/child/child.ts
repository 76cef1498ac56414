import { type ChildProcess, fork } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import { messageOf } from '../problem.ts';
import { type FromChild, LOAD_ID, type Methods, type ToChild } from './messages.ts';
import { retryPause } from './retry-pause.ts';
import { type Patience, USUAL_PATIENCE, Watchdog } from './watchdog.ts';

const typeScriptLoader = () => pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;
/** A child that is loading waits for the compiler's process, and may build a model for minutes. */
const LOADING_PATIENCE: Patience = { idleMs: 60_000, busyMs: Infinity };

/** `stuck` lasts from a failure to load until a later try succeeds. */
export type ChildState = { name: 'starting' } | { name: 'up' } | { name: 'stuck'; cause: string };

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
  /** It could not load, and is tried again later. */
  stuck: [message: string];
}> {
  readonly #pending = new Map<number, { resolve: (value: unknown) => void; reject: (error: Error) => void }>();
  #process?: ChildProcess;
  #loaded?: Promise<unknown>;
  #lastId = LOAD_ID;
  #closed = false;
  #state: ChildState = { name: 'starting' };

  constructor(
    private readonly entry: URL,
    private readonly options: ChildOptions,
  ) {
    super();
  }

  get pid(): number | undefined {
    return this.#process?.pid;
  }

  get state(): ChildState {
    return this.#state;
  }

  /** Rejects with the child's own message if it can't load. */
  async start(): Promise<void> {
    await (this.#loaded = this.#spawn());
  }

  /** Like `start`, but a failure is told by `stuck`, and tried again. */
  keepStarting(failures = 0): void {
    this.#loaded = this.#spawn().then(() => this.emit('up'));
    this.#loaded.catch(async (error: unknown) => {
      this.#state = { name: 'stuck', cause: messageOf(error) };
      if (!this.#closed) this.emit('stuck', messageOf(error));
      await retryPause(failures + 1);
      if (!this.#closed) this.keepStarting(failures + 1);
    });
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
    // Waiting for a try that is likely to fail would hold up the other model's work.
    if (this.#state.name === 'stuck') throw new Error(this.#state.cause);
    await this.#loaded;
    signal?.throwIfAborted();
    const id = ++this.#lastId;
    const abort = () => this.#send({ type: 'abort', id });
    const limit = setTimeout(() => this.#process?.kill('SIGKILL'), this.options.callLimitMs);
    signal?.addEventListener('abort', abort);
    try {
      return await this.#ask(id, { type: 'call', id, method, argument });
    } finally {
      clearTimeout(limit);
      signal?.removeEventListener('abort', abort);
    }
  }

  #ping(): Promise<unknown> {
    const id = ++this.#lastId;
    return this.#ask(id, { type: 'ping', id });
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
    const watchdog = new Watchdog(child, 'main', () => this.#ping());
    watchdog.allow(LOADING_PATIENCE);
    void watchdog.watch();
    try {
      await this.#ask(LOAD_ID, { type: 'load', setup: this.options.setup });
      wasUp = true;
      this.#state = { name: 'up' };
      watchdog.allow(USUAL_PATIENCE);
    } catch (error) {
      child.kill('SIGKILL');
      throw error;
    }
  }

  #replace(): void {
    this.#state = { name: 'starting' };
    this.keepStarting();
    this.emit('down');
  }

  #receive(message: FromChild): void {
    if (message.type === 'notice') this.emit('notice', message.notice as Notice);
    else if (message.type === 'result') this.#pending.get(message.id)?.resolve(message.value);
    else this.#pending.get(message.id)?.reject(new Error(message.message));
  }
}
