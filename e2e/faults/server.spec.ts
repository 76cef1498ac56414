import { setTimeout as sleep } from 'node:timers/promises';
import { apiAt } from '../../bench/api.ts';
import { holdMeeting, SETTLE_MS } from '../../bench/captions/meeting.ts';
import { processTree } from '../../bench/processes.ts';
import { expectToSeeAndHear, joinCall } from '../support/call.ts';
import { say } from '../support/chat.ts';
import { expect, test } from '../support/fixtures.ts';
import { button } from '../support/hosting.ts';
import { TABLET } from '../support/lan-call.ts';
import { pidOf, slowDown, survivorsOf } from '../support/processes.ts';
import { english, saying } from '../support/speech.ts';
import { busyGuest } from './busy-guest.ts';
import { gapsAround } from './gaps.ts';
import { lightweight } from './lightweight.ts';
import { CLOSELY, IS_LONG_RUN, stopwatch } from './timing.ts';
import { untilLive, untilNotLive, watchScreen } from './watching.ts';

const KILLS = Number(process.env.KILLS ?? (IS_LONG_RUN ? 20 : 2));
/** With 20 kills, this stays under a meeting's limit of files, towards which broken uploads count for a while. */
const UPLOADS_PER_KILL = 4;

/** Does something again and again. The result stops that, and gives how often it was done. */
function repeat(pauseMs, action) {
  let isStopped = false;
  const done = (async () => {
    let count = 0;
    for (; !isStopped; await sleep(pauseMs)) await action(count++);
    return count;
  })();
  return () => {
    isStopped = true;
    return done;
  };
}

const numbered = (length, write) => Array.from({ length }, (_, number) => write(number));

test(`killed ${KILLS} times amid chat, the note, uploads and speech, the server loses and repeats nothing`, async ({
  server,
  openPerson,
}) => {
  test.setTimeout((KILLS + 4) * 60_000);
  const meeting = await apiAt(server.url).liveMeeting('Crashes', ['en', 'ja']);
  const busy = await busyGuest(server.url, meeting);
  const { confirmed } = busy;
  const person = { ...TABLET, ...lightweight() };
  const pages = await Promise.all([{ ...person, ...(await saying('en.wav', 1)) }, person].map(openPerson));
  const [talker, typist] = pages;
  await Promise.all([joinCall(talker, meeting.code, 'Sam'), joinCall(typist, meeting.code, 'Yuki')]);
  await button(talker, 'Chat').click();
  await button(typist, 'Files').click();
  await typist.getByRole('button', { name: 'Shared note' }).click();
  await typist.getByRole('textbox', { name: 'Shared note' }).click();

  const seats = async () => (await busy.read('participants')).map(({ id, status }) => ({ id, status }));
  const seatsBefore = await seats();
  const talkerSaw = await watchScreen(talker);
  const untilCaptioned = () => expect.poll(() => confirmed.lines.size, CLOSELY).toBeGreaterThan(confirmed.lines.size);
  const [message, word] = [(number) => `#${number}`, (number) => `${number},`];
  const writers = [
    repeat(1500, (number) => say(talker, message(number))),
    repeat(250, (number) => typist.keyboard.insertText(word(number))),
  ];
  const stopWriting = () => Promise.all(writers.map((stop) => stop()));

  try {
    for (let kill = 1; kill <= KILLS; kill++) {
      // The other kills come sooner, when the models may still be loading.
      if (kill % 4 === 1) await untilCaptioned();
      const processes = processTree(server.pid);
      const stopChatting = repeat(0, busy.chat);
      const uploads = numbered(UPLOADS_PER_KILL, (number) => sleep(number * 15).then(busy.upload));
      await uploads[kill % 2];
      await server.end('SIGKILL');
      const note = stopwatch(`Kill ${kill}`);
      const chatted = stopChatting();
      server.startAgain();
      await Promise.all(pages.map(untilNotLive));
      await Promise.all(pages.map(untilLive));
      note('everyone back');
      await Promise.all([chatted, ...uploads]);
      await expect.poll(() => survivorsOf(processes)).toEqual([]);
    }
    const [messages, words] = await stopWriting();

    await test.step('everyone has their seat, and the call and captions work', async () => {
      await untilCaptioned();
      await Promise.all(pages.map(expectToSeeAndHear));
      expect(await seats()).toEqual(seatsBefore);
      expect((await talkerSaw()).tiles).toEqual([2]);
    });

    await test.step('each message is there once, in order', async () => {
      const texts = async (pattern) =>
        (await busy.history('chat'))
          .sort((a, b) => a.position - b.position)
          .map(({ text }) => text)
          .filter((text) => pattern.test(text));
      await expect.poll(() => texts(/^#/)).toEqual(numbered(messages, message));
      expect(await texts(/^\d/)).toEqual(confirmed.messages);
      expect(confirmed.messages.length).toBeGreaterThan(KILLS);
    });

    await test.step('the note is what was typed, and never went back to an earlier version', async () => {
      const text = async () => JSON.parse((await busy.read('note')).contentJson).content[0].content[0].text;
      await expect.poll(text).toBe(numbered(words, word).join(''));
      expect(confirmed.noteVersions).toEqual([...new Set(confirmed.noteVersions)].sort((a, b) => a - b));
    });

    await test.step('each file is there once and whole', async () => {
      const ids = (files) => files.map(({ id }) => id).sort();
      expect(ids(await busy.read('files'))).toEqual(ids(confirmed.files));
      for (const { id, bytes } of confirmed.files) expect((await busy.download(id)).equals(bytes)).toBe(true);
    });

    await test.step('each final line that was shown is in the transcript, once', async () => {
      const shown = [...confirmed.lines.values()];
      const stored = await busy.history('captions');
      for (const { id, sourceText } of shown) {
        expect(stored.filter((line) => line.id === id)).toMatchObject([{ sourceText }]);
      }
      const awaitsTranslation = ({ translations, untranslated, uncertain }) =>
        !uncertain && !untranslated && Object.keys(translations).length === 0;
      const unfinished = async () =>
        (await busy.history('captions')).filter(
          (line) => shown.some(({ id }) => id === line.id) && awaitsTranslation(line),
        );
      await expect.poll(unfinished, CLOSELY).toEqual([]);
      const counts = `${messages + confirmed.messages.length} messages, ${words} edits, ${confirmed.files.length} files`;
      console.log(`Kept through ${KILLS} kills: ${counts} and ${shown.length} lines`);
    });
  } finally {
    busy.close();
    await stopWriting();
  }
});

test('on SIGTERM the line being spoken is finished and stored, and every process ends', async ({ server }) => {
  await server.ready();
  const meeting = await holdMeeting(server.url, ['en', 'ja']);
  const { microphone } = await meeting.addSpeaker();
  await expect(async () => {
    microphone.play(english);
    await expect.poll(() => meeting.arrivals.at(-1)?.line.isFinal, { timeout: 8000 }).toBe(true);
  }).toPass();
  const earlier = new Set(meeting.arrivals.map(({ line }) => line.id));
  const processes = processTree(server.pid);

  // Before the sentence is over, so that only the stop can have ended the line.
  const timeOf = microphone.play(english);
  await sleep(timeOf(0.85 * english.length) - performance.now());
  const note = stopwatch('SIGTERM');
  expect(await server.end('SIGTERM')).toBe(0);
  await expect.poll(() => survivorsOf(processes), CLOSELY).toEqual([]);
  note('every process ended');

  server.startAgain();
  await Promise.all([meeting.close(), server.ready()]);
  const { lines } = await apiAt(server.url).call('captionHistory', { id: meeting.id, token: meeting.hostToken });
  // The restart itself is a gap, as the microphone was open.
  expect(lines.findLast(({ id, gap }) => !gap && !earlier.has(id))).toMatchObject({
    sourceText: expect.stringMatching(/^The price/),
    translations: { ja: expect.any(String) },
  });
});

if (IS_LONG_RUN) {
  test('on SIGTERM in a backlog, it stops in time, and all that was said is written down or marked', async ({
    server,
  }) => {
    test.slow();
    await server.ready();
    const meeting = await holdMeeting(server.url, ['en', 'ja']);
    const { microphone } = await meeting.addSpeaker();
    await sleep(SETTLE_MS);
    const processes = processTree(server.pid);
    const stopSlowing = slowDown(pidOf(server, 'recogniser'));
    const timeOf = microphone.play(Float32Array.from(numbered(4, () => [...english]).flat()));
    const lastWordsAt = timeOf(3.5 * english.length);
    await sleep(timeOf(4 * english.length) - performance.now());
    expect(meeting.statuses).toContain('behind');
    expect(await server.end('SIGTERM')).toBe(0);
    await stopSlowing();
    await expect.poll(() => survivorsOf(processes), CLOSELY).toEqual([]);

    server.startAgain();
    await Promise.all([meeting.close(), server.ready()]);
    const { lines } = await apiAt(server.url).call('captionHistory', { id: meeting.id, token: meeting.hostToken });
    expect(gapsAround(lines, meeting, lastWordsAt)).not.toEqual([]);
  });
}
