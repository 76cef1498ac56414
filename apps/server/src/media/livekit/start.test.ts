import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { RoomServiceClient } from 'livekit-server-sdk';
import which from 'which';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { joinReply } from './ice-servers.ts';
import { liveKitConfig } from './config.ts';
import { obtainLiveKit } from './obtain.ts';
import { startLiveKit } from './start.ts';

let realProgram;
beforeAll(async () => void (realProgram = await obtainLiveKit()), 600_000);

/** A script that notes its process id and then becomes LiveKit. */
function tracedProgram(body = `exec '${realProgram}' "$@"`) {
  const folder = mkdtempSync(join(tmpdir(), 'mvm-livekit-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const program = join(folder, 'livekit-server');
  const become = (script) => writeFileSync(program, `#!/bin/sh\necho $$ > '${folder}/pid'\n${script}`, { mode: 0o755 });
  become(body);
  return { program, become, pid: () => Number(readFileSync(join(folder, 'pid'), 'utf8')) };
}

async function start(options = {}) {
  const traced = tracedProgram();
  const livekit = await startLiveKit({ program: traced.program, ...options });
  onTestFinished(() => livekit.stop());
  const { url, apiKey, apiSecret } = livekit.access;
  return { ...traced, livekit, rooms: new RoomServiceClient(url, apiKey, apiSecret) };
}

const answers = (url) => fetch(url).then(Boolean, () => false);

describe('startLiveKit', () => {
  test('sends clients to no third party for STUN', async () => {
    const { livekit, rooms } = await start();
    await rooms.createRoom({ name: 'room' });
    const { iceServers } = await joinReply(livekit.access, 'room');
    expect(iceServers.flatMap(({ urls }) => urls)).toEqual([`stun:${new URL(livekit.access.url).host}`]);
  });

  test('is told its address, and asks nobody for it', () => {
    const { rtc } = liveKitConfig({ url: 'http://127.0.0.1:7880' }, { ip: '203.0.113.7', port: 7882 });
    expect(rtc).toMatchObject({ use_external_ip: false, node_ip: '203.0.113.7', stun_servers: ['203.0.113.7:7880'] });
  });

  test('lets no token create a room', async () => {
    const { livekit } = await start();
    await expect(joinReply(livekit.access, 'ended')).rejects.toThrow('404');
  });

  test.runIf(which.sync('ss', { nothrow: true }))('listens on loopback alone', async () => {
    const { pid } = await start();
    const sockets = execFileSync('ss', ['-Hlntup'], { encoding: 'utf8' })
      .split('\n')
      .filter((line) => line.includes(`pid=${pid()},`))
      .map((line) => line.split(/\s+/))
      .map((columns) => `${columns[0]} ${columns[4].replace(/:\d+$/, '')}`);
    expect(sockets.sort()).toEqual(['tcp 127.0.0.1', 'udp 127.0.0.1']);
  });

  test('has keys of its own, which the process list does not show', async () => {
    const [one, other] = await Promise.all([start(), start()]);
    expect(one.livekit.access.apiSecret).not.toBe(other.livekit.access.apiSecret);
    expect(execFileSync('ps', ['-ww', '-o', 'args=', '-p', `${one.pid()}`], { encoding: 'utf8' }).trim()).toBe(
      realProgram,
    );
  });

  test("ignores other programs' variables", async () => {
    vi.stubEnv('LIVEKIT_KEYS', 'other: keys-that-another-installation-left-behind');
    onTestFinished(() => void vi.unstubAllEnvs());
    const { rooms } = await start();
    expect(await rooms.listRooms()).toEqual([]);
  });

  test.each([
    ['dies', 'SIGKILL'],
    ['hangs', 'SIGSTOP'],
  ])('comes back with the same address and keys when it %s', async (_, signal) => {
    const onProblem = vi.fn();
    const { livekit, rooms, pid } = await start({ onProblem });
    const first = pid();
    process.kill(first, signal);
    await once(livekit, 'restarted');
    expect(pid()).not.toBe(first);
    expect(await rooms.listRooms()).toEqual([]);
    expect(onProblem).toHaveBeenCalledOnce();
  });

  test('keeps trying when a restart fails', async () => {
    const onProblem = vi.fn();
    const { livekit, rooms, pid, become } = await start({ onProblem });
    become('echo not yet; exit 1');
    process.kill(pid(), 'SIGKILL');
    await vi.waitFor(() => expect(onProblem).toHaveBeenCalledWith(expect.stringContaining('not yet')), 20_000);
    become(`exec '${realProgram}'`);
    await once(livekit, 'restarted');
    expect(await rooms.listRooms()).toEqual([]);
  });

  test('stays down once stopped', async () => {
    const onProblem = vi.fn();
    const { livekit } = await start({ onProblem });
    await livekit.stop();
    expect(await answers(livekit.access.url)).toBe(false);
    expect(onProblem).not.toHaveBeenCalled();
  });

  test('ends with its parent, even one that is killed outright', async () => {
    const script = `const { startLiveKit } = await import('${new URL('start.ts', import.meta.url)}');
      console.log((await startLiveKit()).access.url);`;
    const parent = spawn(process.execPath, ['--import', 'tsx', '--input-type=module', '-e', script]);
    onTestFinished(() => void parent.kill('SIGKILL'));
    const url = String(await once(parent.stdout, 'data')).trim();
    expect(await answers(url)).toBe(true);
    parent.kill('SIGKILL');
    await expect.poll(() => answers(url), { timeout: 20_000 }).toBe(false);
  });

  test('says in one line why it could not start', async () => {
    const { program } = tracedProgram('echo first; echo address already in use; exit 0');
    await expect(startLiveKit({ program })).rejects.toThrow(/^LiveKit didn't start \(address already in use\)\. .*$/);
  });
});
