import { expect, test } from 'vitest';
import { candidatesFor, chooseLanguage, isEnglishInstead } from './language-choice.ts';

const candidates = (probabilities, habits = {}, audioMs = 3000) =>
  candidatesFor(
    new Map(Object.entries(probabilities).map(([code, each]) => [code, Math.log(each)])),
    { languages: ['en', 'ja', 'zh'], habits },
    audioMs,
  );
const tried = (...given) => candidates(...given).map(({ spoken }) => spoken);

/** `words` gives each language's text and its log probability. */
function choose(probabilities, words, habits = {}, audioMs = 3000) {
  const entries = candidates(probabilities, habits, audioMs).map((each) => {
    const [text, logProbability] = words[each.spoken];
    return { ...each, text, score: each.prior + logProbability };
  });
  const { best, isInDoubt } = chooseLanguage(entries, audioMs);
  return isInDoubt ? '?' : (best.match ?? `? ${best.spoken}`);
}

test('a clear language is the only one written in, whatever the speaker used before', () => {
  expect(tried({ ja: 0.99, en: 0.002, zh: 0.008 }, { en: 1 })).toEqual(['ja']);
  expect(tried({ de: 0.98, en: 0.015, ja: 0.005 }, { en: 0.5 })).toEqual(['de']);
});

test('an accent that is taken for its language loses on the words', () => {
  const french = { fr: ['puis on va évaluer les produits', -7], en: ['then we will evaluate the product', -1.5] };
  expect(choose({ fr: 0.95, en: 0.035 }, french)).toBe('en');
  const chinese = { zh: ['衣服一颗逼瘦', -15], en: ['If it be so I had better go', -7] };
  expect(choose({ zh: 0.8, en: 0.06 }, chinese, { zh: 1 })).toBe('en');
});

test('speech that really is in another language keeps it', () => {
  const words = { sv: ['Jag känner igen honom', -3], en: ["Let's go again", -9] };
  expect(choose({ sv: 0.6, en: 0.2 }, words, { en: 1 })).toBe('? sv');
});

test('someone who has been speaking English gets it tried on less', () => {
  expect(tried({ fr: 0.98, en: 0.01 })).toEqual(['fr']);
  expect(tried({ fr: 0.98, en: 0.01 }, { en: 1 })).toEqual(['fr', 'en']);
});

test('habit settles a word that it agrees with, and never makes a confident opposite', () => {
  const no = (habits) => choose({ ja: 0.11, en: 0.045 }, { ja: ['いいえ', -1.4], en: ['Yeah.', -2] }, habits, 900);
  expect([no({ ja: 0.5 }), no({ en: 0.5 }), no({ en: 1 })]).toEqual(['ja', '?', '?']);
});

test('a number that is written alike in both languages is in no doubt', () => {
  expect(choose({ ja: 0.4, zh: 0.35 }, { ja: ['8', -0.4], zh: ['8', -0.4] }, {}, 800)).toBe('ja');
});

test('an English sentence under another language’s name is found out, and a borrowed word is not', () => {
  expect(isEnglishInstead('zh', 'We will be back in the new year.')).toBe(true);
  expect(['OK', 'Google Drive', '叫做the mind in the machine'].some((text) => isEnglishInstead('zh', text))).toBe(
    false,
  );
});

test('Urdu counts as Hindi in a meeting that has Hindi', () => {
  const heard = new Map([
    ['ur', Math.log(0.95)],
    ['hi', Math.log(0.04)],
    ['en', Math.log(0.01)],
  ]);
  const triedIn = (languages) => candidatesFor(heard, { languages }, 3000).map(({ spoken }) => spoken);
  expect([triedIn(['en', 'hi']), triedIn(['en', 'ja'])]).toEqual([['hi'], ['ur']]);
});
