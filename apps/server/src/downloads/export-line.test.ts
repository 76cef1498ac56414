import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { exportLine } from './export-line.ts';

const STAYED = { meetingId: 'm', until: null };

function line() {
  const written = [];
  const ask = exportLine(async ({ until }, { kind }) => {
    const number = written.push(`${kind} ${until}`);
    await nextTurn();
    if (kind === 'note') throw new Error('forbidden');
    return number;
  });
  return { written, ask: (holder, kind, scope = STAYED) => ask(holder, scope, { kind }) };
}

test('a crowd shares one writing, but not with someone who left early or asks later', async () => {
  const { written, ask } = line();
  const crowd = Array.from({ length: 100 }, (_, holder) => ask(`${holder}`, 'html'));
  const early = ask('early', 'html', { ...STAYED, until: 'noon' });
  expect(new Set(await Promise.all(crowd))).toEqual(new Set([1]));
  expect([await early, await ask('0', 'html')]).toEqual([2, 3]);
  expect(written).toEqual(['html null', 'html noon', 'html null']);
});

test('one who asks for many files keeps others waiting for one, and a failure stops nobody', async () => {
  const { written, ask } = line();
  await Promise.allSettled([ask('ann', 'note'), ask('ann', 'vtt'), ask('ann', 'html'), ask('ben', 'txt')]);
  expect(written).toEqual(['note null', 'txt null', 'vtt null', 'html null']);
});
