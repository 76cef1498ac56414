import fc from 'fast-check';
import { expect, test } from 'vitest';
import { weightOf } from './guards/length.ts';
import { clausesOf, LONGEST_SENTENCE, sentencesOf } from './sentences.ts';

test.each([
  [['Yes. ', 'Mr. Smith paid 3.50 dollars. ', 'Did you?']],
  [['はい。', '「行きますか？」と聞きました。']],
  [['Run `stop. Then go` on a.example/x?Q=1. ', 'It is ǂ.']],
  [['Es sind 3 Mio. Euro. ', 'Gut.']],
  [['Wir kommen am 3. Mai. ', 'Gut.']],
])('finds the sentences of %j', (sentences) => {
  expect(sentencesOf(sentences.join(''))).toEqual(sentences.map((sentence) => sentence.trim()));
});

test('any text is cut into pieces that fit, with nothing lost', () => {
  const unit = fc.constantFrom('word ', 'Dr. ', '. ', ', ', '会議', '。', '😀', 'x'.repeat(400), '界'.repeat(200));
  const property = fc.property(fc.string({ unit, maxLength: 60, size: 'max' }), (text) => {
    const sentences = sentencesOf(text);
    expect(sentences.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    expect(sentences.every((it) => weightOf(it) <= LONGEST_SENTENCE && it.isWellFormed())).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['en', 'Well, we looked at the plan but nobody liked it', ['Well, we looked at the plan', 'but nobody liked it']],
  ['ja', '雨が降っているので私は家にいます', ['雨が降っているので', '私は家にいます']],
  ['zh', '我们看了计划但是没有人喜欢', ['我们看了计划', '但是没有人喜欢']],
  ['ja', '私は読書を全くしていませんでした', undefined],
  ['en', 'The price is two hundred and fifty thousand yen', undefined],
  ['en', 'Now we call `send(first, second)` twice', undefined],
  ['en', 'We sold 12,345 of the new remote controls', undefined],
])('in %s, parts %s only between clauses', (language, text, clauses) => {
  expect(clausesOf(text, language)).toEqual(clauses);
});
