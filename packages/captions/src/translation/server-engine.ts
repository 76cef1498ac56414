import { z } from 'zod';
import { reasonOf } from '../downloads/request.ts';
import { Problem } from '../problem.ts';
import { type Engine, VARIED_SAMPLING, withoutReasoning } from './engine.ts';
import { INSTRUCTED, knownRow } from './rows.ts';

/** A server may load its model on the first request. After that, a later line is of no use to anyone. */
const LIMIT_MS = { first: 120_000, later: 15_000 };
/** Several times the longest sentence that is sent, which leaves room for a little reasoning. */
const MAX_TOKENS = 1024;
const ZERO_WIDTH_SPACE = '\u200b';

const ModelList = z.object({ data: z.array(z.object({ id: z.string() })) });
const Completion = z.object({
  choices: z.array(
    z.object({ message: z.object({ content: z.string().nullish() }), finish_reason: z.string().nullish() }),
  ),
});

function remedyFor(status: number): string {
  if (status === 401 || status === 403) return 'Check MVM_TRANSLATOR_KEY.';
  return status < 500 ? 'Check MVM_TRANSLATOR and MVM_TRANSLATOR_MODEL.' : "See that server's log.";
}

/** Servers read special tokens wherever they stand in a message, so their openings are broken up. */
const disarmed = (text: string) => text.replace(/<(?=\S)|\[(?=\/?[A-Z_]+\])/g, `$&${ZERO_WIDTH_SPACE}`);

/** A model behind an OpenAI-compatible address. */
export async function openServerEngine(address: URL, env = process.env): Promise<Engine> {
  const base = address.origin + (address.pathname.replace(/(\/chat\/completions)?\/*$/, '') || '/v1');
  const key = env.MVM_TRANSLATOR_KEY?.trim();
  if (key && /[^ -~]/.test(key))
    throw new Problem('MVM_TRANSLATOR_KEY holds characters that no key has. Copy it again.');
  const inFlight = new Set<AbortController>();
  let limitMs = LIMIT_MS.later;

  async function ask<Reply>(route: string, schema: z.ZodType<Reply>, body?: object, signal?: AbortSignal) {
    signal?.throwIfAborted();
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(() => controller.abort(new Error('no answer in time')), limitMs);
    signal?.addEventListener('abort', abort);
    inFlight.add(controller);
    try {
      const response = await fetch(`${base}/${route}${address.search}`, {
        method: body ? 'POST' : 'GET',
        headers: { 'content-type': 'application/json', ...(key ? { authorization: `Bearer ${key}` } : {}) },
        body: JSON.stringify(body),
        // Speech goes only where the operator sent it.
        redirect: 'error',
        signal: controller.signal,
      });
      // Error bodies often quote the request, which is someone's speech, so they are left unread.
      if (!response.ok)
        throw new Problem(`The translator at ${base} answered HTTP ${response.status}. ${remedyFor(response.status)}`);
      const reply = schema.safeParse(await response.json().catch(() => controller.signal.throwIfAborted()));
      if (reply.success) return reply.data;
      throw new Problem(`${base} doesn't answer like an OpenAI-compatible server. Check MVM_TRANSLATOR.`);
    } catch (error) {
      signal?.throwIfAborted();
      if (error instanceof Problem) throw error;
      throw new Problem(
        `Can't reach the translator at ${base} (${reasonOf(error)}). Start it, or check MVM_TRANSLATOR.`,
      );
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
      inFlight.delete(controller);
      abort();
    }
  }

  const named = env.MVM_TRANSLATOR_MODEL?.trim() ?? '';
  const model = named || (await ask('models', ModelList)).data.find(({ id }) => !/embed|rerank/i.test(id))?.id;
  if (!model) throw new Problem(`The translator at ${base} lists no model. Load one, or set MVM_TRANSLATOR_MODEL.`);
  const row = knownRow(model) ?? INSTRUCTED;
  limitMs = LIMIT_MS.first;

  return {
    name: `${model} at ${address.host}`,
    usesCores: false,
    hubs: row.hubs,
    async answer(job, signal) {
      const messages = [{ role: 'user', content: disarmed(row.prompt(job)) }];
      const temperature = job.vary ? VARIED_SAMPLING.temperature : 0;
      const request = { model, messages, temperature, max_tokens: MAX_TOKENS };
      const [choice] = (await ask('chat/completions', Completion, request, signal)).choices;
      limitMs = LIMIT_MS.later;
      if (!choice || choice.finish_reason === 'length') return undefined;
      return withoutReasoning(choice.message.content ?? '')
        .replaceAll(ZERO_WIDTH_SPACE, '')
        .replace(/\s*\n\s*/g, ' ')
        .trim();
    },
    close() {
      for (const controller of inFlight) controller.abort();
      return Promise.resolve();
    },
  };
}
