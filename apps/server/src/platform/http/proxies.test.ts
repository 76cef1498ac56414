import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { WRONG_PASSWORDS_PER_MINUTE } from '../../accounts/routes.ts';
import { PASSWORD } from '../../testing/client.ts';
import { testServers } from '../../testing/test-server.ts';
import { trustProxy } from './proxies.ts';

const start = testServers();

/** On Linux all of 127.0.0.0/8 is loopback, so its addresses can stand for other machines. */
const onLinux = test.runIf(process.platform === 'linux');
const [PROXY, NEIGHBOUR, STRANGER] = ['127.0.1.5', '127.0.1.6', '127.0.2.5'];
const trustedProxies = [['127.0.1.0', 24]];

async function signIn({ url }, localAddress, forwardedFor, password) {
  const headers = { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor };
  const sent = request(`${url}/auth/signin`, { method: 'POST', headers, localAddress, agent: false });
  const [response] = await once(sent.end(JSON.stringify({ username: 'aiko', password })), 'response');
  return response.resume().statusCode;
}

onLinux.each([
  ['a client', '192.0.2.2'],
  ["a client inside the proxies' range", NEIGHBOUR],
])('%s lifts no limit by forging a header, and locks nobody else out', async (_, client) => {
  const mvm = await start({ trustedProxies });
  const headers = { 'content-type': 'application/json' };
  const signUp = request(`${mvm.url}/auth/signup`, { method: 'POST', headers, localAddress: PROXY, agent: false });
  await once(signUp.end(JSON.stringify({ username: 'aiko', password: PASSWORD })), 'response');

  const tries = Array.from({ length: WRONG_PASSWORDS_PER_MINUTE + 5 }, (_, index) =>
    signIn(mvm, PROXY, `198.51.100.${index}, ${client}`, 'a wrong guess'),
  );
  expect((await Promise.all(tries)).filter((status) => status === 429)).toHaveLength(5);
  expect(await signIn(mvm, PROXY, '192.0.2.1', PASSWORD)).toBe(200);
});

onLinux('plain HTTP is not spoken to a machine that is no proxy', async () => {
  const mvm = await start({ trustedProxies });
  await expect(signIn(mvm, STRANGER, PROXY, PASSWORD)).rejects.toMatchObject({ code: 'ECONNRESET' });
});

test('a server with its own certificate believes the listed proxies, and no other caller', () => {
  const isBelieved = trustProxy({ publicUrl: 'https://meet.example.org', tls: {}, trustedProxies });
  expect([PROXY, STRANGER, '127.0.0.1', undefined].map((ip) => isBelieved(ip, 0))).toEqual([true, false, false, false]);
});
