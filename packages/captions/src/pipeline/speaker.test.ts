// The pipeline's own logic, on scripted models: a step of audio is speech if it holds a number, which is "heard" as a word.
import { setImmediate as turn } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Scheduler } from './scheduler.ts';
import { Speaker } from './speaker.ts';

const STEP = 512;

function converse({
  pace = 'live',
  slowness = 1,
  translate = async ({ text, to }) => `${to}:${text}`,
  hear = {},
} = {}) {
  const events = [];
  const errors = [];
  const delays = [];
  const models = {
    scheduler: new Scheduler(),
    translator: { usesCores: true, translate },
    newVoiceDetector: () =>
      async function* (pcm) {
        yield { pcm, voice: pcm[0] ? 1 : 0, isSpeech: pcm[0] > 0 };
      },
    async recognize({ pcm }, signal) {
      for (let i = 0; i < slowness; i++) await turn();
      signal.throwIfAborted();
      const words = pcm.filter((sample, i) => i % STEP === 0 && sample >= 1);
      const heard = { text: `${words.join(' ')}.`, tokens: [], spoken: 'en', match: 'en' };
      return { ...heard, noSpeechProbability: 0, meanLogProbability: -0.1, ...hear };
    },
  };
  const speaker = new Speaker(
    models,
    {
      languages: () => ['en', 'ja', 'zh'],
      readLanguages: () => ['zh'],
      terms: () => [],
      onCaption: (caption) => events.push(caption),
      onDrop: (id) => events.push({ id, dropped: true }),
      onError: (error) => errors.push(error),
      onDelay: (stage, ms) => delays.push({ stage, ms }),
    },
    pace,
  );
  let steps = 0;
  let words = 0;
  async function play(count, sample) {
    for (let i = 0; i < count; i++) {
      await speaker.hear(new Float32Array(STEP).fill(sample()), 32 * steps++);
      await turn();
    }
  }
  return {
    events,
    errors,
    delays,
    speaker,
    speak: (count) => play(count, () => ++words),
    pause: (count) => play(count, () => 0),
    /** Too faint to hear, but the detector still calls it speech. */
    hush: (count) => play(count, () => 0.001),
    wordCount: () => words,
    lines: () =>
      [...new Map(events.map((event) => [event.id, event])).values()].sort((a, b) => a.offsetMs - b.offsetMs),
  };
}

test('whatever the pauses and the load, each word is in one final line, in order, with every translation', async () => {
  const turns = fc.array(fc.tuple(fc.integer({ min: 3, max: 500 }), fc.integer({ min: 1, max: 40 })), {
    minLength: 1,
    maxLength: 5,
  });
  await fc.assert(
    fc.asyncProperty(
      turns,
      fc.constantFrom('live', 'recorded'),
      fc.integer({ min: 0, max: 60 }),
      async (script, pace, slowness) => {
        const talk = converse({ pace, slowness });
        for (const [speech, silence] of script) {
          await talk.speak(speech);
          await talk.pause(silence);
        }
        await talk.speaker.flush();

        const words = talk.lines().flatMap((line) => line.sourceText.match(/\d+/g).map(Number));
        expect(words).toEqual(Array.from({ length: talk.wordCount() }, (_, i) => i + 1));
        for (const { id, sourceText, ...line } of talk.lines()) {
          expect(line).toMatchObject({
            isFinal: true,
            translations: { ja: `ja:${sourceText}`, zh: `zh:${sourceText}` },
          });
          const finality = talk.events.filter((event) => event.id === id).map((event) => event.isFinal);
          expect(finality).toEqual(finality.toSorted());
        }
        expect(talk.errors).toEqual([]);
      },
    ),
    { seed: 11, numRuns: 60 },
  );
});

test('partials come while the person talks, translated only into what is being read', async () => {
  const talk = converse();
  await talk.speak(60);
  expect(talk.events.length).toBeGreaterThan(2);
  expect(talk.events.every((event) => !event.isFinal)).toBe(true);
  expect(Object.keys(talk.events.at(-1).translations)).toEqual(['zh']);
});

test.each([1, 40])(
  'a breath does not end the line, and a pause does, when a reading takes %i steps',
  async (slowness) => {
    const talk = converse({ slowness });
    await talk.speak(50);
    await talk.pause(5);
    await talk.speak(50);
    await talk.pause(12);
    await talk.speak(50);
    await talk.speaker.flush();
    expect(talk.lines().map((line) => line.offsetMs)).toEqual([0, 117 * 32]);
  },
);

test('a short pause after half a sentence does not end the line, however late that is known', async () => {
  const talk = converse({ slowness: 40, hear: { text: 'We sent it to the' } });
  await talk.speak(50);
  await talk.pause(12);
  await talk.speak(50);
  await talk.speaker.flush();
  expect(talk.lines()).toMatchObject([{ isFinal: true }]);
});

test('speech that waits for the reading of a pause counts as backlog, and as its own line’s delay', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const { speak, pause, speaker, delays } = converse({ slowness: 100 });
  for (let sentence = 0; sentence < 2; sentence++) {
    await speak(10);
    await pause(12);
  }
  vi.advanceTimersByTime(4000);
  expect(speaker.backlogMs).toBe(4000);
  await speaker.flush();
  expect(speaker.backlogMs).toBe(0);
  expect(delays.filter(({ stage }) => stage === 'original').map(({ ms }) => ms)).toEqual([4288, 4288]);
});

test('the original is final before a slow translation arrives', async () => {
  const answers = [];
  const talk = converse({ translate: () => new Promise((resolve) => answers.push(resolve)) });
  await talk.speak(10);
  await talk.pause(12);
  expect(talk.lines()).toMatchObject([{ isFinal: true, translations: {} }]);
  answers[0]('译文');
  await turn();
  expect(talk.lines()[0].translations).toEqual({ zh: '译文' });
});

test('a translation that fails is marked as not coming, and the others still arrive', async () => {
  const talk = converse({ translate: async ({ to }) => (to === 'ja' ? Promise.reject(new Error('down')) : '译文') });
  await talk.speak(10);
  await talk.speaker.flush();
  expect(talk.lines()).toMatchObject([{ translations: { zh: '译文' }, untranslated: ['ja'] }]);
  expect(talk.errors).toHaveLength(1);
});

test('speech in another language is marked, and left untranslated', async () => {
  const talk = converse({ hear: { spoken: 'de', match: undefined } });
  await talk.speak(60);
  await talk.speaker.flush();
  expect(talk.events).toMatchObject([{ isFinal: true, sourceLanguage: 'und', uncertain: true }]);
  expect(talk.events[0].translations).toEqual({});
});

test('a partial that turns out to be noise is taken back', async () => {
  const hear = {};
  const talk = converse({ hear });
  await talk.speak(25);
  Object.assign(hear, { noSpeechProbability: 0.9, meanLogProbability: -2 });
  await talk.speaker.flush();
  expect(talk.events[0].isFinal).toBe(false);
  expect(talk.lines()).toEqual([{ id: talk.events[0].id, dropped: true }]);
});

test('the last reading starts as the sound dies away, before the detector reports a pause', async () => {
  const talk = converse();
  await talk.speak(10);
  await talk.hush(5);
  expect(talk.events.at(-1)).toMatchObject({ isFinal: false, sourceText: '1 2 3 4 5 6 7 8 9 10' });
  await talk.speak(2);
  await talk.speaker.flush();
  expect(talk.lines()).toMatchObject([{ isFinal: true, sourceText: '1 2 3 4 5 6 7 8 9 10 11 12.' }]);
});

test('partials still come when each reading outlasts the gap between two hushes', async () => {
  const talk = converse({ slowness: 25 });
  for (let word = 0; word < 12; word++) {
    await talk.speak(9);
    await talk.hush(1);
  }
  expect(talk.events.length).toBeGreaterThan(1);
});

test('a line is timed from the end of its speech, and only the translation that is read counts', async () => {
  const { speak, pause, speaker, delays } = converse();
  await speak(40);
  await pause(3);
  await speaker.flush();
  expect(delays.map(({ stage }) => stage)).toEqual(['ended', 'original', 'translated']);
  for (const { ms } of delays) expect(Math.round(ms)).toBeGreaterThanOrEqual(3 * 32);
});

test('audio that waits for a starved voice detector counts as backlog, until it is made up', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const { speaker, pause } = converse();
  const heard = speaker.hear(new Float32Array(STEP), 0);
  vi.advanceTimersByTime(4032);
  await heard;
  expect(speaker.backlogMs).toBe(4000);
  await pause(125);
  expect(speaker.backlogMs).toBe(0);
});
