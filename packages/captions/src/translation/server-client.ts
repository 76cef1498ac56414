import { setTimeout as sleep } from 'node:timers/promises';
import type { z } from 'zod';
import { askedWaitMs, mayPass, reasonOf } from '../downloads/request.ts';
import { Problem } from '../problem.ts';

const RETRY_PAUSE_MS = 500;
/** As in OpenAI's own client. */
const RETRIES = 2;
/** What llama.cpp's server answers on every route while it loads its model. */
const UNAVAILABLE = 503;

export interface Patience {
  limitMs: number;
  waitsForLoading: boolean;
}

function remedyFor(status: number): string {
  if (status === 401 || status === 403) return 'Check MVM_TRANSLATOR_KEY.';
  if (status === 429) return "Raise that server's limit on requests.";
  return status < 500 ? 'Check MVM_TRANSLATOR and MVM_TRANSLATOR_MODEL.' : "See that server's log.";
}

export class Refused extends Problem {
  constructor(
    base: string,
    readonly status: number,
  ) {
    super(`The translator at ${base} answered HTTP ${status}. ${remedyFor(status)}`);
  }
}

/** Requests to an OpenAI-compatible address. Every failure is a `Problem`, but for the caller's own abort. */
export class ServerClient {
  readonly base: string;
  readonly #inFlight = new Set<AbortController>();

  constructor(
    private readonly address: URL,
    private readonly key?: string,
  ) {
    this.base = address.origin + (address.pathname.replace(/(\/chat\/completions)?\/*$/, '') || '/v1');
    if (key && /[^ -~]/.test(key))
      throw new Problem('MVM_TRANSLATOR_KEY holds characters that no key has. Copy it again.');
  }

  async ask<Reply>(route: string, schema: z.ZodType<Reply>, patience: Patience, body?: object, signal?: AbortSignal) {
    signal?.throwIfAborted();
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(() => controller.abort(new Error('no answer in time')), patience.limitMs);
    signal?.addEventListener('abort', abort);
    this.#inFlight.add(controller);
    try {
      const response = await this.#send(route, body, patience, controller.signal);
      const reply = schema.safeParse(await response.json().catch(() => controller.signal.throwIfAborted()));
      if (reply.success) return reply.data;
      throw new Problem(`${this.base} doesn't answer like an OpenAI-compatible server. Check MVM_TRANSLATOR.`);
    } catch (error) {
      signal?.throwIfAborted();
      if (error instanceof Problem) throw error;
      throw new Problem(
        `Can't reach the translator at ${this.base} (${reasonOf(error)}). Start it, or check MVM_TRANSLATOR.`,
      );
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
      this.#inFlight.delete(controller);
      abort();
    }
  }

  close(): void {
    for (const controller of this.#inFlight) controller.abort();
  }

  async #send(route: string, body: object | undefined, patience: Patience, signal: AbortSignal): Promise<Response> {
    const deadline = performance.now() + patience.limitMs;
    for (let retries = 0; ; retries++) {
      const response = await fetch(`${this.base}/${route}${this.address.search}`, {
        method: body ? 'POST' : 'GET',
        headers: { 'content-type': 'application/json', ...(this.key ? { authorization: `Bearer ${this.key}` } : {}) },
        body: JSON.stringify(body),
        // Speech goes only where the operator sent it.
        redirect: 'error',
        signal,
      });
      if (response.ok) return response;
      // Error bodies often quote the request, which is someone's speech, so they are left unread.
      await response.body?.cancel();
      const { status } = response;
      const pauseMs = askedWaitMs(response) ?? RETRY_PAUSE_MS;
      const isLoading = patience.waitsForLoading && status === UNAVAILABLE;
      const mayRetry = isLoading || (mayPass(status) && retries < RETRIES);
      if (!mayRetry || performance.now() + pauseMs >= deadline) throw new Refused(this.base, status);
      await sleep(pauseMs, undefined, { signal });
    }
  }
}
