import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fluent } from './disfluencies.ts';

// All sentences here are model-written.
test.each([
  ['en', 'Um, I I I think we have, uh, a plan, um.', 'I think we have, a plan.'],
  ['en', "It works in many in many ways, you know, and it's it's cheap.", "It works in many ways, and it's cheap."],
  ['en', 'How how did it go?', 'How did it go?'],
  ['zh', '啊，这个这个问题呢，呃，我我我同意。', '这个问题呢，我同意。'],
  ['zh', '我看了计划 大家都同意,很好', '我看了计划，大家都同意，很好'],
  ['ja', 'えーと、これは、あの、あー、新しい案です。', 'これは、新しい案です。'],
])('%s: %s loses its fillers and stutters', (language, said, meant) => {
  expect(fluent(said, language)).toBe(meant);
});

test.each([
  ['en', 'Um...'],
  ['en', 'Uh-huh, the umbrella is in the ER.'],
  ['en', 'Call five five five, 20 20, and spell it s s.'],
  ['en', 'She had had enough of Bora Bora, do you know, and the theme.'],
  ['zh', '嗯。'],
  ['zh', '好啊，我们研究研究，一个一个来。'],
  ['ja', 'あの人はまあまあです。'],
  ['de', 'Er kommt um drei, um die die Zeit.'],
])('%s: %s stays as it is', (language, said) => {
  expect(fluent(said, language)).toBe(said);
});

test('no word but a filler goes missing, and no number', () => {
  const word = fc.constantFrom('um', 'uh,', 'we', 'go', 'not', 'I', 'two', '15', 'there,');
  const property = fc.property(fc.array(word, { maxLength: 20 }), (words) => {
    const kept = fluent(words.join(' '), 'en').split(' ');
    expect(kept).toEqual(expect.arrayContaining(words.filter((it) => !it.startsWith('u'))));
    const numbers = (all) => all.filter((it) => /two|15/.test(it));
    expect(numbers(kept)).toEqual(numbers(words));
  });
  fc.assert(property, { seed: 1 });
});
