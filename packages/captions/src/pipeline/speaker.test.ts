import { setImmediate as turn } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { LONGEST_BACKLOG_MS } from './backlog.ts';
import { babble, converse } from './testing/scripted-talk.ts';

test('whatever the pauses and the load, each word is in one final line, in order, with every translation', async () => {
  const phrase = fc.tuple(
    fc.oneof(fc.integer({ min: 1, max: 8 }), fc.integer({ min: 1, max: 70 })),
    fc.constantFrom('', '~', ',', '.'),
    fc.constantFrom(0, 64, 320, 900, 3000),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(phrase, { minLength: 1, maxLength: 6 }),
      fc.constantFrom('live', 'recorded'),
      fc.integer({ min: 0, max: 60 }),
      async (script, pace, slowness) => {
        const talk = converse({ pace, slowness });
        let count = 0;
        for (const [words, mark, pauseMs] of script) {
          await talk.say(babble(words, count + 1) + mark);
          await talk.pause(pauseMs);
          count += words;
        }
        await talk.speaker.flush();

        expect(talk.texts().join(' ').match(/w\d+/g).join(' ')).toBe(babble(count));
        for (const { id, sourceText, ...line } of talk.lines()) {
          expect(line).toMatchObject({
            isFinal: true,
            translations: { ja: `ja:${sourceText}`, zh: `zh:${sourceText}` },
          });
          const finality = talk.events.filter((event) => event.id === id).map((event) => event.isFinal);
          expect(finality).toEqual(finality.toSorted());
        }
        expect(Math.max(...talk.requests.map(({ clip }) => clip.pcm.length / 16))).toBeLessThan(20_000);
        expect([talk.errors, talk.gaps]).toEqual([[], []]);
      },
    ),
    { seed: 11, numRuns: 80 },
  );
}, 120_000);

test('partials come while the person talks, translated only into what is being read', async () => {
  const talk = converse();
  await talk.say(babble(20));
  expect(talk.events.length).toBeGreaterThan(2);
  expect(talk.events.every((event) => !event.isFinal)).toBe(true);
  expect(Object.keys(talk.events.at(-1).translations)).toEqual(['zh']);
});

test('speech that waits for the reading of a pause counts as backlog, and as its own line’s delay', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const { say, pause, speaker, delays } = converse({ slowness: 100 });
  for (const sentence of ['Yes.', 'No.']) {
    await say(sentence);
    await pause(384);
  }
  vi.advanceTimersByTime(4000);
  expect(speaker.backlogMs).toBe(4000);
  expect(speaker.unwrittenFromMs).toBe(0);
  await speaker.flush();
  expect([speaker.backlogMs, speaker.unwrittenFromMs]).toEqual([0, undefined]);
  expect(delays.filter(({ stage }) => stage === 'original').map(({ ms }) => ms)).toEqual([4288, 4288]);
});

test('a backlog is bounded, and every word that is given up lies in a marked gap', async () => {
  let release;
  const stuck = new Promise((resolve) => (release = resolve));
  const talk = converse({ hear: (recognition) => stuck.then(() => recognition) });
  const sentenceMs = 4 * 256 + 512;
  const sentences = Math.ceil((2 * LONGEST_BACKLOG_MS) / sentenceMs);
  for (let i = 0; i < sentences; i++) {
    await talk.say(`${babble(4, 4 * i)}?`);
    await talk.pause(512);
  }
  release();
  await talk.speaker.flush();

  const written = talk.texts().join(' ').match(/w\d+/g);
  expect(written.length * (sentenceMs / 4)).toBeLessThan(LONGEST_BACKLOG_MS + 2 * sentenceMs);
  for (let word = 0; word < 4 * sentences; word++) {
    const atMs = Math.floor(word / 4) * sentenceMs + (word % 4) * 256 + 128;
    const isMarked = talk.gaps.some(({ offsetMs, durationMs }) => atMs >= offsetMs && atMs <= offsetMs + durationMs);
    expect(isMarked || written.includes(`w${word}`), `w${word}`).toBe(true);
  }
});

test('speech that the recogniser fails on is marked as a gap', async () => {
  const talk = converse({ hear: () => Promise.reject(new Error('down')) });
  await talk.say(babble(4));
  await talk.speaker.flush();
  expect(talk.gaps).toEqual([{ offsetMs: 0, durationMs: 1024 }]);
  expect(talk.errors).toHaveLength(1);
});

test('the original is final before a slow translation arrives', async () => {
  let answer;
  const slow = new Promise((resolve) => (answer = resolve));
  const talk = converse({ translate: () => slow });
  await talk.say('Yes.');
  await talk.pause(384);
  expect(talk.lines()).toMatchObject([{ isFinal: true, translations: {} }]);
  answer('译文');
  await talk.speaker.flush();
  expect(talk.lines()[0].translations.zh).toBe('译文');
});

test('a translation that fails is marked as not coming, and the others still arrive', async () => {
  const talk = converse({ translate: async ({ to }) => (to === 'ja' ? Promise.reject(new Error('down')) : '译文') });
  await talk.say('Yes.');
  await talk.speaker.flush();
  expect(talk.lines()).toMatchObject([{ translations: { zh: '译文' }, untranslated: ['ja'] }]);
  expect(talk.errors).toHaveLength(1);
});

test('speech in another language is marked, and left untranslated', async () => {
  const talk = converse({ hear: (recognition) => ({ ...recognition, language: undefined }) });
  await talk.say(babble(8));
  await talk.speaker.flush();
  expect(talk.events).toMatchObject([{ isFinal: true, sourceLanguage: 'und', uncertain: true }]);
  expect(talk.events[0].translations).toEqual({});
});

test('the recogniser is told what the speaker reads at first, and then what they have been speaking', async () => {
  const talk = converse({ ownLanguage: 'ja' });
  for (let i = 0; i < 3; i++) {
    await talk.say('We agree.');
    await talk.pause(3000);
  }
  expect(Object.keys(talk.requests[0].habits)).toEqual(['ja']);
  const { habits, preceding } = talk.requests.at(-1);
  expect(habits.en).toBeGreaterThan(2 * habits.ja);
  expect(preceding).toEqual({ language: 'en', unheard: 'We agree. We agree.', overlap: '' });
});

test('a partial that turns out to be noise is taken back', async () => {
  let isNoise = false;
  const talk = converse({ hear: (recognition) => (isNoise ? undefined : recognition) });
  await talk.say(babble(3));
  isNoise = true;
  await talk.speaker.flush();
  expect(talk.events).toMatchObject([{ isFinal: false }, { id: talk.events[0].id, dropped: true }]);
});

test('the last reading starts as the sound dies away, before the detector reports a pause', async () => {
  const talk = converse();
  await talk.say('Good');
  await talk.hush(160);
  expect(talk.events.at(-1)).toMatchObject({ isFinal: false, sourceText: 'Good' });
  await talk.say('morning');
  await talk.speaker.flush();
  expect(talk.lines()).toMatchObject([{ isFinal: true, sourceText: 'Good morning.' }]);
});

test('partials still come when each reading outlasts the gap between two hushes', async () => {
  const talk = converse({ slowness: 25 });
  for (let word = 0; word < 12; word++) {
    await talk.say(`w${word}`);
    await talk.hush(32);
  }
  expect(talk.events.length).toBeGreaterThan(1);
});

test('a line is timed from the end of its speech, and only the translation that is read counts', async () => {
  const { say, pause, speaker, delays } = converse();
  await say(babble(5));
  await pause(96);
  await speaker.flush();
  await turn();
  expect(delays.map(({ stage }) => stage)).toEqual(['ended', 'original', 'translated']);
  for (const { ms } of delays) expect(Math.round(ms)).toBeGreaterThanOrEqual(96);
});

test('audio that waits for a starved voice detector counts as backlog, until it is made up', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const { speaker, pause } = converse();
  const heard = speaker.hear(new Float32Array(512), 0);
  vi.advanceTimersByTime(4032);
  await heard;
  expect(speaker.backlogMs).toBe(4000);
  await pause(4000);
  expect(speaker.backlogMs).toBe(0);
});
