import { readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { tempFolder } from '../../downloads/testing/loopback.ts';
import { Problem } from '../../problem.ts';
import { Marian } from './marian.ts';
import { ModelFile } from './model-file.ts';
import { withWideMarks } from './punctuation.ts';
import { byMakers, numberVocabulary } from './testing/makers-engine.ts';
import { KNOWN, tinyFiles, UNSEEN } from './testing/tiny-models.ts';

const { signal } = new AbortController();
const ENJA = tinyFiles('en', 'ja');

beforeEach(async () => void vi.stubEnv('XDG_CACHE_HOME', await tempFolder()));
afterEach(() => void vi.unstubAllEnvs());

async function saved(name, bytes) {
  const path = join(await tempFolder(), name);
  await writeFile(path, bytes);
  return path;
}

async function edited(path, old, now) {
  const text = (await readFile(path, 'latin1')).replaceAll(old, now);
  return saved(basename(path), Buffer.from(text, 'latin1'));
}

async function inTurn(texts, work) {
  const results = [];
  for (const text of texts) results.push(await work(text));
  return results;
}

describe.each([
  { from: 'en', to: 'ja' },
  { from: 'ja', to: 'en' },
  { from: 'en', to: 'zh' },
  { from: 'zh', to: 'en' },
])('$from to $to', (pair) => {
  const files = tinyFiles(pair.from, pair.to);
  const sources = (rows) => rows.map((row) => row[pair.from]);
  const texts = sources([...KNOWN.slice(0, 30), ...UNSEEN]);

  test('says all that the model has learnt', async () => {
    const marian = await Marian.load(files);
    const answers = await inTurn(sources(KNOWN), (text) => marian.answer({ ...pair, text }, signal));
    expect(answers).toEqual(KNOWN.map((row) => row[pair.to]));
  });

  test('writes the tokens of the makers’ engine, with no shortlist', { timeout: 90_000 }, async () => {
    const whole = { ...files, shortlist: undefined };
    const marian = await Marian.load(whole);
    const [size] = new ModelFile(files.model).shape('decoder_ff_logit_out_b').slice(1);
    const numbers = await saved('numbers.spm', numberVocabulary(size));
    const ours = await inTurn(texts, async (text) => `${await marian.write({ ...pair, text }, signal)},`);
    expect(ours).toEqual(await byMakers({ ...whole, targetVocabulary: numbers }, texts));
  });

  test('writes the text of the makers’ engine, with a shortlist', { timeout: 90_000 }, async () => {
    const marian = await Marian.load(files);
    const ours = await inTurn(texts, (text) => marian.answer({ ...pair, text }, signal));
    expect(ours).toEqual((await byMakers(files, texts)).map(withWideMarks));
  });
});

describe('an answer', () => {
  const answerer = async (files = ENJA) => {
    const marian = await Marian.load(files);
    return (text, more = {}, stop = signal) => marian.answer({ from: 'en', to: 'ja', text, ...more }, stop);
  };

  test('is the same with no shortlist, its own or a wrong one', async () => {
    const shortlists = [undefined, ENJA.shortlist, tinyFiles('ja', 'en').shortlist];
    const answerers = await inTurn(shortlists, (shortlist) => answerer({ ...ENJA, shortlist }));
    const word = fc.constantFrom(...KNOWN.flatMap(({ en }) => en.split(' ')), '𠮷');
    const property = fc.asyncProperty(fc.array(word, { maxLength: 8 }), fc.boolean(), async (words, vary) => {
      expect(new Set(await inTurn(answerers, (answer) => answer(words.join(' '), { vary }))).size).toBe(1);
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  test('comes from a file with no alphas too', async () => {
    const answer = await answerer({ ...ENJA, model: await edited(ENJA.model, '_QuantMultA', '_Forgotten_') });
    const rows = KNOWN.slice(0, 30);
    expect(await inTurn(rows, ({ en }) => answer(en))).toEqual(rows.map(({ ja }) => ja));
  });

  test('is the same for full-width, badly spaced or broken text, and empty for none', async () => {
    const answer = await answerer();
    const texts = ['Ｉ　ｌｉｋｅ　ｃａｔｓ．', '  I  like cats. ', 'I like \ud83dcats.', ' '];
    expect(await inTurn(texts, answer)).toEqual([...Array(3).fill('私は猫が好きです。'), '']);
  });

  test('is given up when it grows out of proportion', async () => {
    const bytes = await readFile(ENJA.model);
    const biases = Buffer.from(new ModelFile(ENJA.model).floats('decoder_ff_logit_out_b').buffer);
    bytes.writeFloatLE(-1000, bytes.indexOf(biases));
    const endless = await answerer({ ...ENJA, model: await saved('endless.bin', bytes) });
    expect(await endless('I like cats.')).toBeUndefined();
  });

  test('stops between steps when it is no longer wanted, and the next is whole', async () => {
    const answer = await answerer();
    const stop = new AbortController();
    const stopped = answer('I like cats.', {}, stop.signal);
    setImmediate(() => stop.abort(new Error('No longer wanted')));
    await expect(stopped).rejects.toThrow('No longer wanted');
    expect(await answer('I like cats.')).toBe('私は猫が好きです。');
  });

  test('varies, or keeps to shown words, where the model is in doubt, and only there', async () => {
    const answer = await answerer();
    const doubtful = 'I drink every day.';
    const plain = await answer(doubtful);
    const other = await answer(doubtful, { vary: true });
    expect(other).not.toBe(plain);
    expect(await answer(doubtful, { shown: other })).toBe(other);
    expect(await answer('I like cats.', { shown: '私は犬が好きです。' })).toBe('私は猫が好きです。');
  });
});

test.each([
  ['another kind of decoder', async () => ({ model: await edited(ENJA.model, ': ssru', ': lstm') }), /its dec-cell is/],
  ['another order of layers', async () => ({ model: await edited(ENJA.model, ': dan', ': dna') }), /postprocess is/],
  ['a missing tensor', async () => ({ model: await edited(ENJA.model, 'l2_rnn_bf', 'l2_rnn_xx') }), /lacks decoder_l2/],
  ['half a file', async () => ({ model: await saved('half', (await readFile(ENJA.model)).subarray(0, 1e5)) }), /short/],
  ['a web page', async () => ({ model: await saved('page', '<!doctype html><p>Forbidden') }), /not in Marian's/],
  ['the wrong vocabulary', async () => ({ targetVocabulary: ENJA.sourceVocabulary }), /knows \d+ pieces, but/],
  ['the wrong shortlist', async () => ({ shortlist: ENJA.model }), /not a binary shortlist/],
])('refuses %s, and says why', async (_, change, reason) => {
  const loading = Marian.load({ ...ENJA, ...(await change()) });
  await expect(loading).rejects.toThrow(reason);
  await expect(loading).rejects.toBeInstanceOf(Problem);
});

test.each([
  ['你好, 能听到吗?', '你好，能听到吗？'],
  ['QXA,请在10:30付3,000.50元!?', 'QXA，请在10:30付3,000.50元！？'],
  ['コーヒー?', 'コーヒー？'],
  ['Yes, at 10:30?', 'Yes, at 10:30?'],
  ['네, 맞아요?', '네, 맞아요?'],
])('marks beside Chinese or Japanese are full-width: %s', (text, wanted) => {
  expect(withWideMarks(text)).toBe(wanted);
});
