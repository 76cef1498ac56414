import { afterAll, beforeAll, expect, test } from 'vitest';
import { openTranslator } from './open.ts';

let translator;
beforeAll(async () => {
  translator = await openTranslator({ source: process.env.MVM_TRANSLATOR, threads: 2 });
});
afterAll(() => translator?.close());

test('several sentences and lines all arrive, with their numbers', async () => {
  const text = '私は犬が好きです。この本は350円です。\nありがとう。';
  expect(await translator.translate({ from: 'ja', to: 'en', text })).toMatch(/dog.*350.*\n.*thank/i);
});

test('requests made at once get their own answers, and one that is aborted spoils none', async () => {
  const controller = new AbortController();
  const ask = (text, signal?) => translator.translate({ from: 'zh', to: 'en', text }, signal);
  const answers = Promise.allSettled([
    ask('我们下个星期再讨论这个问题。', controller.signal),
    ask('我喜欢咖啡。'),
    ask('他是老师。'),
  ]);
  setImmediate(() => controller.abort());
  expect(await answers).toMatchObject([
    { status: 'rejected' },
    { value: expect.stringMatching(/coffee/) },
    { value: expect.stringMatching(/teacher/) },
  ]);
});

test("a term's wording replaces the model's own", async () => {
  const request = { from: 'zh', to: 'en', text: '我的朋友是医生。' };
  const terms = [{ text: 'clinician', translations: { zh: '医生' } }];
  expect(await translator.translate(request)).toMatch(/doctor/);
  expect(await translator.translate({ ...request, terms })).toMatch(/friend.*clinician/);
});
