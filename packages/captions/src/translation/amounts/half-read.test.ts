import { expect, test } from 'vitest';
import { GuardedTranslator } from '../guarded-translator.ts';
import { faultOf } from '../guards/fault.ts';
import { masked } from '../masks.ts';
import { mended } from './mend.ts';

test.each([
  ['it', 'un milione e due', '1.2 million'],
  ['it', '3 milioni e 2', '3.2 million'],
  ['it', 'duemila e cinque', '2,500'],
  ['pt', 'um milhão e duzentos', '1.2 million'],
  ['id', 'dua juta lima ratus', '2.5 million'],
  ['id', 'Rp5M', '5 billion rupiah'],
  ['id', 'Rp 3 T', '3 trillion rupiah'],
  ['th', '2 ล้านห้า', '2.5 million'],
  ['vi', '2 triệu hai', '2.2 million'],
  ['vi', '3 chục triệu', '30 million'],
  ['ar', 'مليونين و500 ألف دولار', '2.5 million dollars'],
  ['ar', '3 مليون وربع', '3.25 million'],
  ['ru', '2 тысячи пятьсот долларов', '2,500 dollars'],
  ['ru', 'полтора миллиона долларов', '1.5 million dollars'],
  ['ru', '500к рублей', '500,000 rubles'],
  ['pl', '2 tysiące pięćset', '2,500'],
  ['hi', 'डेढ़ लाख डॉलर', '150,000 dollars'],
  ['tr', '5 milyonmuş', '5 million'],
  ['sv', '5 mkr', '5 million kronor'],
  ['nl', '2 ton', '200,000 euros'],
])('in %s, %s may be %s, and is neither hidden, mended nor refused', (language, own, english) => {
  const into = { text: own, from: language, to: 'en' };
  const out = { text: english, from: 'en', to: language };
  expect(masked(into, { amounts: true }).job.text).toBe(own);
  expect([mended(into, english), mended(out, own)]).toEqual([english, own]);
  expect([faultOf(into, english), faultOf(out, own)]).toEqual([undefined, undefined]);
});

test.each([
  ['2 million dollars', 'две тысячи долларов'],
  ['2,000 dollars', 'два миллиона долларов'],
  ['273 dollars', 'тысяча долларов'],
  ['2,000 dollars', 'тысячи, 700 долларов'],
])('%s is still not %s', (text, answer) => {
  expect(faultOf({ text, from: 'en', to: 'ru' }, answer)).toBe('numbers');
});

test('Vietnamese whose accents were typed apart is read whole', async () => {
  const translator = new GuardedTranslator({
    modelFor: () => ({ load: 'light', isPrompted: false }),
    answer: async ({ text }) => `It costs ${text.match(/\d+/)[0]} dollars.`,
  });
  const text = 'Giá là 3 tỷ 200 triệu đô la.'.normalize('NFD');
  expect(await translator.translate({ text, from: 'vi', to: 'en' })).toBe('It costs 3.2 billion dollars.');
});
