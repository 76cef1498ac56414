import { writeFileSync } from 'node:fs';
import { get as getSecurely } from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { formatCode } from '@mvm/protocol';
import { PNG } from 'pngjs';
import { expect, test } from 'vitest';
import { WRONG_CODES_PER_MINUTE } from '../meetings/code-lookup.ts';
import { readSettings } from '../platform/settings.ts';
import { certifyLocally } from '../platform/tls-authority.ts';
import { AUTHORITY_PATH } from '../platform/tls.ts';
import { refused } from '../testing/client.ts';
import { temporaryFolder, testServers } from '../testing/test-server.ts';
import { wrongCode } from '../testing/wrong-code.ts';

const start = testServers();
const property = (page, name) => new RegExp(`"og:${name}" content="([^"]*)"`).exec(page)?.[1];

async function site(options?) {
  const mvm = await start(options);
  writeFileSync(join(mvm.webDir, 'index.html'), '<head><title>App</title></head><div id="root"></div>');
  const page = async (path, headers?) => (await fetch(mvm.url + path, { headers })).text();
  return { mvm, page };
}

test('a link unfurls with its title as text and a picture, however it was mangled, and joins nobody', async () => {
  const { mvm, page } = await site();
  const meeting = await mvm.meeting({ title: `"></title><script>$&'定例` });
  const response = await fetch(`${mvm.url}/j/${meeting.code}`);
  const html = await response.text();
  expect(response.headers.get('x-robots-tag')).toBe('noindex');
  expect(property(html, 'title')).toBe('&quot;&gt;&lt;/title&gt;&lt;script&gt;$&amp;&#39;定例');
  expect(property(html, 'description')).toBe('English · 日本語');
  expect(html).not.toMatch('<script');
  expect(html).toContain(`<b>${property(html, 'title')}</b>`);
  for (const hidden of [meeting.id, meeting.hostUserId]) expect(html).not.toContain(hidden);
  for (const path of [`${meeting.code}/`, `${formatCode(meeting.code).toLowerCase()}?from=/j/ABCDEFGHJ`]) {
    expect(await page(`/j/${path}`)).toBe(html);
  }

  const picture = await fetch(mvm.url + new URL(property(html, 'image')).pathname);
  const { width, height } = PNG.sync.read(Buffer.from(await picture.arrayBuffer()));
  expect([width, height].map(String)).toEqual([property(html, 'image:width'), property(html, 'image:height')]);
  expect((await mvm.enterAsHost(meeting)).snapshot.participants).toHaveLength(1);
});

test("a meeting with a waiting list, or one that has ended, gets a wrong code's preview", async () => {
  const { mvm, page } = await site();
  const [gated, ended] = [await mvm.meeting({ autoAdmit: false }), await mvm.meeting()];
  await ended.asHost('endMeeting');
  const general = await page('/j/ABCDEFGHJ');
  expect(property(general, 'title')).toBe('Multilingual Meeting');
  for (const { code } of [gated, ended]) expect(await page(`/j/${code}`)).toBe(general);
});

async function useUpGuesses(page, headers) {
  await Promise.all(
    Array.from({ length: WRONG_CODES_PER_MINUTE + 1 }, (_, at) => page(`/j/${wrongCode(at)}`, headers)),
  );
}

test('wrong links count as guesses whatever address they claim, and past the limit the page tells nothing', async () => {
  const { mvm, page } = await site();
  const meeting = await mvm.meeting();
  const general = await page('/j/ABCDEFGHJ');
  await useUpGuesses(page, { 'x-forwarded-for': '192.0.2.1' });
  expect(await page(`/j/${meeting.code}`)).toBe(general);
  expect(await mvm.tryJoin(meeting)).toEqual(refused('rate_limited'));
});

test("behind a proxy, guesses count against the address that the proxy saw, and the picture's is public", async () => {
  const { mvm, page } = await site({ publicUrl: 'https://meet.example.org' });
  const { code } = await mvm.meeting();
  await useUpGuesses(page, { 'x-forwarded-for': '192.0.2.1' });
  expect(await page(`/j/${code}`, { 'x-forwarded-for': '192.0.2.2, 192.0.2.1' })).not.toMatch('Weekly sync');
  const html = await page(`/j/${code}`, { 'x-forwarded-for': '192.0.2.2' });
  expect(property(html, 'title')).toBe('Weekly sync');
  expect(property(html, 'image')).toMatch(/^https:\/\/meet\.example\.org\//);
});

test('the association files name the apps in the settings', async () => {
  const env = {
    MVM_IOS_APP: 'ABCDE12345.org.example.mvm',
    MVM_ANDROID_APP: 'org.example.mvm',
    MVM_ANDROID_FINGERPRINTS: 'ab'.repeat(32),
  };
  const { iosApp, androidApp, androidFingerprints } = readSettings({}, env);
  const { page } = await site({ iosApp, androidApp, androidFingerprints });
  expect(JSON.parse(await page('/.well-known/apple-app-site-association'))).toEqual({
    applinks: { details: [{ appIDs: [env.MVM_IOS_APP], components: [{ '/': '/j/*' }] }] },
  });
  expect(JSON.parse(await page('/.well-known/assetlinks.json'))).toMatchObject([
    { target: { package_name: 'org.example.mvm', sha256_cert_fingerprints: [Array(32).fill('AB').join(':')] } },
  ]);
  for (const name of Object.keys(env)) expect(() => readSettings({}, { ...env, [name]: 'mvm' })).toThrow(name);
  expect(() => readSettings({}, { MVM_ANDROID_APP: 'org.example.mvm' })).toThrow('go together');
});

test('by default, no app is vouched for and there is no authority', async () => {
  const { url } = await start();
  for (const path of ['/.well-known/apple-app-site-association', '/.well-known/assetlinks.json', AUTHORITY_PATH]) {
    expect((await fetch(url + path)).status).toBe(404);
  }
});

test('the local authority can be downloaded, and is the one that signed the connection', async () => {
  const tls = await certifyLocally(temporaryFolder(), '192.168.1.20');
  const { server } = await start({ tls });
  // The certificate names the network's address, and this connection stays on loopback.
  const options = { ca: tls.authority, checkServerIdentity: () => undefined };
  const response = await new Promise((resolve, reject) =>
    getSecurely(`https://127.0.0.1:${server.port}${AUTHORITY_PATH}`, options, resolve).on('error', reject),
  );
  expect(response.headers['content-type']).toBe('application/x-x509-ca-cert');
  expect(await text(response)).toBe(tls.authority);
});
