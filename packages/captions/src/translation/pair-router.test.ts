import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { RULES } from '../languages/rules.ts';
import { IDLE_LIMIT_MS } from './on-demand.ts';
import { PairRouter, PATIENCE_MS } from './pair-router.ts';
import { RoutedTranslator } from './routed-translator.ts';
import { Mistranslation } from './self-check.ts';

vi.mock('../child/retry-pause.ts', () => ({ retryPause: () => new Promise((resolve) => setTimeout(resolve, 1000)) }));
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const said = (language) => RULES[language].known[0].text;

/** `broken` maps a model, such as `jaen` or `reserve`, to the error that opening it ends in. */
function routed(broken = {}, { isReserveAtHand = false, arrival = undefined } = {}) {
  const [opened, closed, asked] = [[], [], []];
  async function open(name, load, takes) {
    opened.push(name);
    if (name !== 'reserve') await arrival;
    if (broken[name]) throw broken[name];
    return {
      name,
      modelFor: (pair) => (takes(pair) ? { load, isPrompted: false } : undefined),
      async answer({ from, to }, signal) {
        asked.push(`${name}:${from}${to}`);
        await Promise.resolve();
        signal?.throwIfAborted();
        return said(to);
      },
      close: async () => void closed.push(name),
    };
  }
  const translator = new RoutedTranslator(
    new PairRouter({
      direction: (own) => open(own.from + own.to, 'light', ({ from, to }) => from === own.from && to === own.to),
      reserve: () => open('reserve', 'heavy', () => true),
      isReserveAtHand,
    }),
  );
  async function translate(from, to, signal?) {
    await translator.prepare({ from, to });
    return translator.translate({ from, to, text: said(from) }, signal);
  }
  return { translator, translate, opened, closed, asked };
}

test('only the directions that are asked for are loaded, and never the reserve', async () => {
  const { translator, translate, opened } = routed();
  expect(translator.loadOf({ from: 'de', to: 'ko' })).toBeUndefined();
  expect(await translate('de', 'ko')).toBe(said('ko'));
  expect(opened).toEqual(['deen', 'enko']);
  expect(translator.loadOf({ from: 'de', to: 'ko' })).toBe('light');
  expect(translator.problem).toBeUndefined();
});

test('Japanese into Chinese and into English at once share the first step', async () => {
  const { translate, asked } = routed();
  expect(await Promise.all([translate('ja', 'zh'), translate('ja', 'en')])).toEqual([said('zh'), said('en')]);
  expect(asked).toEqual(['jaen:jaen', 'enzh:enzh']);
});

test('a shared step that one caller gives up is still done for the other', async () => {
  const { translator, translate, asked } = routed();
  await translator.prepare({ from: 'ja', to: 'zh' });
  const first = new AbortController();
  asked.push = (entry) => (first.abort(), Array.prototype.push.call(asked, entry));
  const answers = await Promise.allSettled([translate('ja', 'en', first.signal), translate('ja', 'zh')]);
  expect(answers).toMatchObject([{ status: 'rejected' }, { value: said('zh') }]);
});

test('a direction that can’t be had goes to the reserve, until a later try succeeds', async () => {
  const broken = { jaen: new Error('HTTP 403.') };
  const { translator, translate, asked } = routed(broken);
  await translate('ja', 'zh');
  await translate('en', 'zh');
  expect(asked).toEqual(['reserve:jazh', 'enzh:enzh']);
  expect(translator.loadOf({ from: 'ja', to: 'zh' })).toBe('heavy');
  expect(translator.problem).toBe('A slower model translates Japanese to English for now. HTTP 403.');

  delete broken.jaen;
  await vi.advanceTimersByTimeAsync(1000);
  await translate('ja', 'en');
  expect(asked.at(-1)).toBe('jaen:jaen');
  expect(translator.problem).toBeUndefined();
});

test('without the reserve too, only the pairs that need that direction are lacking', async () => {
  const { translator, translate } = routed({ enko: new Error('No Korean.'), reserve: new Error('No reserve.') });
  await expect(translate('ja', 'ko')).rejects.toThrow('no model translates Japanese to Korean');
  expect(await translate('ko', 'ja')).toBe(said('ja'));
  expect(['en', 'ja', 'de'].map((from) => translator.lacks({ from, to: 'ko' }))).toEqual([true, true, true]);
  expect(translator.lacks({ from: 'en', to: 'de' })).toBe(false);
  expect(translator.problem).toBe("English to Korean can't be translated for now. No Korean. No reserve.");
});

test('a reserve that needs no download stands in while a direction is slow to come', async () => {
  let arrive;
  const arrival = new Promise((resolve) => (arrive = resolve));
  const { translator, translate, asked } = routed({}, { isReserveAtHand: true, arrival });
  await Promise.all([translate('en', 'ja'), vi.advanceTimersByTimeAsync(PATIENCE_MS)]);
  arrive();
  await vi.advanceTimersByTimeAsync(0);
  expect(translator.loadOf({ from: 'en', to: 'ja' })).toBe('light');
  expect(asked).toEqual(['reserve:enja']);
});

test('a model that failed its check is not tried again', async () => {
  const { translate, opened } = routed({ enja: new Error('Wrong.', { cause: new Mistranslation() }) });
  await translate('en', 'ja');
  await vi.advanceTimersByTimeAsync(10_000);
  expect(opened).toEqual(['enja', 'reserve']);
});

test('an idle model is unloaded, and comes back when it is wanted', async () => {
  const { translator, translate, opened, closed } = routed();
  await Promise.all([translate('en', 'ja'), translate('en', 'zh')]);
  await vi.advanceTimersByTimeAsync(IDLE_LIMIT_MS - 1);
  await translator.prepare({ from: 'en', to: 'zh' });
  await vi.advanceTimersByTimeAsync(1);
  expect(closed).toEqual(['enja']);
  expect(await translate('en', 'ja')).toBe(said('ja'));
  expect(opened).toEqual(['enja', 'enzh', 'enja']);
});

test('a model that arrives after the translator was closed is closed too', async () => {
  const { translator, closed } = routed();
  await Promise.all([translator.prepare({ from: 'en', to: 'ja' }), translator.close()]);
  expect(closed).toEqual(['enja']);
});
