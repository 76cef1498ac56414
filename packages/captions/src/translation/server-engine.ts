import { z } from 'zod';
import { Problem } from '../problem.ts';
import { type Engine, type Job, VARIED_SAMPLING, withoutReasoning } from './engine.ts';
import { INSTRUCTED, knownRow, type Row, takesDirectly } from './rows.ts';
import { type Patience, Refused, ServerClient } from './server-client.ts';

/** A server may still be loading its model, or load it on the first request. */
const AT_FIRST: Patience = { limitMs: 120_000, waitsForLoading: true };
/** A later line is of no use to anyone. */
const LATER: Patience = { limitMs: 15_000, waitsForLoading: false };
/** Several times the longest sentence that is sent, which leaves room for a little reasoning. */
const MAX_TOKENS = 1024;
const ZERO_WIDTH_SPACE = '\u200b';
const BAD_FIELD_STATUSES = [400, 422];

const ModelList = z.object({ data: z.array(z.object({ id: z.string() })).nullable() });
const Completion = z.object({
  choices: z.array(
    z.object({ message: z.object({ content: z.string().nullish() }), finish_reason: z.string().nullish() }),
  ),
});

/** Servers differ in the fields that they take. These are the forms of one request, the best first. */
function formsOf(row: Row, job: Job): object[] {
  const classic = { temperature: job.vary ? VARIED_SAMPLING.temperature : 0, max_tokens: MAX_TOKENS };
  return [
    // Not in OpenAI's protocol. Without it, llama.cpp's server lets a model that can reason do so before each sentence.
    { ...classic, chat_template_kwargs: row.chat },
    classic,
    // OpenAI's reasoning models refuse both of the classic fields.
    { max_completion_tokens: MAX_TOKENS },
  ];
}

/** Servers read special tokens wherever they stand in a message, so their openings are broken up. */
const disarmed = (text: string) => text.replace(/<(?=\S)|\[(?=\/?[A-Z_]+\])/g, `$&${ZERO_WIDTH_SPACE}`);

const translationIn = (reply: string) =>
  withoutReasoning(reply)
    // A template may open the reasoning in the prompt, so that the reply only closes it.
    .replace(/^[^]*?<\/think>/, '')
    .replaceAll(ZERO_WIDTH_SPACE, '')
    .replace(/\s*\n\s*/g, ' ')
    .trim();

async function firstModel(client: ServerClient): Promise<string> {
  const { data } = await client.ask('models', ModelList, AT_FIRST);
  const model = data?.find(({ id }) => !/embed|rerank/i.test(id));
  if (model) return model.id;
  throw new Problem(`The translator at ${client.base} lists no model. Load one, or set MVM_TRANSLATOR_MODEL.`);
}

/** A model behind an OpenAI-compatible address. */
export async function openServerEngine(address: URL, env = process.env): Promise<Engine> {
  const client = new ServerClient(address, env.MVM_TRANSLATOR_KEY?.trim());
  const model = (env.MVM_TRANSLATOR_MODEL?.trim() ?? '') || (await firstModel(client));
  const row = knownRow(model) ?? INSTRUCTED;
  /** The first answer settles it. */
  let form = 0;
  let hasAnswered = false;

  async function complete(job: Job, signal?: AbortSignal): Promise<z.infer<typeof Completion>> {
    const forms = formsOf(row, job);
    const request = { model, messages: [{ role: 'user', content: disarmed(row.prompt(job)) }], ...forms[form] };
    try {
      return await client.ask('chat/completions', Completion, hasAnswered ? LATER : AT_FIRST, request, signal);
    } catch (error) {
      const isBadField = error instanceof Refused && BAD_FIELD_STATUSES.includes(error.status);
      if (hasAnswered || !isBadField || !forms[form + 1]) throw error;
      form++;
      return complete(job, signal);
    }
  }

  return {
    name: `${model} at ${address.host}`,
    languages: row.languages,
    modelFor: (pair) => (takesDirectly(row, pair) ? { load: 'none', isPrompted: true } : undefined),
    async answer(job, signal) {
      const [choice] = (await complete(job, signal)).choices;
      hasAnswered = true;
      if (!choice || choice.finish_reason === 'length' || choice.finish_reason === 'content_filter') return undefined;
      return translationIn(choice.message.content ?? '');
    },
    close() {
      client.close();
      return Promise.resolve();
    },
  };
}
