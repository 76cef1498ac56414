import { expect, test } from 'vitest';
import { testServers } from '../../testing/test-server.ts';
import { LAPSES_AFTER_MS } from './outages.ts';

const start = testServers();
const never = () => new Promise(() => {});
const gapsIn = ({ lines }) => lines.filter(({ gap }) => gap).map(({ offsetMs, gap }) => [offsetMs, gap.durationMs]);

async function call() {
  const mvm = await start();
  const meeting = await mvm.meeting();
  const guest = await mvm.enter(meeting);
  const speakerId = guest.participant.id;
  const nowMs = () => mvm.clock.now() - Date.parse(meeting.startedAt);
  /** The captioner reports that it has heard the guest's microphone up to now. */
  const hear = (fields = {}, { captioner } = mvm) =>
    captioner.emit('hearing', meeting.id, { sinceMs: 0, untilMs: nowMs(), speakerIds: [speakerId], ...fields });
  const history = (server = mvm) => server.ok('captionHistory', { id: meeting.id, token: meeting.hostToken });
  const behindFrom = (fromMs) => ({ unwritten: { speakerId, fromMs } });
  return { mvm, meeting, guest, speakerId, hear, history, behindFrom };
}

test('an ordinary meeting has no gap, though its captioner joins a moment late and takes a while over the last words', async () => {
  const { mvm, meeting, guest, hear, history, behindFrom } = await call();
  mvm.captioner.status = 'starting';
  await guest.send('participant.update', { micOn: true });
  await mvm.clock.advance(1000);
  mvm.captioner.status = 'ready';
  for (let second = 1; second < 20; second++) {
    hear({ sinceMs: 1000, ...(second % 3 === 0 && behindFrom(second * 1000 - 500)) });
    await mvm.clock.advance(1000);
  }
  expect(await history()).toEqual({ lines: [], cursor: 0, more: false });
  mvm.captioner.lastWords = async () => {
    await mvm.clock.advance(5000);
    hear({ sinceMs: 1000, untilMs: 20_000 });
  };
  await meeting.asHost('endMeeting');
  expect(await history()).toEqual({ lines: [], cursor: 0, more: false });
  expect(mvm.logs).toEqual([]);
});

test('nothing is missed while every microphone is off, or one is said to be on and the room has no sound', async () => {
  const { mvm, meeting, guest, hear, history } = await call();
  hear({ speakerIds: [] });
  mvm.captioner.status = 'starting';
  await mvm.clock.advance(30_000);
  hear({ sinceMs: 30_000, speakerIds: [] });
  await guest.send('participant.update', { micOn: true });
  await mvm.clock.advance(1000);
  mvm.captioner.status = 'ready';
  await mvm.clock.advance(30_000);
  hear({ sinceMs: 30_000, speakerIds: [] });
  await meeting.asHost('endMeeting');
  expect((await history()).lines).toEqual([]);
});

test('a captioner’s restart is one gap, from the speech that it had in hand, which nobody can revise', async () => {
  const { mvm, guest, speakerId, hear, behindFrom } = await call();
  await mvm.clock.advance(10_000);
  hear(behindFrom(4000));
  await mvm.clock.advance(6000);
  hear({ sinceMs: 16_000 });

  await expect.poll(() => guest.heard('caption.final')).toHaveLength(1);
  const [line] = await guest.heard('caption.final');
  expect(line).toMatchObject({ offsetMs: 4000, gap: { durationMs: 12_000, everyone: true } });
  // What a client that knows no gaps shows.
  expect(line).toMatchObject({ speakerParticipantId: speakerId, sourceText: '[…]', uncertain: true });
  expect(await guest.send('caption.withdraw', { lineId: line.id })).toMatchObject({ code: 'line_not_found' });
});

test('while there are no captions, an open microphone’s gap is shown and grows, up to the end', async () => {
  const { mvm, meeting, guest, history } = await call();
  mvm.captioner.status = 'unavailable';
  await mvm.clock.advance(60_000);
  await guest.send('participant.update', { micOn: true });
  await mvm.clock.advance(1000);
  await mvm.clock.advance(LAPSES_AFTER_MS);
  expect(gapsIn(await history())).toEqual([[60_000, 1000 + LAPSES_AFTER_MS]]);
  await mvm.clock.advance(5000);
  await meeting.asHost('endMeeting');
  expect(gapsIn(await history())).toEqual([[60_000, 6000 + LAPSES_AFTER_MS]]);
});

test('a stop during a backlog marks and logs what is lost, and the gap ends when the meeting is heard again', async () => {
  const { mvm, hear, history, behindFrom } = await call();
  await mvm.clock.advance(30_000);
  hear(behindFrom(12_000));
  mvm.captioner.lastWords = never;
  const restarted = await mvm.restart(5000);
  expect(mvm.logs.map((line) => JSON.parse(line))).toMatchObject([{ seconds: 18 }]);
  expect(gapsIn(await history(restarted))).toEqual([[12_000, 18_000]]);
  hear({ sinceMs: 35_000 }, restarted);
  await expect.poll(async () => gapsIn(await history(restarted))).toEqual([[12_000, 23_000]]);
});

async function endedInBacklog() {
  const scene = await call();
  await scene.mvm.clock.advance(30_000);
  scene.hear(scene.behindFrom(12_000));
  let finish;
  const lastWords = new Promise((resolve) => (finish = resolve));
  scene.mvm.captioner.lastWords = () => lastWords;
  await scene.meeting.asHost('endMeeting');
  return { ...scene, finish };
}

test('after the end, the history says that it is still transcribing until the last line is in it', async () => {
  const { mvm, guest, hear, history, behindFrom, finish } = await endedInBacklog();
  for (let round = 0; round < 3; round++) {
    await mvm.clock.advance(LAPSES_AFTER_MS / 2);
    hear({ untilMs: 30_000, ...behindFrom(12_000) });
    expect(await mvm.ok('captionHistory', guest)).toMatchObject({ lines: [], transcribing: true });
  }
  const line = mvm.captioner.say(guest.participant, 'At last');
  hear({ untilMs: 30_000 });
  finish();
  await expect.poll(history).toEqual({ lines: [line], cursor: expect.any(Number), more: false });
});

test('if whoever was still transcribing falls silent, the rest becomes a gap', async () => {
  const { mvm, history, finish } = await endedInBacklog();
  await mvm.clock.advance(LAPSES_AFTER_MS);
  const page = await history();
  expect([gapsIn(page), page.transcribing]).toEqual([[[12_000, 18_000]], undefined]);
  finish();
});
