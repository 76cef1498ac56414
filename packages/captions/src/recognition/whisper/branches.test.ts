import fc from 'fast-check';
import { expect, test } from 'vitest';
import { layOut } from './branches.ts';

test('however texts grow and are taken back, each token sees exactly its own text so far', () => {
  const change = fc.record({ back: fc.nat(4), count: fc.integer({ min: 1, max: 5 }) });
  const passes = fc.array(fc.tuple(change, change, change), { minLength: 1, maxLength: 6 });
  const property = fc.property(passes, (changes) => {
    const texts = [0, 1, 2].map(() => ({ branch: [], tokens: [] }));
    let [cache, next] = [[], 0];
    for (const pass of changes) {
      const feeds = pass.map(({ back, count }, i) => {
        const text = texts[i];
        text.branch.length = text.tokens.length = Math.max(0, text.tokens.length - back);
        const tokens = Array.from({ length: count }, () => next++);
        text.tokens.push(...tokens);
        return { branch: text.branch, tokens, wanted: 1 };
      });
      const { kept, tokens, positions, wanted, mask } = layOut(feeds);
      cache = [...cache.slice(0, kept), ...tokens];
      tokens.forEach((token, row) => {
        const own = texts.find((text) => text.tokens.includes(token)).tokens;
        expect(cache.filter((_, i) => mask[row * cache.length + i] === 0)).toEqual(own.slice(0, positions[row] + 1));
      });
      expect(wanted.map((row) => tokens[row])).toEqual(texts.map((text) => text.tokens.at(-1)));
    }
  });
  fc.assert(property, { seed: 3 });
});
