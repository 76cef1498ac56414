import { cp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { serveHub, tempFolder } from '../downloads/testing/loopback.ts';
import { openLocalEngine } from './local/local-engine.ts';
import { marianIn } from './marian/files.ts';
import { openMarianEngine } from './marian/marian-engine.ts';
import { openTranslator } from './open.ts';
import { PairRouter } from './pair-router.ts';
import { RoutedTranslator } from './routed-translator.ts';
import { pairsAmong } from './translator.ts';

const TINY_MODELS = join(import.meta.dirname, 'marian', 'testing', 'models');
const PRICE = { en: 'The price is a little too high.', ja: '値段が少し高すぎます。', zh: '价格有点太高了。' };

/** With a hub that refuses everything, and lists what it was asked for. */
async function open(source) {
  const asked = [];
  await serveHub((request, response) => (asked.push(request.url), response.writeHead(403).end()));
  const translator = await openTranslator({ source, threads: 1 });
  onTestFinished(() => translator.close());
  return { translator, asked };
}

async function copyOfModels() {
  const folder = await tempFolder();
  await cp(TINY_MODELS, folder, { recursive: true });
  return folder;
}

test('a folder translates six pairs with four models and no network, and keeps file names and terms', async () => {
  const { translator, asked } = await open(TINY_MODELS);
  const pairs = pairsAmong(['en', 'ja', 'zh']);
  const answers = await Promise.all(pairs.map((pair) => translator.translate({ ...pair, text: PRICE[pair.from] })));
  expect(answers).toEqual(pairs.map(({ to }) => PRICE[to]));
  expect(pairs.map((pair) => translator.loadOf(pair))).toEqual(pairs.map(() => 'light'));

  const file = { from: 'ja', to: 'zh', text: '明日budget_final.xlsxを送ってください。' };
  expect(await translator.translate(file)).toBe('请明天发送budget_final.xlsx。');
  const terms = [{ text: 'the quote', translations: { ja: '見積書' } }];
  const term = { from: 'en', to: 'ja', text: 'Please send the quote tomorrow.', terms };
  expect(await translator.translate(term)).toBe('明日見積書を送ってください。');
  expect(asked).toEqual([]);
});

test('a model under another direction’s name fails its check, and only its pairs ask for LMT', async () => {
  const folder = await copyOfModels();
  await rm(join(folder, 'enja'), { recursive: true });
  await cp(join(folder, 'enzh'), join(folder, 'wrong'), { recursive: true });
  for (const name of ['model.*.intgemm.alphas.bin', 'srcvocab.*.spm', 'trgvocab.*.spm', 'lex.50.50.*.s2t.bin']) {
    await rename(join(folder, 'wrong', name.replace('*', 'enzh')), join(folder, 'wrong', name.replace('*', 'enja')));
  }
  const { translator, asked } = await open(folder);
  expect(translator.problem).toMatch(/^English to Japanese can't be translated.*self-check.*LMT.*403/);
  expect(asked.join()).toContain('LMT');
  expect(translator.lacks({ from: 'zh', to: 'ja' })).toBe(true);
  expect(await translator.translate({ from: 'ja', to: 'zh', text: PRICE.ja })).toBe(PRICE.zh);
});

test('with no model to be had, the message names each cause and the remedy', async () => {
  await expect(open('firefox-translations')).rejects.toThrow(
    /^English to Japanese.*Firefox-Translations.*403.*LMT.*403.*MVM_TRANSLATOR/,
  );
});

test('a language model in reserve takes what the folder lacks, beside the folder’s models', async () => {
  const folder = await copyOfModels();
  await rm(join(folder, 'zhen'), { recursive: true });
  const translator = new RoutedTranslator(
    new PairRouter({
      direction: async (pair) => openMarianEngine('tiny', pair, await marianIn(folder, pair)),
      reserve: () => openLocalEngine({ path: process.env.MVM_TRANSLATOR, threads: 2 }),
    }),
  );
  onTestFinished(() => translator.close());
  await Promise.all(pairsAmong(['en', 'zh']).map((pair) => translator.prepare(pair)));
  expect(await translator.translate({ from: 'zh', to: 'en', text: '我喜欢咖啡。' })).toMatch(/coffee/);
  expect(await translator.translate({ from: 'en', to: 'zh', text: PRICE.en })).toBe(PRICE.zh);
  expect([translator.loadOf({ from: 'zh', to: 'en' }), translator.loadOf({ from: 'en', to: 'zh' })]).toEqual([
    'heavy',
    'light',
  ]);
});
