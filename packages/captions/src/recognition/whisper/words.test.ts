import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startFrames } from './alignment.ts';
import { inSimplified, wordsOf } from './words.ts';

/** Each piece is a token, as text or as bytes, and starts 100 ms after the one before. */
function words(...pieces) {
  const text = (tokens) => Buffer.concat(tokens.map((token) => Buffer.from(pieces[token]))).toString();
  const startsMs = [...pieces, 'end'].map((_, i) => 100 * i);
  return wordsOf([...pieces.keys()], startsMs, { text });
}
const texts = (...pieces) => words(...pieces).map(({ text }) => text);

test('tokens join into words, whose time leaves out the pause that their punctuation stands for', () => {
  expect(words(' It', "'s", ' 3', '.', '5', '.', ' "', 'Go')).toEqual([
    { text: " It's", startMs: 0, endMs: 200 },
    { text: ' 3.5.', startMs: 200, endMs: 500 },
    { text: ' "Go', startMs: 600, endMs: 800 },
  ]);
});

test('Thai is cut into words, and a vowel sign stays with its letter', () => {
  expect(texts('ฉ', 'ัน', 'ช', 'อบ', 'แม', 'ว', ' มาก')).toEqual(['ฉัน', 'ชอบ', 'แมว', ' มาก']);
  expect(words(' ह', 'ै', '।')).toEqual([{ text: ' है।', startMs: 0, endMs: 200 }]);
});

test('without spaces, a character that spans tokens stays whole, and so does a Latin word', () => {
  const bytes = [...Buffer.from('権')];
  expect(texts('版', bytes.slice(0, 2), bytes.slice(2), ',', 'copy', 'right', '。', '好')).toEqual([
    '版',
    '権,',
    'copyright。',
    '好',
  ]);
});

test('Chinese comes out in one script, word for word', () => {
  expect(inSimplified(words('這', '個', '会議')).map(({ text }) => text)).toEqual(['这', '个', '会议']);
});

test('each token starts where attention moves on to it, though one frame draws stray attention', () => {
  const property = fc.property(
    fc.array(fc.integer({ min: 2, max: 20 }), { minLength: 1, maxLength: 12 }),
    (lengths) => {
      const owners = lengths.flatMap((length, token) => Array(length).fill(token));
      const attention = lengths.map((_, token) =>
        Float32Array.from(owners, (owner, frame) => (owner === token ? 0.2 : frame === 0 ? 0.1 : 0.001)),
      );
      expect(startFrames(attention, owners.length)).toEqual(lengths.map((_, token) => owners.indexOf(token)));
    },
  );
  fc.assert(property, { seed: 2 });
});
