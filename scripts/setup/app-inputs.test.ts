import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { hashAppInputs } from './app-inputs.ts';

let root;
const hash = () => hashAppInputs(root, ['apps/mobile']);

function write(path, content = 'new') {
  const file = join(root, 'apps/mobile', path);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, content);
}

beforeEach(() => {
  root = mkdtempSync(join(tmpdir(), 'mvm-inputs-'));
  write('src/app.tsx', 'old');
});
afterEach(() => {
  vi.unstubAllEnvs();
  rmSync(root, { recursive: true });
});

test.each([
  ['src/app.tsx', true],
  ['src/ios/added.ts', true],
  ['src/app.test.tsx', false],
  ['dist/web/index.html', false],
  ['.expo/state.json', false],
])('writing %s calls for a new build: %s', (path, isInput) => {
  const before = hash();
  write(path);
  expect(hash() !== before).toBe(isInput);
});

test('a variable that is built into the app calls for a new build', () => {
  const before = hash();
  vi.stubEnv('MVM_APP_SERVER', 'https://meet.example.org');
  expect(hash()).not.toBe(before);
});
