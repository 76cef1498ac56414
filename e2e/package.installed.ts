// Run by `npm run test:install`, once for each way of installing.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { clipPath } from '@mvm/captions/testing';
import { PDF_VIEWER_PATH } from '@mvm/protocol';
import { expect, test } from './support/fixtures.ts';
import { startServer } from './support/server.ts';

const { INSTALLED_IN, INSTALLED_MVM } = process.env;

test('it carries no Expo, build tools, GPU builds or sources', () => {
  const paths = readdirSync(INSTALLED_IN, { recursive: true });
  const unwanted = /node_modules\/(@?expo|react-native|metro|typescript|tsx|esbuild|cmake-js)$|-cuda$|\/apps\/.*\.ts$/;
  expect(paths).toContainEqual(expect.stringMatching(/NOTICES\.txt$/));
  expect(paths.filter((path) => unwanted.test(path))).toEqual([]);
});

test('it serves the files that lie outside the web app', async ({ request }) => {
  const viewer = ['index.html', 'viewer.js', 'legacy/build/pdf.min.mjs'].map((file) => PDF_VIEWER_PATH + file);
  for (const path of [...viewer, '/link-preview.png', '/openapi.json']) await expect(await request.get(path)).toBeOK();
});

test('it captions recordings', () => {
  const args = ['caption', 'en.wav', 'en-8k.flac', 'en-stereo-44k.mp3', '--languages', 'en,ja', '--json'];
  const printed = execFileSync(INSTALLED_MVM, args, { cwd: clipPath(''), encoding: 'utf8' });
  const line = { sourceText: expect.stringMatching(/too high/), translations: { ja: expect.stringContaining('高') } };
  expect(JSON.parse(`[${printed.trim().replaceAll('\n', ',')}]`)).toMatchObject([line, line, line]);
});

test('it keeps its data in the user’s data folder', async () => {
  test.skip(process.platform !== 'linux', 'Elsewhere that folder can’t be moved, and may hold real data.');
  const XDG_DATA_HOME = test.info().outputPath();
  const server = await startServer({ MVM_DATA_DIR: '', MVM_TRANSLATOR: 'none', XDG_DATA_HOME });
  await server.stop();
  expect(existsSync(join(XDG_DATA_HOME, 'multilingual-video-meeting', 'mvm.sqlite'))).toBe(true);
});
