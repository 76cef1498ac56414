// Speech on real LiveKit tracks, through the real models, to a viewer's socket. No browser is needed.
import { setTimeout as sleep } from 'node:timers/promises';
import { clipPath, readAll } from '@mvm/captions/testing';
import { holdMeeting } from '../bench/captions/meeting.ts';
import { processTree } from '../bench/processes.ts';
import { expect, test } from './support/fixtures.ts';

const [english, japanese] = [await readAll(clipPath('en.wav')), await readAll(clipPath('ja.wav'))];
const PRICE = { sourceLanguage: 'en', sourceText: expect.stringMatching(/price is a little too high/i) };

test('every line arrives: from two at once, through the death of each process, and at the very end', async ({
  server,
}) => {
  const meeting = await holdMeeting(server.url, ['en', 'ja']);
  const [first, second] = [await meeting.addSpeaker(), await meeting.addSpeaker()];
  const kill = (name) =>
    process.kill(processTree(server.pid).find(({ command }) => command.includes(name)).pid, 'SIGKILL');
  const arrived = (speaker) =>
    meeting.arrivals.map(({ line }) => line).filter((line) => line.speakerParticipantId === speaker.id);
  const translated = (speaker) =>
    arrived(speaker).findLast((line) => line.isFinal && Object.keys(line.translations).length > 0);
  const forget = () => meeting.arrivals.splice(0);
  const untilCaptioned = async (speaker) => {
    await expect(async () => {
      speaker.microphone.play(english);
      await expect.poll(() => translated(speaker), { timeout: 8000 }).toMatchObject(PRICE);
    }).toPass({ timeout: 60_000 });
    forget();
  };

  await test.step('two people at once each get their own line', async () => {
    await untilCaptioned(second);
    first.microphone.play(english);
    second.microphone.play(japanese);
    await expect.poll(() => translated(first)).toMatchObject(PRICE);
    await expect
      .poll(() => translated(second))
      .toMatchObject({ sourceLanguage: 'ja', sourceText: expect.stringContaining('天気') });
  });

  await test.step('the utterance in hand survives both models being killed', async () => {
    forget();
    first.microphone.play(english);
    await expect.poll(() => arrived(first).length, { intervals: [20] }).toBeGreaterThan(0);
    kill('recognizer-process');
    kill('model-process');
    await expect.poll(() => translated(first), { timeout: 40_000 }).toMatchObject(PRICE);
  });

  await test.step('captions come back unaided after the captioner is killed', async () => {
    forget();
    kill('captioner-process');
    await untilCaptioned(first);
  });

  await test.step('words spoken as the meeting ends are still captioned', async () => {
    const timeOf = first.microphone.play(english);
    await sleep(timeOf(english.length) - performance.now());
    await meeting.end();
    await expect
      .poll(() => translated(first))
      .toMatchObject({ sourceText: expect.stringMatching(/price is a little/i) });
  });
  await meeting.close();
});
