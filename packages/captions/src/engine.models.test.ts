import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { readSample, SAMPLE_TEXT } from './checks/sample.ts';
import { Engine } from './engine.ts';
import { captionRecording } from './recordings/caption-recording.ts';
import { clipPath, readAll } from './testing/clips.ts';
import { joinAudio, millisecondsOf, samplesIn } from './voice/audio.ts';

/** In the sample, after "The price is". */
const HESITATION_AT_MS = 820;

async function linesOf(engine, name, languages = ['en', 'ja', 'zh']) {
  const lines = [];
  for await (const line of captionRecording(engine, clipPath(name), languages)) lines.push(line);
  return lines;
}

async function finalsOf(engine, pcm) {
  const finals = new Map();
  const onCaption = (caption) => caption.isFinal && finals.set(caption.id, caption);
  const conversation = {
    languages: () => ['en', 'ja'],
    readLanguages: () => [],
    terms: () => [],
    onCaption,
    onDrop() {},
    onError: expect.unreachable,
  };
  const speaker = engine.speaker(conversation, 'recorded');
  await speaker.hear(pcm, 0);
  await speaker.flush();
  return [...finals.values()];
}

describe('with a translator', () => {
  let engine;
  beforeAll(async () => {
    engine = await Engine.start({ translator: process.env.MVM_TRANSLATOR });
  });
  afterAll(() => engine.close());

  test.each(['en.wav', 'en-8k.flac', 'en-stereo-44k.mp3'])(
    '%s is written down and translated into both others',
    async (name) => {
      expect(await linesOf(engine, name)).toMatchObject([
        {
          sourceLanguage: 'en',
          sourceText: 'The price is a little too high.',
          translations: { ja: expect.stringContaining('高'), zh: expect.stringContaining('价') },
          isFinal: true,
          uncertain: false,
        },
      ]);
    },
  );

  test('a speaker may change language from one sentence to the next', async () => {
    const pcm = joinAudio([
      await readAll(clipPath('ja.wav')),
      new Float32Array(8000),
      await readAll(clipPath('en.wav')),
    ]);
    expect(await finalsOf(engine, pcm)).toMatchObject([
      { sourceLanguage: 'ja', sourceText: expect.stringContaining('天気') },
      { sourceLanguage: 'en', sourceText: expect.stringContaining('price') },
    ]);
  });

  test('two sentences with no pause between them are two lines, the second timed where it starts', async () => {
    const [first, second] = await Promise.all([readSample(), readAll(clipPath('en-name.flac'))]);
    const lines = await finalsOf(engine, joinAudio([first, second]));
    expect(lines.map((line) => line.sourceText)).toEqual([SAMPLE_TEXT, 'Please ask Catherine about the price.']);
    expect(Math.abs(lines[1].offsetMs - millisecondsOf(first.length))).toBeLessThan(400);
  });

  test('a sentence with a long hesitation in it is one line, translated whole', async () => {
    const pcm = await readSample();
    const cut = samplesIn(HESITATION_AT_MS);
    const lines = await finalsOf(
      engine,
      joinAudio([pcm.subarray(0, cut), new Float32Array(24_000), pcm.subarray(cut)]),
    );
    expect(lines).toMatchObject([
      {
        sourceText: expect.stringMatching(/^The price is\W+a little too high/i),
        translations: { ja: expect.stringContaining('高') },
      },
    ]);
  });

  test('a language outside the meeting is marked, and written as it was spoken', async () => {
    const [line] = await linesOf(engine, 'ja.wav', ['en', 'de']);
    expect(line).toMatchObject({ sourceLanguage: 'und', uncertain: true, sourceText: expect.stringContaining('天気') });
    expect(line.translations).toEqual({});
  });

  test('silence, a hum and clicks give no line', async () => {
    const sound = (at) => Float32Array.from({ length: 48_000 }, (_, i) => at(i));
    const noise = [sound(() => 0), sound((i) => 0.3 * Math.sin(i / 10)), sound((i) => (i % 6000 < 20 ? 0.9 : 0))];
    expect(await finalsOf(engine, joinAudio(noise))).toEqual([]);
  });
});

test('when the translator is missing it says so, and Whisper still translates into English', async () => {
  const engine = await Engine.start({ translator: '/no/such/model.gguf' });
  onTestFinished(() => engine.close());
  expect(engine.status).toBe('english_only');
  expect(engine.translatorProblem).toContain('/no/such/model.gguf');
  expect(await linesOf(engine, 'ja.wav')).toMatchObject([
    { sourceLanguage: 'ja', translations: { en: expect.stringMatching(/weather|day/i) }, untranslated: ['zh'] },
  ]);
});

test('a recogniser that is missing or broken is refused with its cause and a remedy', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'mvm-recognizer-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const start = (recognizer) => Engine.start({ recognizer, translator: 'none' });
  await expect(start('/no/such/folder')).rejects.toThrow(/no such folder.*MVM_RECOGNIZER/);
  await expect(start(folder)).rejects.toThrow(/model\.safetensors.*MVM_RECOGNIZER/);
  writeFileSync(join(folder, 'model.safetensors'), '');
  writeFileSync(join(folder, 'config.json'), '{"model_type": "bert"}');
  await expect(start(folder)).rejects.toThrow(/config\.json is not a multilingual Whisper.*MVM_RECOGNIZER/);
});
