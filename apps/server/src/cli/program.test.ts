import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterEach, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import manifest from '../../package.json' with { type: 'json' };
import { runMvm, startMvm } from '../testing/command.ts';
import { checkNode } from './node-version.ts';

let folder;

beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'mvm-cli-'))));
afterEach(() => rmSync(folder, { recursive: true }));

const start = (args, settings?) => startMvm(folder, args, settings);
const mvm = (args, settings?) => runMvm(folder, args, settings);

async function busyPort() {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return String(server.address().port);
}

const oneLine = (pattern) => expect.stringMatching(new RegExp(`^.*${pattern}.*\n$`));

describe('mvm', () => {
  test('prints its version and its help', async () => {
    expect(await mvm(['--version'])).toEqual({ stdout: `${manifest.version}\n`, stderr: '', code: 0 });
    expect(await mvm(['--help'])).toMatchObject({ stdout: expect.stringMatching(/serve.*caption.*doctor/s), code: 0 });
  });

  test.each([
    [['dance'], {}, 'unknown command'],
    [['serve', '--colour'], {}, 'unknown option'],
    [['serve', '--port', 'eighty'], {}, '--port must be a whole number'],
    [['serve'], { MVM_DATABASE_URL: 'mysql://db/mvm' }, 'MVM_DATABASE_URL must look like'],
    [['reset-password'], {}, 'missing required argument'],
    [['errors', '--data-dir', ''], {}, '--data-dir needs a value'],
    [['caption', 'talk.wav'], {}, '--languages'],
    [['caption', 'talk.wav', '--languages', 'en,tlh'], {}, 'not a caption language'],
    [['caption', 'talk.wav', '--languages', 'en', '--json', '--format', 'vtt'], {}, 'cannot be used with'],
  ])('refuses %j %j as a usage error', async (args, settings, cause) => {
    expect(await mvm(args, settings)).toEqual({ stdout: '', stderr: oneLine(cause), code: 2 });
    expect(readdirSync(folder)).toEqual([]);
  });
});

describe('mvm serve', () => {
  test('refuses a port in use before fetching anything', async () => {
    const port = await busyPort();
    const cache = join(folder, 'cache');
    expect(await mvm(['serve', '--port', port], { XDG_CACHE_HOME: cache })).toEqual({
      stdout: '',
      stderr: oneLine(`Port ${port} is in use.*MVM_PORT`),
      code: 1,
    });
    expect(existsSync(cache)).toBe(false);
  });

  test("refuses a data folder that can't be written", async () => {
    writeFileSync(join(folder, 'file'), '');
    expect(await mvm(['serve', '--data-dir', 'file/data'])).toEqual({
      stdout: '',
      stderr: oneLine("Can't write to the data folder.*MVM_DATA_DIR"),
      code: 1,
    });
  });

  test.each(['SIGINT', 'SIGTERM'])('serves without its model, says so, and stops cleanly on %s', async (signal) => {
    const child = start(['serve']);
    const stderr = text(child.stderr);
    const printed = String(await Promise.race([once(child.stdout, 'data'), stderr]));
    expect(printed).toMatch(/^Ready: http:\/\/localhost:\d+\n/);
    const [, url] = printed.split(/\s/);
    expect(await (await fetch(url)).text()).toContain('<html');
    expect(readdirSync(join(folder, 'kept'))).not.toEqual([]);

    child.kill(signal);
    expect(await once(child, 'exit')).toEqual([0, null]);
    // Its children share this stream, so it ends only once they have too.
    expect(await stderr).toEqual(oneLine('no-model.*MVM_RECOGNIZER'));
  });
});

describe('mvm doctor', () => {
  test('reports every check, with a remedy for each failure', async () => {
    const { stdout, code } = await mvm(['doctor', '--port', await busyPort()]);
    expect(stdout).toMatch(/^ok +Data folder/m);
    expect(stdout).toMatch(/^ok +Database +SQLite 3/m);
    expect(stdout).toMatch(/^ok +Files/m);
    expect(stdout).toMatch(/^FAIL +Ports .*MVM_PORT/m);
    expect(stdout).toMatch(/^ok +LiveKit/m);
    expect(stdout).toMatch(/^FAIL +Recogniser .*MVM_RECOGNIZER/m);
    expect(code).toBe(1);
  });

  test('knows a running server from another program', async () => {
    const [, port] = /localhost:(\d+)/.exec(await once(start(['serve']).stdout, 'data'));
    expect((await mvm(['doctor', '--port', port])).stdout).toMatch(/^ok +Ports +a server is running/m);
  }, 60_000);

  test('goes on past a damaged database and a missing certificate', async () => {
    writeFileSync(join(folder, 'mvm.sqlite'), 'This is not a database.');
    const site = { MVM_PUBLIC_URL: 'https://localhost', MVM_TLS_CERT: 'gone.pem', MVM_TLS_KEY: 'gone.pem' };
    const { stdout } = await mvm(['doctor', '--data-dir', '.'], site);
    expect(stdout).toMatch(/^FAIL +Database .*Restore it/m);
    expect(stdout).toMatch(/^FAIL +Public address .*MVM_TLS_CERT/m);
    expect(stdout).toMatch(/^ok +LiveKit/m);
  });

  test("compares Node's version by number", () => {
    expect(checkNode('20.19.0')).toBe('20.19.0');
    expect(checkNode('100.0.0')).toBe('100.0.0');
    expect(() => checkNode('20.9.0')).toThrow('too old');
  });
});
