import { mkdtempSync, rmSync } from 'node:fs';
import { networkInterfaces, tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { readSettings } from '../platform/settings.ts';
import { certifyLocally } from '../platform/tls-authority.ts';
import { announcement } from './announcement.ts';
import { planReach } from './reach.ts';

vi.mock('node:os', async (original) => ({ ...(await original()), networkInterfaces: vi.fn() }));

let dataDir;
beforeEach(() => void (dataDir = mkdtempSync(join(tmpdir(), 'mvm-reach-'))));
afterEach(() => rmSync(dataDir, { recursive: true }));

const plan = (flags) => planReach(readSettings({ dataDir, ...flags }, {}));
const haveAddresses = (...addresses) =>
  networkInterfaces.mockReturnValue({ any: addresses.map((address) => ({ address, family: 'IPv4' })) });

test('by default the server stays on loopback, and says how to open it', async () => {
  const reach = await plan({});
  expect(reach).toEqual({ kind: 'computer', host: '127.0.0.1', port: 8080 });
  expect(announcement(reach, 8080)).toMatch(/^Ready: http:\/\/localhost:8080\n.*this computer only.*\n.*--lan/);
});

test('--lan listens on the home network alone, and prints the fingerprint to check', async () => {
  haveAddresses('203.0.113.5', '172.17.0.1', '192.168.1.20');
  const reach = await plan({ lan: true });
  expect(reach).toMatchObject({ host: '192.168.1.20', media: { ip: '192.168.1.20', port: 7882 } });
  expect(announcement(reach, 8080)).toMatch(/^Ready: https:\/\/192.168.1.20:8080\n.*fingerprint: (\w\w:){31}\w\w$/s);
});

test('--lan never opens a public address', async () => {
  haveAddresses('203.0.113.5');
  await expect(plan({ lan: true })).rejects.toThrow('on no local network');
  haveAddresses('203.0.113.5', '10.0.0.7');
  await expect(plan({ lan: true, ip: '203.0.113.5' })).rejects.toThrow('Choose from: 10.0.0.7.');
});

test('a public address without a certificate keeps plain HTTP on loopback', async () => {
  const reach = await plan({ publicUrl: 'https://meet.example.org', ip: '203.0.113.5' });
  expect(reach).toMatchObject({ kind: 'proxy', host: '127.0.0.1', media: { ip: '203.0.113.5' } });
});

test.each([
  [undefined, '127.0.0.1'],
  ['10.0.0.5', '0.0.0.0'],
])('with the trusted proxies %s, HTTP and TURN listen on %s', async (trustedProxies, host) => {
  const names = { publicUrl: 'https://meet.example.org', turnDomain: 'turn.example.org' };
  const reach = await plan({ ...names, ip: '203.0.113.5', trustedProxies });
  expect(reach).toMatchObject({ host, media: { turn: { host, port: 5349 } } });
  expect(announcement(reach, 8080)).toContain(`turn.example.org:443, and pass TURN to ${host}:5349`);
});

test('with an outside LiveKit, no media port is claimed and no address is looked for', async () => {
  const livekit = { livekitUrl: 'http://127.0.0.1:7880', livekitKey: 'key', livekitSecret: 'secret' };
  const reach = await plan({ publicUrl: 'https://127.0.1.1', ...livekit });
  expect(reach.media).toBeUndefined();
  expect(announcement(reach, 8080)).not.toContain('Sound and video');
});

test('a public address with a certificate listens everywhere', async () => {
  await certifyLocally(dataDir, '10.0.0.7');
  const pair = join(dataDir, 'tls', 'server.pem');
  const reach = await plan({ publicUrl: 'https://10.0.0.7', tlsCert: pair, tlsKey: pair });
  expect(reach).toMatchObject({ host: '0.0.0.0', tls: { key: expect.any(String) }, media: { ip: '10.0.0.7' } });
});

test("a public address that others can't send media to is refused", async () => {
  await expect(plan({ publicUrl: 'https://127.0.1.1' })).rejects.toThrow('set MVM_IP');
});
