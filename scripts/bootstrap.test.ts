import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';

const STAND_IN_NPM = `#!/bin/sh
echo "$* $ONNXRUNTIME_NODE_INSTALL" >> npm-calls
echo installing
while [ -e hold ]; do echo held >&2; sleep 0.1; done
case "$*" in *--workspace*) part=server-part.json ;; *) part=package-lock.json ;; esac
mkdir -p node_modules/tsx && touch node_modules/tsx/index.js && cp $part node_modules/.package-lock.json`;

let clone;

function write(path, content) {
  mkdirSync(dirname(join(clone, path)), { recursive: true });
  writeFileSync(join(clone, path), content, { mode: 0o755 });
}

const lock = (packages) => write('package-lock.json', JSON.stringify({ packages }));
const npmCalls = () => readFileSync(join(clone, 'npm-calls'), 'utf8').trim().split('\n');

const inClone = () => ({
  cwd: clone,
  env: { ...process.env, PATH: `${join(clone, 'bin')}${delimiter}${process.env.PATH}` },
});

function bootstrap(entry = 'entry.js', ...nodeArgs) {
  const args = [...nodeArgs, 'scripts/bootstrap.js', entry, '--flag', 'two words'];
  return spawnSync(process.execPath, args, { ...inClone(), encoding: 'utf8' });
}

/** Starts it, and returns once it has printed `words`. */
async function startUntil(words) {
  const child = spawn(process.execPath, ['scripts/bootstrap.js', 'entry.js'], inClone());
  onTestFinished(() => void child.kill('SIGKILL'));
  await new Promise((resolve) => child.stderr.on('data', (text) => String(text).includes(words) && resolve()));
  return child;
}

beforeEach(() => {
  clone = mkdtempSync(join(tmpdir(), 'mvm-clone-'));
  write('package.json', '{ "type": "module" }');
  write('entry.js', 'console.log(JSON.stringify(process.argv.slice(2)))');
  write('bin/npm', STAND_IN_NPM);
  write('scripts/launch.js', '');
  lock({ 'node_modules/tsx': { version: '1.0.0' } });
  copyFileSync(join(clone, 'package-lock.json'), join(clone, 'server-part.json'));
  copyFileSync(new URL('bootstrap.js', import.meta.url), join(clone, 'scripts/bootstrap.js'));
});
afterEach(() => rmSync(clone, { recursive: true }));

test("installs once, and leaves standard output to the entry's results", () => {
  expect(bootstrap()).toMatchObject({ stdout: '["--flag","two words"]\n', status: 0 });
  expect(bootstrap()).toMatchObject({ stderr: '', status: 0 });
  expect(npmCalls()).toEqual([expect.stringMatching(/^ci --include=dev .* skip$/)]);
});

test("installs again when the lockfile changes, but not for another system's binaries", () => {
  bootstrap();
  lock({ 'node_modules/tsx': { version: '1.0.0' }, 'node_modules/other': { version: '1.0.0', optional: true } });
  bootstrap();
  expect(npmCalls()).toHaveLength(1);
  lock({ 'node_modules/tsx': { version: '2.0.0' } });
  bootstrap();
  expect(npmCalls()[1]).toMatch(/^install --no-save/);
});

test('the server starts on its own part, and the rest is added without what an interrupted install left', () => {
  lock({ 'node_modules/tsx': { version: '1.0.0' }, 'node_modules/expo': { version: '1.0.0' } });
  bootstrap('scripts/launch.js');
  write('node_modules/expo/package.json', '{}');
  expect(bootstrap('scripts/launch.js').status).toBe(0);
  expect(npmCalls()).toEqual([expect.stringMatching(/^ci --workspace=apps\/server /)]);

  bootstrap();
  expect(npmCalls()[1]).toMatch(/^install --no-save --include/);
  expect(['tsx', 'expo'].map((name) => existsSync(join(clone, 'node_modules', name)))).toEqual([true, false]);
});

test('the server follows the lockfile to another version and back, and keeps nothing of the other', () => {
  bootstrap('scripts/launch.js');
  for (const version of ['2.0.0', '1.0.0']) {
    lock({ 'node_modules/tsx': { version } });
    write('node_modules/tsx/other.js', '');
    bootstrap('scripts/launch.js');
    expect(existsSync(join(clone, 'node_modules/tsx/other.js'))).toBe(false);
  }
  expect(npmCalls().map((call) => call.split(' ')[0])).toEqual(['ci', 'install', 'install']);
});

test.each([
  ['is under way', () => {}],
  ['outlives the start that began it', (first) => first.kill('SIGKILL') && once(first, 'exit')],
])('a second start waits for an install that %s', async (_, interrupt) => {
  write('hold', '');
  await interrupt(await startUntil('held'));
  const second = await startUntil('Waiting for another install');
  rmSync(join(clone, 'hold'));
  expect(await once(second, 'exit')).toEqual([0, null]);
  expect(npmCalls()).toHaveLength(1);
});

test('stops when the install fails, and the next start goes on', () => {
  write('bin/npm', '#!/bin/sh\nexit 1');
  expect(bootstrap()).toMatchObject({ stdout: '', stderr: expect.stringContaining("weren't installed"), status: 1 });
  write('bin/npm', STAND_IN_NPM);
  expect(bootstrap().status).toBe(0);
});

test('refuses too old a Node before installing', () => {
  write('old.cjs', "Object.defineProperty(process.versions, 'node', { value: '20.9.0' })");
  const { stderr, status } = bootstrap('entry.js', '--require', './old.cjs');
  expect({ stderr, status }).toEqual({ stderr: expect.stringMatching(/^This needs Node.js 20.19.*\n$/), status: 1 });
  expect(existsSync(join(clone, 'npm-calls'))).toBe(false);
});
