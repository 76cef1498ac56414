import { expect, test } from 'vitest';
import { UnfinishedLines } from './unfinished-lines.ts';

const short = { id: 'a', isFinal: true, sourceText: 'One' };
const longer = { ...short, sourceText: 'One two' };
const addition = { id: 'b', sourceText: 'two' };

test('an extended line waits for its own translations, and its addition’s partial for nothing', () => {
  const lines = new UnfinishedLines();
  lines.note({ ...addition, isFinal: false }, false);
  lines.note(longer, false, addition);
  lines.note(short, true);
  expect(lines.all).toEqual([longer]);
});

test('the pipeline’s finished version finishes neither a correction nor an addition that stands alone', () => {
  const lines = new UnfinishedLines();
  const waiting = [
    { ...short, sourceText: 'Won', corrected: true },
    { ...addition, isFinal: true },
  ];
  for (const line of waiting) lines.note(line, false);
  lines.note(longer, true, addition);
  expect(lines.all).toEqual(waiting);
});
