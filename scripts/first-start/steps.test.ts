import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { runSteps } from './steps.ts';

const step = (title, code, more = {}) => ({ title, args: ['-e', code], ...more });

function screen(isTTY = false) {
  const written = [];
  return { isTTY, columns: 80, written, write: (text) => written.push(stripVTControlCharacters(text)) };
}

test('steps run side by side, and a log gets each one’s progress under its number', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'mvm-steps-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const sign = JSON.stringify(join(folder, 'sign'));
  const log = screen();
  await runSteps(
    [
      step('App', `setInterval(() => fs.existsSync(${sign}) && process.exit(), 10)`),
      step('Models', `console.error('5 of 10 MB'); fs.writeFileSync(${sign}, '')`),
    ],
    log,
  );
  expect(log.written.map((line) => line.replace(/ after.*|\n/s, '')).sort()).toEqual([
    '[1/2] App: done',
    '[1/2] App: started',
    '[2/2] Models: 5 of 10 MB',
    '[2/2] Models: done',
    '[2/2] Models: started',
  ]);
});

test('a failed step shows in a terminal all that it printed, and one that may fail stops nothing', async () => {
  const failing = `console.log('cause'); console.log('remedy'); process.exitCode = 1`;
  await expect(runSteps([step('App', failing)], screen(true))).rejects.toThrow(/^cause\nremedy\nStep 1 failed/);

  const terminal = screen(true);
  await runSteps([step('Models', failing, { mayFail: true })], terminal);
  expect(terminal.written.at(-1)).toBe('[1/1] Models: left for the server to try again\n');
});
