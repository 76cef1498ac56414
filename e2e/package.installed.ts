// Run by `npm run test:install`, once for each way of installing.
import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, readdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { clipPath, readAll } from '@mvm/captions/testing';
import { PDF_VIEWER_PATH } from '@mvm/protocol';
import { holdMeeting } from '../bench/captions/meeting.ts';
import { expect, test } from './support/fixtures.ts';

const { INSTALLED_IN, INSTALLED_MVM } = process.env;
const XDG_DATA_HOME = `${INSTALLED_IN}-data`;
const TINY_MODELS = join(import.meta.dirname, '../packages/captions/src/translation/marian/testing/models');
const IS_LINUX = process.platform === 'linux';

test.use({ settings: IS_LINUX ? { MVM_DATA_DIR: '', XDG_DATA_HOME } : {} });

test('it holds a captioned meeting, whose link opens the web app', async ({ server, openPerson }) => {
  const meeting = await holdMeeting(server.url, ['en', 'ja']);
  const { microphone } = await meeting.addSpeaker();
  const inJapanese = () => meeting.arrivals.map(({ line }) => line.translations.ja).join();
  // The captioner may not be listening yet the first time.
  await expect(async () => {
    microphone.play(await readAll(clipPath('en.wav')));
    await expect.poll(inJapanese, { timeout: 15_000 }).toContain('高');
  }).toPass({ timeout: 90_000 });

  const guest = await openPerson();
  await guest.goto(`/j/${meeting.code}`);
  await guest.getByRole('textbox').fill('Guest');
  await guest.keyboard.press('Enter');
  await expect(guest.getByRole('button', { name: 'Join now' })).toBeVisible();
  await meeting.close();
});

test('it carries no Expo, build tools, GPU builds or sources', () => {
  const paths = readdirSync(INSTALLED_IN, { recursive: true });
  const unwanted =
    /\bnode_modules\/(@?expo|react-native|metro|typescript|tsx|esbuild|cmake-js)$|-cuda$|\/apps\/.*\.ts$/;
  expect(paths).toContainEqual(expect.stringMatching(/NOTICES\.txt$/));
  expect(paths.filter((path) => unwanted.test(path))).toEqual([]);
});

test('it serves the files that lie outside the web app', async ({ request }) => {
  const viewer = ['index.html', 'viewer.js', 'legacy/build/pdf.min.mjs'].map((file) => PDF_VIEWER_PATH + file);
  for (const path of [...viewer, '/link-preview.png', '/openapi.json']) await expect(await request.get(path)).toBeOK();
});

test('it captions recordings', () => {
  const files = ['en.wav', 'en-8k.flac', 'en-stereo-44k.mp3', 'en.m4a', 'en-live.webm', 'en.ogg'];
  const args = ['caption', ...files, '--languages', 'en,ja', '--json'];
  const printed = execFileSync(INSTALLED_MVM, args, { cwd: clipPath(''), encoding: 'utf8' });
  const line = { sourceText: expect.stringMatching(/too high/), translations: { ja: expect.stringContaining('高') } };
  expect(JSON.parse(`[${printed.trim().replaceAll('\n', ',')}]`)).toMatchObject(files.map(() => line));
});

test('it runs a folder of Mozilla’s models, and asks the hub for what that lacks', async () => {
  const hub = createServer((_, response) => response.writeHead(403).end()).listen(0, '127.0.0.1');
  await once(hub, 'listening');
  const folder = test.info().outputPath('models');
  cpSync(TINY_MODELS, folder, { recursive: true });
  writeFileSync(join(folder, 'zhen', 'model.zhen.intgemm.alphas.bin'), '<html>');
  const env = { ...process.env, MVM_TRANSLATOR: folder, HF_ENDPOINT: `http://127.0.0.1:${hub.address().port}` };
  const args = ['caption', clipPath('en.wav'), '--languages', 'en,ja', '--json'];
  const { stdout, stderr } = await promisify(execFile)(INSTALLED_MVM, args, { env }).finally(() => hub.close());
  expect(JSON.parse(stdout).translations).toEqual({ ja: '値段が少し高すぎます。' });
  // Unless LMT is in this machine's cache.
  expect(stderr).toMatch(/Chinese to English can't be translated.*HTTP 403|A slower model/);
});

test('it keeps its data in the user’s data folder', () => {
  test.skip(!IS_LINUX, 'Elsewhere that folder can’t be moved, and may hold real data.');
  expect(existsSync(join(XDG_DATA_HOME, 'multilingual-video-meeting', 'mvm.sqlite'))).toBe(true);
});
