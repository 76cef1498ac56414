import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { DatabaseSync } from '@photostructure/sqlite';
import { expect, onTestFinished, test } from 'vitest';
import { startLiveKit } from './media/livekit/start.ts';
import { MINUTE_MS } from './platform/clock.ts';
import { databaseFile } from './platform/database/sqlite.ts';
import { Client, fileForm, refused, typing } from './testing/client.ts';
import { temporaryFolder } from './testing/test-server.ts';

const DISK_BYTES = 8 * 1024 * 1024;
const LONE_SERVER = fileURLToPath(new URL('testing/lone-server.ts', import.meta.url));
/** A disk that only one process has. It takes Linux with user namespaces. */
const OWN_MOUNTS = ['--user', '--map-root-user', '--mount'];
const canMount = spawnSync('unshare', [...OWN_MOUNTS, 'mount', '-t', 'tmpfs', 'tmpfs', '/tmp']).status === 0;

async function serverOnSmallDisk() {
  const livekit = await startLiveKit();
  onTestFinished(() => livekit.stop());
  const [dataDir, webDir] = [temporaryFolder(), temporaryFolder()];
  const options = { access: livekit.access, dataDir, webDir, logLevel: 'silent', capacity: { spareDiskBytes: 0 } };
  const script = `mount -t tmpfs -o size=${DISK_BYTES} tmpfs "$0" && exec "$@"`;
  const child = spawn(
    'unshare',
    [...OWN_MOUNTS, 'sh', '-c', script, dataDir, process.execPath, '--import', 'tsx', LONE_SERVER],
    {
      env: { ...process.env, SERVER_OPTIONS: JSON.stringify(options) },
      stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    },
  );
  onTestFinished(() => void child.kill('SIGKILL'));
  const [port] = await once(child, 'message');
  const tell = (order) => child.send(order) && once(child, 'message');
  return { mvm: new Client(`http://127.0.0.1:${port}`), disk: `/proc/${child.pid}/root${dataDir}`, tell };
}

test.runIf(canMount)(
  'on a full disk writes are refused clearly, the call goes on, and what is stored stays whole',
  { timeout: 120_000 },
  async () => {
    const { mvm, disk, tell } = await serverOnSmallDisk();
    const meeting = await mvm.meeting();
    const [host, away] = [await mvm.enterAsHost(meeting), await mvm.join(meeting)];
    const chat = (id) => host.send('chat.send', { id, text: id });
    const save = (version) => host.send('note.save', { version, clientId: 'a', steps: [typing(`${version}`)] });
    const upload = () => mvm.call('uploadFile', { ...host, body: fileForm() });
    await Promise.all([chat('before'), save(0), upload()]);

    const filler = join(disk, 'filler');
    expect(() => writeFileSync(filler, Buffer.alloc(DISK_BYTES))).toThrow('ENOSPC');
    expect(await chat('during')).toMatchObject({ ok: false, code: 'storage_full' });
    expect(await save(1)).toMatchObject({ ok: false, code: 'storage_full' });
    expect(await upload()).toEqual(refused('storage_full'));
    expect(await mvm.tryJoin(meeting)).toEqual(refused('storage_full'));

    // Long enough for the seat's token to be due for renewal.
    await tell({ advanceMs: 10 * MINUTE_MS });
    const back = await mvm.connect(away);
    await mvm.ok('mediaToken', away);
    await tell({ say: [host.participant, 'Still captioned'] });
    expect(await back.heard('caption.final')).toMatchObject([{ sourceText: 'Still captioned' }]);

    rmSync(filler);
    expect([await chat('during'), await save(1), (await upload()).status]).toEqual([{ ok: true }, { ok: true }, 200]);
    expect((await mvm.ok('chatHistory', away)).messages.map(({ text }) => text)).toEqual(['before', 'during']);
    expect((await mvm.ok('getNote', away)).contentJson).toContain('"10"');
    expect(readdirSync(join(disk, 'files'))).toHaveLength(2);

    const copy = temporaryFolder();
    cpSync(disk, copy, { recursive: true });
    const database = new DatabaseSync(databaseFile(copy));
    onTestFinished(() => void database.close());
    expect(database.prepare('pragma integrity_check').get().integrity_check).toBe('ok');
  },
);
