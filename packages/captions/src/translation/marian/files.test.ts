import { createHash } from 'node:crypto';
import { mkdir, readFile, symlink, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { LANGUAGE_CODES } from '@mvm/protocol';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { serveHub, tempFolder } from '../../downloads/testing/loopback.ts';
import { Problem } from '../../problem.ts';
import { holdsPair } from '../translator.ts';
import { CATALOGUE } from './catalogue.ts';
import { fetchMarian, marianIn, marianPairsIn } from './files.ts';
import { PINS } from './pins.ts';

const [EN_JA, JA_EN] = [
  { from: 'en', to: 'ja' },
  { from: 'ja', to: 'en' },
] as const;
const [MODEL, VOCABULARY, SHORTLIST] = ['model.jaen.intgemm.alphas.bin', 'vocab.jaen.spm', 'lex.50.50.jaen.s2t.bin'];
const SPLIT = ['model.enja.intgemm.alphas.bin', 'srcvocab.enja.spm', 'trgvocab.enja.spm'];

/** In these tests a file holds its own name. */
const contentOf = (path) => (path.endsWith('.gz') ? gzipSync(basename(path, '.gz')) : basename(path));
const contents = async (files) =>
  Object.fromEntries(
    await Promise.all(Object.entries(files).map(async ([part, path]) => [part, await readFile(path, 'utf8')])),
  );
const JA_EN_FILES = { model: MODEL, sourceVocabulary: VOCABULARY, targetVocabulary: VOCABULARY, shortlist: SHORTLIST };

describe('the published models', () => {
  const pairs = LANGUAGE_CODES.flatMap((from) => LANGUAGE_CODES.map((to) => ({ from, to })));
  const withEnglish = pairs.filter(
    ({ from, to }) => (from === 'en') !== (to === 'en') && from !== 'th' && to !== 'th' && to !== 'vi',
  );

  test('go between English and each other language, but for Thai and into Vietnamese', async () => {
    expect(pairs.filter((pair) => holdsPair(CATALOGUE, pair))).toEqual(withEnglish);
    await expect(fetchMarian({ from: 'ja', to: 'zh' })).rejects.toThrow('no model for Japanese to Chinese');
  });

  test('are fetched whole and unpacked, and then need no network', async () => {
    const published = { ...PINS };
    onTestFinished(() => void Object.assign(PINS, published));
    for (const name in PINS) PINS[name] = [name.length, createHash('sha256').update(name).digest('hex')];
    const urls = [];
    const hub = await serveHub(({ url }, response) => response.end(contentOf(url), () => urls.push(url)));
    for (const pair of withEnglish) {
      expect(Object.keys(await fetchMarian(pair))).toEqual(Object.keys(JA_EN_FILES));
    }
    expect(urls).toHaveLength(Object.keys(PINS).length);
    expect(urls).toContainEqual(
      expect.stringMatching(/\/resolve\/[\da-f]{40}\/base-memory\/jaen\/vocab\.jaen\.spm\.gz$/),
    );
    expect(urls).toContainEqual(expect.stringMatching(/\/tiny\/ensv\/vocab\.ensv\.spm\.gz$/));
    hub.stop();
    expect(await contents(await fetchMarian(JA_EN))).toEqual(JA_EN_FILES);
    expect(await contents(await fetchMarian(EN_JA))).toMatchObject({
      sourceVocabulary: SPLIT[1],
      targetVocabulary: SPLIT[2],
    });
  });

  test('must match their pins', async () => {
    await serveHub(({ url }, response) => response.end(contentOf(url)));
    await expect(fetchMarian(JA_EN)).rejects.toThrow(`${MODEL} arrived damaged`);
  });
});

describe('a folder', () => {
  beforeEach(async () => {
    vi.stubEnv('XDG_CACHE_HOME', await tempFolder());
    return () => vi.unstubAllEnvs();
  });

  async function folderOf(paths, overrides = {}) {
    const folder = await tempFolder();
    for (const path of paths) {
      await mkdir(dirname(join(folder, path)), { recursive: true });
      await writeFile(join(folder, path), overrides[path] ?? contentOf(path));
    }
    return folder;
  }

  test.each([
    ['flat', (name) => [name]],
    ['packed', (name) => [`日本語 models/${name}.gz`]],
    ['both packed and not', (name) => [name, `${name}.gz`]],
    ["laid out like Mozilla's storage", (name) => [`models/x/run_1/exported/${name}.gz`]],
    ['sorted by kind', (name) => [`${name.split('.')[0]}/${name}`]],
  ])('may be %s', async (_, placesOf) => {
    const folder = await folderOf([MODEL, VOCABULARY, SHORTLIST, ...SPLIT].flatMap(placesOf));
    expect(marianPairsIn(folder)).toEqual([EN_JA, JA_EN]);
    expect(await contents(await marianIn(folder, JA_EN))).toEqual(JA_EN_FILES);
    const [model, sourceVocabulary, targetVocabulary] = SPLIT;
    expect(await contents(await marianIn(folder, EN_JA))).toEqual({ model, sourceVocabulary, targetVocabulary });
  });

  test('may hold links', async () => {
    const [elsewhere, folder] = [await folderOf([`ja/${MODEL}`, 'blob']), await tempFolder()];
    await symlink(join(elsewhere, 'ja'), join(folder, 'ja'));
    await symlink(join(elsewhere, 'blob'), join(folder, VOCABULARY));
    expect(await contents(await marianIn(folder, JA_EN))).toMatchObject({ model: MODEL, sourceVocabulary: 'blob' });
  });

  test('is read afresh when a packed file is replaced', async () => {
    const folder = await folderOf([`${MODEL}.gz`, VOCABULARY]);
    await marianIn(folder, JA_EN);
    await writeFile(join(folder, `${MODEL}.gz`), 'unpacked by a browser');
    expect((await contents(await marianIn(folder, JA_EN))).model).toBe('unpacked by a browser');
  });

  test("with only other files, or that doesn't exist, holds no direction", async () => {
    const others = ['model.gguf', `._${MODEL}`, 'model.enzh_hant.intgemm.alphas.bin', 'model.enfi.intgemm.alphas.bin'];
    const folder = await folderOf([...others, 'qualityModel.enes.bin', `${MODEL}.gz.part`, VOCABULARY]);
    expect([folder, join(folder, 'model.gguf'), join(folder, 'missing')].flatMap(marianPairsIn)).toEqual([]);
  });

  const POINTER = 'version https://git-lfs.github.com/spec/v1\noid sha256:ae56\nsize 32577435\n';
  test.each([
    [/two models for Japanese to English: .*base.* and .*tiny/, [`base/${MODEL}`, `tiny/${MODEL}.gz`, VOCABULARY]],
    [/lacks a vocabulary\. Put vocab\.jaen\.spm/, [MODEL, 'vocab.enja.spm']],
    [/lacks a vocabulary\. Put trgvocab\.jaen\.spm in/, [MODEL, 'srcvocab.jaen.spm']],
    [/no model for Japanese to English/, SPLIT],
    [/bin\.gz is a Git LFS pointer/, [`${MODEL}.gz`, VOCABULARY], { [`${MODEL}.gz`]: POINTER }],
    [/spm is a web page/, [MODEL, VOCABULARY], { [VOCABULARY]: '<?xml version="1.0"?><Error>' }],
    [/cut short/, [`${MODEL}.gz`, VOCABULARY], { [`${MODEL}.gz`]: gzipSync(MODEL).subarray(0, 20) }],
  ])('is refused with %s', async (message, paths, overrides?) => {
    const error = await marianIn(await folderOf(paths, overrides), JA_EN).catch((error) => error);
    expect(error).toBeInstanceOf(Problem);
    expect(error.message).toMatch(message);
  });
});
