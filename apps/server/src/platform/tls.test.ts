import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkServerIdentity, connect, createServer } from 'node:tls';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { certifyLocally } from './tls-authority.ts';
import { readOperatorCertificate } from './tls.ts';

const IP = '192.168.1.20';
const DAY_MS = 86_400_000;
let dataDir;

beforeEach(() => void (dataDir = mkdtempSync(join(tmpdir(), 'mvm-tls-'))));
afterEach(() => {
  vi.useRealTimers();
  rmSync(dataDir, { recursive: true });
});

const file = (name) => join(dataDir, 'tls', name);

/** A handshake on loopback by a client that trusts the authority and believes that it is talking to `ip`. */
async function shakeHands({ key, cert, authority }, ip) {
  const server = createServer({ key, cert }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const client = connect(server.address().port, '127.0.0.1', {
    ca: authority,
    checkServerIdentity: (_, certificate) => checkServerIdentity(ip, certificate),
  });
  try {
    await once(client, 'secureConnect');
    return client.authorized;
  } finally {
    client.destroy();
    server.close();
  }
}

describe('the local authority', () => {
  test('certifies the address that it is given, and no other', async () => {
    const tls = await certifyLocally(dataDir, IP);
    expect(await shakeHands(tls, IP)).toBe(true);
    await expect(shakeHands(tls, '192.168.1.21')).rejects.toThrow('altnames');
  });

  test("can't vouch for an address on the internet", async () => {
    const tls = await certifyLocally(dataDir, '203.0.113.5');
    await expect(shakeHands(tls, '203.0.113.5')).rejects.toThrow('subtree violation');
  });

  test('keeps its keys for the owner alone', async () => {
    await certifyLocally(dataDir, IP);
    const modes = ['.', 'authority.pem', 'server.pem'].map((name) => statSync(file(name)).mode & 0o777);
    expect(modes).toEqual([0o700, 0o600, 0o600]);
  });

  test('gives the same certificates after a restart', async () => {
    const first = await certifyLocally(dataDir, IP);
    expect(await certifyLocally(dataDir, IP)).toEqual(first);
  });

  test('stays the same when the address changes', async () => {
    const { authority } = await certifyLocally(dataDir, IP);
    expect(await shakeHands({ ...(await certifyLocally(dataDir, '10.0.0.7')), authority }, '10.0.0.7')).toBe(true);
  });

  test("renews the server's certificate before it expires", async () => {
    const first = await certifyLocally(dataDir, IP);
    vi.setSystemTime(Date.now() + 365 * DAY_MS);
    const second = await certifyLocally(dataDir, IP);
    expect(second.cert).not.toBe(first.cert);
    expect(second.authority).toBe(first.authority);
  });

  test('is not replaced unasked when its file is damaged', async () => {
    await certifyLocally(dataDir, IP);
    writeFileSync(file('authority.pem'), 'damaged');
    await expect(certifyLocally(dataDir, IP)).rejects.toThrow(/^Can't use the certificates in .* Remove it/);
    expect(readFileSync(file('authority.pem'), 'utf8')).toBe('damaged');
  });
});

describe("the operator's certificate", () => {
  beforeEach(() => certifyLocally(dataDir, IP));

  test('is taken when it fits the address', async () => {
    const { cert } = await readOperatorCertificate(file('server.pem'), file('server.pem'), IP);
    expect(cert).toBe(readFileSync(file('server.pem'), 'utf8'));
  });

  test.each([
    ['missing', 'nothing.pem', IP, 'ENOENT'],
    ["another key's", 'authority.pem', IP, 'mismatch'],
    ["another name's", 'server.pem', 'meet.example.org', 'not for meet.example.org'],
  ])('is refused when %s', async (_, key, hostname, cause) => {
    await expect(readOperatorCertificate(file('server.pem'), file(key), hostname)).rejects.toThrow(cause);
  });

  test('is refused when expired', async () => {
    vi.setSystemTime(Date.now() + 400 * DAY_MS);
    await expect(readOperatorCertificate(file('server.pem'), file('server.pem'), IP)).rejects.toThrow('expired');
  });
});
