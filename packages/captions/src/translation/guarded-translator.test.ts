import { expect, test } from 'vitest';
import { GuardedTranslator } from './guarded-translator.ts';

const PROMPTED = { load: 'none', isPrompted: true };

/** Answers are looked up by the target and the text, with "!" first for a varied job. */
function scripted(answers, hubs?) {
  const jobs = [];
  const answer = async (job) => {
    jobs.push(job);
    return answers[`${job.vary ? '!' : ''}${job.to} ${job.text}`];
  };
  const modelFor = ({ from, to }) => (!hubs || hubs.includes(from) || hubs.includes(to) ? PROMPTED : undefined);
  return { jobs, translator: new GuardedTranslator({ modelFor, answer }) };
}
const enJa = { from: 'en', to: 'ja' };

test('every sentence and line break arrives', async () => {
  const { translator } = scripted({ 'ja Yes.': 'はい。', 'ja No.': 'いいえ。' });
  expect(await translator.translate({ ...enJa, text: 'Yes. No.\r\n\n42 👍\nYes.' })).toBe(
    'はい。いいえ。\n\n42 👍\nはい。',
  );
});

test('a growing line asks only for its last sentence, with that part of the draft', async () => {
  const { translator, jobs } = scripted({ 'ja Yes.': 'はい。', 'ja I go': '行く', 'ja I go home.': '家に行く。' });
  const draft = await translator.translate({ ...enJa, text: 'Yes. I go', partial: true });
  expect(await translator.translate({ ...enJa, text: 'Yes. I go home.', draft })).toBe('はい。家に行く。');
  expect(jobs.slice(2)).toEqual([{ ...enJa, text: 'I go home.', draft: '行く', favoursDraft: true }]);
});

test('a pair without a hub goes through English, and each leg gets its own draft', async () => {
  const answers = { 'en 猫': 'Cat', 'ko Cat': '고양이', 'en 猫です。': 'A cat.', 'ko A cat.': '고양이입니다.' };
  const { translator, jobs } = scripted(answers, ['en', 'zh']);
  const draft = await translator.translate({ from: 'ja', to: 'ko', text: '猫' });
  expect(await translator.translate({ from: 'ja', to: 'ko', text: '猫です。', draft })).toBe('고양이입니다.');
  expect(await translator.translate({ from: 'ja', to: 'en', text: '猫です。' })).toBe('A cat.');
  expect(jobs.map((job) => job.draft)).toEqual([undefined, undefined, 'Cat', '고양이']);
});

test('a bad final is tried another way, and a bad partial is not', async () => {
  const { translator } = scripted({ 'ja I have 3.': '5つあります。', '!ja I have 3.': '3つあります。' });
  expect(await translator.translate({ ...enJa, text: 'I have 3.', partial: true })).toBeUndefined();
  expect(await translator.translate({ ...enJa, text: 'I have 3.' })).toBe('3つあります。');
});

test('a failed sentence of two clauses is tried by clauses', async () => {
  const { translator } = scripted({ 'ja If it rains,': '雨なら、', 'ja we stay home.': '家にいます。' });
  expect(await translator.translate({ ...enJa, text: 'If it rains, we stay home.' })).toBe('雨なら、家にいます。');
});

test('a failed direct pair is tried through English', async () => {
  const { translator } = scripted({ 'zh ねこです。': 'ねこです。', 'en ねこです。': 'A cat.', 'zh A cat.': '是猫。' });
  expect(await translator.translate({ from: 'ja', to: 'zh', text: 'ねこです。' })).toBe('是猫。');
});

test('typed text with one sentence that fails twice is not shown in part', async () => {
  const { translator, jobs } = scripted({ 'ja Yes.': 'はい。' });
  expect(await translator.translate({ ...enJa, text: 'Yes. Not today.' })).toBeUndefined();
  expect(jobs).toHaveLength(3);
});

const spoken = { ...enJa, spoken: true };

test.each([
  ['Yes. Not today. Not ever. Yes.', 'はい。[…]はい。'],
  ['If it rains, we stay home.', '雨なら、[…]'],
  ['If it rains, we stay home and the others go out', '雨なら、[…]他の人は出かけます。'],
  ['Not today. 42', undefined],
  ['Unless it snows, we stay home.', undefined],
])('a spoken line marks the gap where a part failed: %s', async (text, translation) => {
  const answers = {
    'ja Yes.': 'はい。',
    'ja If it rains,': '雨なら、',
    'ja and the others go out': '他の人は出かけます。',
  };
  expect(await scripted(answers).translator.translate({ ...spoken, text })).toBe(translation);
});

test('a gap is remembered neither for typed text nor for a partial', async () => {
  const { translator } = scripted({ 'ja If it rains,': '雨なら、' });
  const text = 'If it rains, we stay home.';
  expect(await translator.translate({ ...spoken, text })).toBe('雨なら、[…]');
  expect(await translator.translate({ ...enJa, text })).toBeUndefined();
  expect(await translator.translate({ ...spoken, text, partial: true })).toBeUndefined();
});

test('the clauses of a pair without English go through it', async () => {
  const { translator } = scripted({ 'en 如果下雨，': 'If it rains,', 'ja If it rains,': '雨なら、' });
  const text = '如果下雨，我们就在家。';
  expect(await translator.translate({ from: 'zh', to: 'ja', text, spoken: true })).toBe('雨なら、[…]');
});

test('a clause that was said in English is its own translation', async () => {
  const { translator } = scripted({ 'en 我们把它叫做，': 'We call it' });
  const text = '我们把它叫做，the guide on the other side';
  expect(await translator.translate({ from: 'zh', to: 'en', text })).toBe('We call it the guide on the other side');
});

test('fillers are left out of speech, and typed text is taken as written', async () => {
  const { translator } = scripted({ 'ja I go.': '行きます。', 'ja Um, I I go.': 'えー、行きます。' });
  expect(await translator.translate({ ...spoken, text: 'Um, I I go.' })).toBe('行きます。');
  expect(await translator.translate({ ...enJa, text: 'Um, I I go.' })).toBe('えー、行きます。');
});

test('a final does not ask again what failed as a partial, and a hopeless sentence takes few answers', async () => {
  const { translator, jobs } = scripted({});
  const text = Array.from({ length: 12 }, (_, index) => `and then came part ${index}`).join(', ');
  await translator.translate({ ...spoken, text, partial: true });
  await translator.translate({ ...spoken, text });
  expect(jobs.filter((job) => job.text === text)).toHaveLength(1);
  expect(jobs).toHaveLength(7);
});

test('a final that only closes its partial needs no model, unless it asks a question', async () => {
  const { translator, jobs } = scripted({ 'ja You go': '行きます', 'ja You go?': '行きますか？' });
  const draft = await translator.translate({ ...spoken, text: 'You go', partial: true });
  expect(await translator.translate({ ...spoken, text: 'You go.', draft })).toBe('行きます。');
  expect(jobs).toHaveLength(1);
  expect(await translator.translate({ ...spoken, text: 'You go?', draft })).toBe('行きますか？');
});

test('each sentence is given its own shown words, and only a final favours its draft', async () => {
  const { translator, jobs } = scripted({ 'ja Yes.': 'はい。', 'ja I go home': '家に行く' });
  await translator.translate({
    ...spoken,
    text: 'Yes. I go home',
    draft: 'はい。家だ',
    shown: 'はい。家',
    partial: true,
  });
  expect(jobs.map(({ draft, shown, favoursDraft }) => [draft, shown, favoursDraft])).toEqual([
    ['はい。', 'はい。', undefined],
    ['家だ', '家', undefined],
  ]);
});

test.each([
  ['ja', '読書を全くしていませんでした。', 'I read a lot.'],
  ['zh', '我今天去不了学校。', 'Today I went.'],
  ['de', 'Ich komme morgen nicht.', 'I am coming tomorrow.'],
  ['ja', '明日は行けます。', "I can't go tomorrow."],
])('nothing is favoured once a negation comes or goes: %s %s', async (from, text, earlier) => {
  const { translator, jobs } = scripted({});
  await translator.translate({ from, to: 'en', text, draft: earlier, shown: earlier, spoken: true });
  expect(jobs[0]).toEqual({ from, to: 'en', text, draft: earlier });
});

const BUDGET = [{ text: 'budget', translations: { ja: '予算案', ko: '예산안' } }];

test("one meeting's wording is not remembered for another", async () => {
  const answer = async ({ wordings }) => `${wordings?.[0].wanted ?? 'お金'}です。`;
  const translator = new GuardedTranslator({ modelFor: () => PROMPTED, answer });
  const request = { ...enJa, text: 'The budget.' };
  expect(await translator.translate({ ...request, terms: BUDGET })).toBe('予算案です。');
  expect(await translator.translate(request)).toBe('お金です。');
});

test('a final that lacks the wording is tried with a stand-in, and a partial is not', async () => {
  const { translator } = scripted({ 'ja The budget.': 'お金です。', 'ja The QXA.': 'QXAです。' });
  const request = { ...enJa, text: 'The budget.', terms: BUDGET };
  expect(await translator.translate({ ...request, partial: true })).toBe('お金です。');
  expect(await translator.translate(request)).toBe('予算案です。');
});

test('if the stand-in is lost too, the first translation is kept', async () => {
  const { translator } = scripted({ 'ja The budget.': 'お金です。', 'ja The QXA.': 'それです。' });
  expect(await translator.translate({ ...enJa, text: 'The budget.', terms: BUDGET })).toBe('お金です。');
});

test('a term goes through English by its English form', async () => {
  const { translator, jobs } = scripted({ 'en 予算案です。': 'The budget.', 'ko The budget.': '예산안입니다.' }, [
    'en',
  ]);
  expect(await translator.translate({ from: 'ja', to: 'ko', text: '予算案です。', terms: BUDGET })).toBe(
    '예산안입니다.',
  );
  expect(jobs.map((job) => job.wordings)).toEqual([
    [{ said: '予算案', wanted: 'budget' }],
    [{ said: 'budget', wanted: '예산안' }],
  ]);
});

test('Chinese comes out Simplified, and Japanese as it was written', async () => {
  const { translator } = scripted({ 'zh This meeting.': '這個会議。', 'ja This meeting.': 'この会議。' });
  expect(await translator.translate({ from: 'en', to: 'zh', text: 'This meeting.' })).toBe('这个会议。');
  expect(await translator.translate({ ...enJa, text: 'This meeting.' })).toBe('この会議。');
});
