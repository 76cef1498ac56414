import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:https';
import { join } from 'node:path';
import { inspect } from 'node:util';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { download } from './download.ts';
import { hubFile } from './hub-file.ts';
import { serve, serveHub, tempFolder } from './testing/loopback.ts';
import { serveProxy } from './testing/proxy.ts';

beforeEach(() => {
  for (const name of Object.keys(process.env)) if (/_proxy$/i.test(name)) vi.stubEnv(name, undefined);
  return () => vi.unstubAllEnvs();
});

const answer = (_, response) => response.end('content');
const behindProxy = (url) => url.replace('127.0.0.1', 'mirror.invalid');
const fetched = async (url) => readFile(await download(`${url}/file`, join(await tempFolder(), 'file')), 'utf8');

async function serveTls() {
  const path = join(await tempFolder(), 'both.pem');
  const request = 'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=mirror.invalid';
  execFileSync('openssl', [...request.split(' '), '-keyout', path, '-out', `${path}.crt`], { stdio: 'ignore' });
  const server = createServer({ key: await readFile(path), cert: await readFile(`${path}.crt`) }, answer);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return `mirror.invalid:${server.address().port}`;
}

test.each([
  ['HTTP_PROXY', 'http://HOST'],
  ['http_proxy', 'http://HOST/'],
  ['HTTP_PROXY', ' HOST '],
])('%s=%j carries the sum, the file and its redirect', async (name, value) => {
  const [proxy, storage] = [await serveProxy(), await serve(answer)];
  const hub = await serveHub((_, response) => response.writeHead(302, { location: behindProxy(storage.url) }).end());
  vi.stubEnv('HF_ENDPOINT', behindProxy(hub.url));
  vi.stubEnv('http_proxy', '');
  vi.stubEnv(name, value.replace('HOST', proxy.host));
  expect(await readFile(await hubFile('owner/model', 'config.json'), 'utf8')).toBe('content');
  expect(proxy.asked.map((line) => line.split(' ')[0])).toEqual(['HEAD', 'GET', 'GET']);
});

test.each(['HTTPS_PROXY', 'https_proxy'])('%s opens a tunnel, with its password', async (name) => {
  const [proxy, host] = [await serveProxy('me:p@ss/word'), await serveTls()];
  vi.stubEnv(name, `http://me:p%40ss%2Fword@${proxy.host}`);
  vi.stubEnv('NODE_TLS_REJECT_UNAUTHORIZED', '0');
  expect(await fetched(`https://${host}`)).toBe('content');
  expect(proxy.asked).toEqual([`CONNECT ${host}`]);
});

test('a certificate is checked through the tunnel too', async () => {
  vi.stubEnv('HTTPS_PROXY', (await serveProxy()).host);
  await expect(fetched(`https://${await serveTls()}`)).rejects.toThrow('SELF_SIGNED_CERT');
});

test.each([
  ['NO_PROXY', 'localhost, 127.0.0.1', 0],
  ['no_proxy', ' * ', 0],
  ['NO_PROXY', '10.0.0.0/8,127.0.0.0/8', 0],
  ['NO_PROXY', '10.0.0.0/8,.example.org', 1],
])('with %s=%j the proxy is asked %i times', async (name, value, times) => {
  const [proxy, server] = [await serveProxy(), await serve(answer)];
  vi.stubEnv('HTTP_PROXY', proxy.host);
  vi.stubEnv(name, value);
  expect(await fetched(server.url)).toBe('content');
  expect(proxy.asked).toHaveLength(times);
});

test('requests other than downloads stay direct', async () => {
  const [proxy, server] = [await serveProxy(), await serve(answer)];
  vi.stubEnv('HTTP_PROXY', proxy.host);
  await fetched(server.url);
  expect(await (await fetch(`${server.url}/v1/models`)).text()).toBe('content');
  expect(proxy.asked).toEqual([`GET ${server.url}/file`]);
});

test.each([
  ['http', 'http://me:hunter2@HOST', /the proxy answered HTTP 407.*HTTP_PROXY/],
  ['https', 'http://me:hunter2@HOST', /the proxy answered HTTP 407.*HTTPS_PROXY/],
  ['https', 'http://me:hunter2@GONE', /ECONNREFUSED.*HTTPS_PROXY/],
  ['https', 'http://me:hunter2/x@HOST', /^HTTPS_PROXY is not a proxy's address/],
  ['https', 'http://localhost:2#hunter2@HOST', /^HTTPS_PROXY is not a proxy's address/],
  ['https', 'http://me:hunter2%@HOST', /^HTTPS_PROXY is not a proxy's address/],
  ['https', 'ftp://me:hunter2@HOST', /^HTTPS_PROXY is not a proxy's address/],
])('a failure of %s through %s is explained without the password', async (scheme, value, message) => {
  const [proxy, gone] = [await serveProxy('me:another'), await serveProxy()];
  gone.stop();
  vi.stubEnv(`${scheme.toUpperCase()}_PROXY`, value.replace('HOST', proxy.host).replace('GONE', gone.host));
  const error = await fetched(`${scheme}://mirror.invalid`).catch((error) => error);
  expect(error.message).toMatch(message);
  expect(inspect(error)).not.toContain('hunter2');
});
