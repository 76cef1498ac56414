// Each process under the server is killed or hung, during a call in which someone keeps talking.
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { apiAt } from '../../bench/api.ts';
import { holdMeeting, SETTLE_MS } from '../../bench/captions/meeting.ts';
import { expectToSeeAndHear, joinCall } from '../support/call.ts';
import { test as base, expect } from '../support/fixtures.ts';
import { PARTS, pidOf } from '../support/processes.ts';
import { english, PRICE, saying } from '../support/speech.ts';
import { gapsAround } from './gaps.ts';
import { lightweight } from './lightweight.ts';
import { CLOSELY, IS_LONG_RUN, stopwatch } from './timing.ts';
import { untilLive, watchScreen } from './watching.ts';

const SIGNALS = { killed: 'SIGKILL', hung: 'SIGSTOP' };
const FAULTS = IS_LONG_RUN
  ? PARTS.flatMap((part) => Object.keys(SIGNALS).map((fate) => ({ part, fate })))
  : [{ part: 'LiveKit', fate: 'hung' }];
const TRANSLATED = { ...PRICE, isFinal: true, translations: { ja: expect.any(String) } };

const test = base.extend({
  call: async ({ server, openPerson }, use) => {
    test.slow();
    const meeting = await holdMeeting(server.url, ['en', 'ja']);
    const { socket: writer } = await apiAt(server.url).enter(meeting.code, 'Writer');
    const person = lightweight();
    const [speaker, viewer] = await Promise.all(
      [{ ...person, ...(await saying('en.wav', 2)) }, person].map(openPerson),
    );
    await Promise.all([joinCall(speaker, meeting.code, 'Sam'), joinCall(viewer, meeting.code, 'Yuki')]);
    /** Waits for the whole of a sentence that has not been begun yet. */
    async function untilCaptioned() {
      const lines = () => meeting.arrivals.map(({ line }) => line);
      const earlier = new Set(lines().map(({ id }) => id));
      await expect
        .poll(() => lines().filter(({ id }) => !earlier.has(id)), CLOSELY)
        .toContainEqual(expect.objectContaining(TRANSLATED));
    }
    const unseen = ['The weather is good today.', 'My friend is a doctor.', 'I like cats.', 'This is my book.'];
    /** The repeated sentence's translation is remembered, so only a new one shows that the translator works. */
    async function expectNewTranslation() {
      const message = { id: randomUUID(), text: unseen.pop() };
      let translation;
      writer.on('chat.message', ({ id, translations }) => id === message.id && (translation = translations.ja));
      await writer.emitWithAck('chat.send', message);
      await expect.poll(() => translation, CLOSELY).toBeTruthy();
    }
    await untilCaptioned();
    await use({ meeting, speaker, viewer, untilCaptioned, expectNewTranslation });
    writer.close();
    await meeting.end();
    await meeting.close();
  },
});

test('when a process dies or hangs, people are told, and all works again unaided', async ({ server, call }) => {
  test.setTimeout((FAULTS.length + 2) * 120_000);
  const { meeting, speaker, viewer, untilCaptioned, expectNewTranslation } = call;

  for (const { part, fate } of FAULTS) {
    await test.step(`${part} ${fate}`, async () => {
      const seen = await watchScreen(viewer);
      const pids = PARTS.map((each) => pidOf(server, each));
      meeting.statuses.length = 0;
      process.kill(pidOf(server, part), SIGNALS[fate]);
      const note = stopwatch(`${part} ${fate}`);

      await expect.poll(() => meeting.statuses, CLOSELY).toContain('starting');
      note('status shown');
      await expect.poll(() => meeting.statuses.at(-1), CLOSELY).toMatch(/ready|behind/);
      const notice = part === 'LiveKit' ? 'Reconnecting…' : 'Captions are starting…';
      await expect.poll(async () => (await seen()).notices, CLOSELY).toContain(notice);
      await Promise.all([speaker, viewer].map(untilLive));
      note('working again');

      await untilCaptioned();
      await Promise.all([speaker, viewer].map(expectToSeeAndHear));
      expect((await seen()).tiles, 'nobody seemed to come or go').toHaveLength(1);
      const replaced = PARTS.filter((each, index) => pidOf(server, each) !== pids[index]);
      expect(replaced).toEqual(part === 'captioner' ? ['captioner', 'recogniser', 'translator'] : [part]);
      if (replaced.includes('translator')) await expectNewTranslation();
    });
  }
});

if (IS_LONG_RUN) {
  test('what is said while the captioner restarts is marked as one gap, and nothing else is', async ({ server }) => {
    test.slow();
    const meeting = await holdMeeting(server.url, ['en', 'ja']);
    const { microphone } = await meeting.addSpeaker();
    const history = () => apiAt(server.url).call('captionHistory', { id: meeting.id, token: meeting.hostToken });
    const written = async () => (await history()).lines.filter(({ gap }) => !gap).length;
    async function sayAndWait() {
      const before = await written();
      await sleep(SETTLE_MS);
      microphone.play(english);
      await expect.poll(written, CLOSELY).toBeGreaterThan(before);
    }
    await sayAndWait();

    meeting.statuses.length = 0;
    process.kill(pidOf(server, 'captioner'), 'SIGKILL');
    const missedAt = microphone.play(english)(english.length / 4);
    await expect.poll(() => meeting.statuses.join(), CLOSELY).toMatch(/starting.*ready/);
    await sayAndWait();
    await meeting.end();
    await meeting.close();

    await expect.poll(async () => (await history()).transcribing, CLOSELY).toBeUndefined();
    const { lines } = await history();
    expect(gapsAround(lines, meeting, missedAt)).toMatchObject([{ gap: { everyone: true } }]);
    expect(lines.filter(({ gap }) => gap)).toHaveLength(1);
  });

  test('sharing one core with 40 endless loops shows as behind, and is not taken for hung', async ({
    server,
    call,
  }) => {
    test.skip(process.platform !== 'linux', 'It takes taskset.');
    const pids = PARTS.map((part) => pidOf(server, part));
    const [cores] = /\S+$/m.exec(execFileSync('taskset', ['-cp', `${server.pid}`], { encoding: 'utf8' }));
    const core = `${parseInt(cores)}`;
    const moveTo = (list) => pids.forEach((pid) => execFileSync('taskset', ['-acp', list, `${pid}`]));
    call.meeting.statuses.length = 0;
    moveTo(core);
    const loop = ['-c', core, 'timeout', '15', 'sh', '-c', 'while :; do :; done'];
    for (let count = 0; count < 40; count++) spawn('taskset', loop);
    await sleep(15_000);
    moveTo(cores);
    await call.untilCaptioned();
    expect(call.meeting.statuses).toContain('behind');
    expect(PARTS.map((part) => pidOf(server, part))).toEqual(pids);
  });
}
