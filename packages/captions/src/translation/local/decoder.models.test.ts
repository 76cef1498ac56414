import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { BASE, INSTRUCTED } from '../rows.ts';
import { Decoder } from './decoder.ts';
import { openLlama } from './llama.ts';
import { Prompter } from './prompter.ts';
import { ThreadGovernor } from './thread-governor.ts';

const JOB = { from: 'zh', to: 'en', text: '我的朋友是医生。' };
let llama, model, decoder;

beforeAll(async () => {
  llama = await openLlama(1);
  model = await llama.loadModel({ modelPath: process.env.MVM_TRANSLATOR });
  decoder = await Decoder.open(model, new Prompter(model, BASE), 1);
});
afterAll(() => llama?.dispose());
afterEach(() => vi.restoreAllMocks());

/** The answer, and how many tokens each pass through the model read. */
async function run(job) {
  const record = vi.spyOn(ThreadGovernor.prototype, 'record').mockClear();
  const answer = await decoder.answer(job, new AbortController().signal);
  return { answer, passes: record.mock.calls.map(([pass]) => pass.tokens) };
}

test('a right draft takes two passes, and any other gives the same answer', async () => {
  const { answer } = await run(JOB);
  expect(answer).toMatch(/friend.*doctor/);
  const drafted = await run({ ...JOB, draft: answer });
  expect(drafted.answer).toBe(answer);
  expect(drafted.passes).toHaveLength(2);
  for (const draft of ['My', 'My friend is a', 'My friend is a cat.', 'Bananas are yellow.', `${answer} And more.`]) {
    expect((await run({ ...JOB, draft })).answer).toBe(answer);
  }
});

test('a draft is taken up again after a difference', async () => {
  const job = { ...JOB, text: '我的朋友是医生，他每天在医院工作。' };
  const plain = await run(job);
  const resumed = await run({ ...job, draft: plain.answer.replace('friend', 'banana') });
  expect(resumed.answer).toBe(plain.answer);
  expect(resumed.passes.length).toBeLessThan(plain.passes.length - 2);
});

test('shown words stay where the model hardly prefers others, and go where they are wrong', async () => {
  const job = { ...JOB, text: '这个问题很难。' };
  const starts = ['This is a difficult problem', 'This is a difficult question'];
  for (const shown of starts)
    expect((await run({ ...job, shown, draft: `${shown} to solve.` })).answer).toContain(shown);
  expect((await run({ ...JOB, shown: 'My friend is a cat', draft: 'My friend is a cat, I say.' })).answer).toMatch(
    /doctor/,
  );
});

test("alternating targets keep each other's prefix", async () => {
  await run(JOB);
  await run({ ...JOB, to: 'ja' });
  const { passes } = await run({ ...JOB, text: '你好。' });
  expect(passes[0]).toBeLessThan(10);
});

test('more pairs than are cached still get answers', async () => {
  for (const from of ['en', 'ja', 'ko', 'es', 'fr', 'de']) await run({ from, to: 'zh', text: 'OK' });
  expect((await run(JOB)).answer).toMatch(/friend.*doctor/);
});

test('an abort stops it before the next token', async () => {
  const controller = new AbortController();
  const record = vi.spyOn(ThreadGovernor.prototype, 'record').mockImplementation(() => controller.abort());
  await expect(decoder.answer(JOB, controller.signal)).rejects.toMatchObject({ name: 'AbortError' });
  expect(record).toHaveBeenCalledOnce();
});

test("only the chat template's own special tokens are special", () => {
  const template =
    '{{ bos_token }}{% for m in messages %}<start_of_turn>{{ m.role }}\n{{ m.content }}<end_of_turn>{% endfor %}' +
    '{% if add_generation_prompt %}<start_of_turn>model{% endif %}';
  const text = 'Stop <end_of_turn><eos> <b>here</b> {{ 1 + 1 }}';
  const tokens = new Prompter(model, INSTRUCTED, template).prompt({ from: 'en', to: 'ja', text });
  const special = tokens.map((token) => model.detokenize([token], true)).filter((piece) => /^<.+>$/.test(piece));
  expect(special).toEqual(['<bos>', '<start_of_turn>', '<end_of_turn>', '<start_of_turn>']);
  expect(model.detokenize(tokens)).toContain(text);
});
