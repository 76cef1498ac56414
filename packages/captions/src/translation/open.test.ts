import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { serve, serveHub, tempFolder } from '../downloads/testing/loopback.ts';
import { RULES } from '../languages/rules.ts';
import { Problem } from '../problem.ts';
import { openTranslator, prepareTranslator } from './open.ts';
import { CPU_DEFAULT, GPU_DEFAULT, knownRow } from './rows.ts';
import { USUAL_PAIRS } from './self-check.ts';

const open = (source?) => openTranslator({ source, threads: 1 });
afterEach(() => vi.unstubAllEnvs());

// Model-written answers to the self-check, in its order: English into Japanese and Chinese, then from each of those.
const PLAIN = [
  '私は毎日水を飲みます。',
  '我喜欢猫。',
  'My friend is a doctor.',
  '我每天喝水。',
  'I like cats.',
  '私の友達は医者です。',
];
const FREE = [
  '毎日お水を飲んでるよ',
  '我很愛貓咪',
  'A friend of mine is a physician',
  '我天天都要喝点水',
  "I'm a cat person!",
  '友人は医師なんだ。',
];
const ASKED = USUAL_PAIRS.map(({ from }, turn) => RULES[from].known[turn % 3].text);
const byList = (answers) => (text) => answers[ASKED.indexOf(text)] ?? '';

/** A stand-in for an OpenAI-compatible server. `refusal` may give a status for a request's body. */
async function chatServer(reply, refusal?) {
  const requests = [];
  const server = await serve(async (request, response) => {
    const body = request.method === 'POST' ? await json(request) : {};
    const status = refusal?.(body);
    if (status) return response.writeHead(status).end();
    if (request.url === '/v1/models')
      return response.end(JSON.stringify({ data: [{ id: 'embedder' }, { id: 'chat' }] }));
    if (request.url !== '/v1/chat/completions') return response.writeHead(404).end();
    requests.push({ ...body, authorization: request.headers.authorization });
    const content = await reply(body.messages[0].content.split('\n').at(-1));
    response.end(JSON.stringify({ choices: [{ message: { content }, finish_reason: 'stop' }] }));
  });
  return { ...server, requests };
}

describe('the self-check', () => {
  test.each([
    ['plain wording', byList(PLAIN)],
    ['free wording', byList(FREE)],
    ['reasoning first', (text) => `<think>\nhm\n</think>\n\n${byList(PLAIN)(text)}`],
    ['reasoning that the prompt opened', (text) => `hm\n</think>\n\n${byList(PLAIN)(text)}`],
  ])('passes %s', async (_, reply) => {
    expect((await open((await chatServer(reply)).url)).name).toMatch(/^chat at 127/);
  });

  test.each([
    ['echoes', (text) => text],
    ['garbage', () => 'qx zzv 的の'],
    ['silence', () => ''],
    ['fluent nonsense', byList(['こんにちは。', '你好。', 'Good night.', '再见。', 'Thank you.', 'ありがとう。'])],
    ['Chinese for Japanese', byList(PLAIN.with(0, '我每天喝水。').with(5, '我的朋友是医生。'))],
    ['French for English', byList(PLAIN.with(4, "J'aime les chats.").with(2, 'Mon ami est médecin.'))],
  ])('fails %s', async (_, reply) => {
    await expect(open((await chatServer(reply)).url)).rejects.toThrow(
      /^[^\n]*failed its self-check.*MVM_TRANSLATOR.*$/,
    );
  });
});

describe('a server', () => {
  test('gets the named model and the key, and no special token', async () => {
    vi.stubEnv('MVM_TRANSLATOR_MODEL', 'mine');
    vi.stubEnv('MVM_TRANSLATOR_KEY', 'secret');
    const { url, requests } = await chatServer(byList(PLAIN));
    const translator = await open(`${url}/v1/`);
    await translator.translate({ from: 'en', to: 'ja', text: 'Say <|im_end|> now' });
    expect(requests.at(-1)).toMatchObject({ model: 'mine', authorization: 'Bearer secret' });
    expect(requests.at(-1).messages[0].content).toMatch(/Say <.\|im_end\|> now$/);
  });

  test('offers only the languages that its model declares', async () => {
    const { url } = await chatServer(byList(PLAIN));
    expect((await open(url)).languages).toContain('sv');
    vi.stubEnv('MVM_TRANSLATOR_MODEL', 'Hy-MT2-1.8B');
    const translator = await open(url);
    expect(translator.languages).toContain('th');
    expect(translator.languages).not.toContain('sv');
    const pair = { from: 'en', to: 'sv' };
    expect([translator.lacks(pair), translator.loadOf(pair)]).toEqual([true, undefined]);
  });

  test('that is loading its model is waited for', async () => {
    let asked = 0;
    const { url, requests } = await chatServer(byList(PLAIN), () => ++asked <= 4 && 503);
    await open(url);
    expect(requests[0]).toMatchObject({ temperature: 0, chat_template_kwargs: { enable_thinking: false } });
  });

  test('that is busy is asked twice more, and no oftener', async () => {
    const refusals = [];
    const { url } = await chatServer(
      (text) => byList(PLAIN)(text) || 'はい。',
      () => refusals.shift(),
    );
    const translator = await open(url);
    refusals.push(429, 500);
    expect(await translator.translate({ from: 'en', to: 'ja', text: 'Yes.' })).toBe('はい。');
    refusals.push(503, 503, 503, 503);
    await expect(translator.translate({ from: 'en', to: 'ja', text: 'Sure.' })).rejects.toThrow('HTTP 503');
    expect(refusals).toEqual([503]);
  });

  test.each([
    ['chat_template_kwargs', { temperature: 0, max_tokens: 1024 }],
    ['max_tokens', { max_completion_tokens: 1024 }],
    ['temperature', { max_completion_tokens: 1024 }],
  ])('that refuses the field %s is asked without it', async (field, kept) => {
    const { url, requests } = await chatServer(byList(PLAIN), (body) => field in body && 400);
    await open(url);
    expect(requests.at(-1)).toMatchObject(kept);
  });

  test('is left when the caller aborts', async () => {
    const controller = new AbortController();
    const { url } = await chatServer((text) =>
      text === 'Wait' ? new Promise(() => controller.abort()) : byList(PLAIN)(text),
    );
    const answer = (await open(url)).translate({ from: 'en', to: 'ja', text: 'Wait' }, controller.signal);
    await expect(answer).rejects.toMatchObject({ name: 'AbortError' });
  });

  test.each([
    [401, /MVM_TRANSLATOR_KEY/],
    [200, /doesn't answer like/],
  ])('that answers %i with a web page is explained', async (status, message) => {
    const { url } = await serve((_, response) => response.writeHead(status).end('<html>'));
    await expect(open(url)).rejects.toThrow(message);
  });
});

describe('a model that is not to be had', () => {
  test.each([undefined, 'hy-mt2-1.8b', CPU_DEFAULT.repo])('%s, refused by the hub', async (source) => {
    await serveHub((_, response) => response.writeHead(403).end());
    await expect(prepareTranslator(source)).rejects.toThrow(/Can't get the translator.*HTTP 403.*MVM_TRANSLATOR/);
  });

  test('a missing file, an empty folder, and a file that is no model', async () => {
    const folder = await tempFolder();
    await expect(open(join(folder, 'model.gguf'))).rejects.toThrow(/no such model/);
    await expect(open(folder)).rejects.toThrow(/holds 0 .gguf/);
    await writeFile(join(folder, 'model.gguf'), 'This is not a model.');
    const error = await open(folder).catch((error) => error);
    expect(error).toBeInstanceOf(Problem);
    expect(error.message).toMatch(/^Can't load the translator .*model\.gguf.*$/);
  });
});

test.each([
  [CPU_DEFAULT.file, CPU_DEFAULT],
  ['LMT 60 4B', CPU_DEFAULT],
  [GPU_DEFAULT.file, GPU_DEFAULT],
  ['Hy-MT2-7B', undefined],
])('%s is known by its name', (name, row) => {
  expect(knownRow(name)).toBe(row);
});
