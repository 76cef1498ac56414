import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, cpSync, readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { DatabaseSync } from '@photostructure/sqlite';
import { expect, onTestFinished, test } from 'vitest';
import { startLiveKit } from './media/livekit/start.ts';
import { MINUTE_MS } from './platform/clock.ts';
import { databaseFile } from './platform/database/sqlite.ts';
import { Client, fileForm, refused, typing } from './testing/client.ts';
import { temporaryFolder } from './testing/test-server.ts';

const DISK_BYTES = 16 * 1024 * 1024;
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

/** As another program would, to the last byte. */
function fill(disk) {
  const filler = join(disk, 'filler');
  expect(() => appendFileSync(filler, Buffer.alloc(DISK_BYTES))).toThrow('ENOSPC');
  return filler;
}

const readiness = async ({ url }) => (await fetch(`${url}/readyz`)).json();

test.runIf(canMount)(
  'on a full disk the reserve keeps the transcript, the host’s controls, signing out, ending and deleting',
  { timeout: 120_000 },
  async () => {
    const { mvm, disk, tell } = await serverOnSmallDisk();
    const [meeting, leaving] = [await mvm.meeting(), await mvm.signUp()];
    const [host, guest] = [await mvm.enterAsHost(meeting), await mvm.enter(meeting)];
    const upload = (bytes) => mvm.call('uploadFile', { ...host, body: fileForm({ content: Buffer.alloc(bytes) }) });
    await guest.send('participant.update', { micOn: true });
    expect((await upload(DISK_BYTES / 4)).status).toBe(200);
    const reserveBytes = () => statSync(join(disk, 'reserve')).size;
    expect([reserveBytes(), await readiness(mvm)]).toEqual([DISK_BYTES / 4, { status: 'ready' }]);

    fill(disk);
    expect(await readiness(mvm)).toEqual({ status: 'failing', failing: ['disk'] });
    expect(await upload(1)).toEqual(refused('storage_full'));
    expect(await host.send('chat.send', { id: 'a', text: 'Hello' })).toMatchObject({ code: 'storage_full' });
    await mvm.join(meeting);

    const participantId = guest.participant.id;
    const steps = [
      // A line is sent once it is stored. Filling the disk any sooner could take the room that was freed for it.
      () => Promise.all([once(host.socket, 'caption.final'), tell({ say: [host.participant, 'Still written down'] })]),
      async () => expect(await host.send('participant.mute', { participantId })).toEqual({ ok: true }),
      async () => expect(await host.send('participant.remove', { participantId })).toEqual({ ok: true }),
      () => mvm.ok('signOut', leaving),
      () => meeting.asHost('endMeeting'),
      async () =>
        expect((await meeting.asHost('captionHistory')).lines).toMatchObject([{ sourceText: 'Still written down' }]),
      () => meeting.asHost('deleteMeeting'),
    ];
    for (const step of steps) {
      // Whatever filled the disk takes what was freed, too.
      fill(disk);
      await step();
    }

    await tell({ advanceMs: MINUTE_MS });
    expect([reserveBytes(), await readiness(mvm)]).toEqual([DISK_BYTES / 4, { status: 'ready' }]);
  },
);

test.runIf(canMount)(
  'with the reserve spent too, writes are refused clearly, the call goes on, and what is stored stays whole',
  { timeout: 120_000 },
  async () => {
    const { mvm, disk, tell } = await serverOnSmallDisk();
    const meeting = await mvm.meeting();
    const [host, away] = [await mvm.enterAsHost(meeting), await mvm.join(meeting)];
    const chat = (id) => host.send('chat.send', { id, text: id });
    const save = (version) => host.send('note.save', { version, clientId: 'a', steps: [typing(`${version}`)] });
    const upload = () => mvm.call('uploadFile', { ...host, body: fileForm() });
    await Promise.all([chat('before'), save(0), upload()]);

    rmSync(join(disk, 'reserve'));
    const filler = fill(disk);
    expect(await host.send('hand.set', { raised: true })).toMatchObject({ ok: false, code: 'storage_full' });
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
