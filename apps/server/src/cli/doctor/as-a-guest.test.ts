import 'reflect-metadata';
import { KeyObject } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:https';
import { SubjectAlternativeNameExtension, X509CertificateGenerator } from '@peculiar/x509';
import { expect, onTestFinished, test } from 'vitest';
import { tryPort } from '../../media/livekit/ports.ts';
import { checkCertificate, checkMediaAddress, checkPublicAddress, checkTurn } from './as-a-guest.ts';
import { isServing, openStandIn } from './health.ts';

const host = '127.0.0.1';
const inDays = (days) => new Date(Date.now() + days * 86_400_000);

async function certificate({ ip = host, daysLeft = 60 } = {}) {
  const signingAlgorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
  const keys = await crypto.subtle.generateKey(signingAlgorithm, true, ['sign', 'verify']);
  const made = await X509CertificateGenerator.createSelfSigned({
    name: 'CN=test',
    notBefore: inDays(daysLeft - 90),
    notAfter: inDays(daysLeft),
    extensions: [new SubjectAlternativeNameExtension([{ type: 'ip', value: ip }])],
    keys,
    signingAlgorithm,
  });
  return { cert: made.toString('pem'), key: KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' }) };
}

/** A proxy that leads nowhere. */
async function proxy(tls) {
  const server = createServer(tls, (_, reply) => reply.writeHead(502).end()).listen(0, host);
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = server.address();
  return { port, origin: `https://${host}:${port}` };
}

test('an address passes while the server answers there, and names a remedy once nothing does', async () => {
  const reach = { host, port: await tryPort('tcp', host), tls: await certificate() };
  const origin = `https://${host}:${reach.port}`;
  const media = { ip: host, port: reach.port };
  const close = await openStandIn(reach);
  expect(await isServing(reach)).toBe(true);
  expect(await checkPublicAddress(origin)).toContain('leads to the server');
  expect(await checkCertificate(origin, reach.tls.cert)).toMatch(/^valid until \d{4}-/);
  expect(await checkMediaAddress(media)).toContain('answers over TCP');

  close();
  expect(await isServing(reach)).toBe(false);
  await expect(checkPublicAddress(origin)).rejects.toThrow(/ECONNREFUSED.*Check the proxy/);
  await expect(checkCertificate(origin)).rejects.toThrow(/ECONNREFUSED.*Check the proxy/);
  await expect(checkMediaAddress(media)).rejects.toThrow(/ECONNREFUSED.*MVM_IP/);
});

test('another program is taken for neither the server nor TURN', async () => {
  const tls = await certificate();
  const { origin, port } = await proxy(tls);
  expect(await isServing({ host, port, tls })).toBe(false);
  await expect(checkPublicAddress(origin)).rejects.toThrow(/HTTP 502.*MVM_PORT/);
  await expect(checkTurn(origin, tls.cert)).rejects.toThrow('MVM_TURN_PORT');
});

test.each([
  ['that has expired', { daysLeft: -1 }, /CERT_HAS_EXPIRED.*MVM_TLS_CERT/],
  ['for another name', { ip: '192.0.2.1' }, /ALTNAME_INVALID.*MVM_TLS_CERT/],
  ['that is about to end', { daysLeft: 3 }, /ends on.*Renew it/],
])('a certificate %s fails', async (_, options, message) => {
  const tls = await certificate(options);
  await expect(checkCertificate((await proxy(tls)).origin, tls.cert)).rejects.toThrow(message);
});

test("a proxy's stopgap certificate fails", async () => {
  const { origin } = await proxy(await certificate());
  await expect(checkCertificate(origin)).rejects.toThrow(/SELF_SIGNED.*proxy's log/);
});
