import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';

const DETECTOR = new URL('voice/detector.ts', import.meta.url).href;

test('loading a model starts no telemetry, which would leave a device id and a queue of reports', async () => {
  const home = mkdtempSync(join(tmpdir(), 'mvm-home-'));
  onTestFinished(() => rmSync(home, { recursive: true }));
  const script = `import('${DETECTOR}').then((detector) => detector.loadVoiceDetectors())`;
  // Nothing is inherited, so that no variable of this machine can be what silences it.
  await promisify(execFile)(process.execPath, ['--import', 'tsx', '--eval', script], { env: { HOME: home } });
  expect(readdirSync(home, { recursive: true })).toEqual([]);
});
