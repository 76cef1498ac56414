// Speech on real LiveKit tracks, through the real models, to a viewer's socket.
import { setTimeout as sleep } from 'node:timers/promises';
import { clipPath, readAll } from '@mvm/captions/testing';
import { holdMeeting } from '../bench/captions/meeting.ts';
import { processTree } from '../bench/processes.ts';
import { joinCall } from './support/call.ts';
import { expect, test } from './support/fixtures.ts';
import { button } from './support/hosting.ts';

const [english, japanese] = [await readAll(clipPath('en.wav')), await readAll(clipPath('ja.wav'))];
const PRICE = { sourceLanguage: 'en', sourceText: expect.stringMatching(/^The price is a little too high/) };

test('every line arrives: from two at once, through the death of each process, and at the very end', async ({
  server,
}) => {
  const meeting = await holdMeeting(server.url, ['en', 'ja']);
  const [first, second] = [await meeting.addSpeaker(), await meeting.addSpeaker()];
  const kill = (name, signal = 'SIGKILL') =>
    process.kill(processTree(server.pid).find(({ command }) => command.includes(name)).pid, signal);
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

  await test.step('a line that is late is announced, and still arrives', async () => {
    forget();
    kill('recognizer-process', 'SIGSTOP');
    first.microphone.play(english);
    await expect.poll(() => meeting.statuses.at(-1)).toBe('behind');
    kill('recognizer-process', 'SIGCONT');
    await expect.poll(() => translated(first)).toMatchObject(PRICE);
    await expect.poll(() => meeting.statuses.at(-1)).toBe('ready');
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
    meeting.statuses.length = 0;
    kill('captioner-process');
    await untilCaptioned(first);
    expect(meeting.statuses.slice(0, 2)).toEqual(['starting', 'ready']);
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

test('nothing said while muted is captioned, and the first word after unmuting is', async ({ server, openPerson }) => {
  const meeting = await holdMeeting(server.url, ['en', 'ja']);
  const page = await openPerson();
  // Chromium's own fake microphone can't be told when to speak.
  await page.addInitScript(() => {
    const context = new AudioContext();
    const microphone = new MediaStreamAudioDestinationNode(context);
    const capture = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async ({ audio, video }) =>
      new MediaStream([
        ...(audio ? microphone.stream.clone().getTracks() : []),
        ...(video ? (await capture({ video })).getTracks() : []),
      ]);
    globalThis.say = async (samples) => {
      const buffer = new AudioBuffer({ length: samples.length, sampleRate: 16_000 });
      buffer.copyToChannel(Float32Array.from(samples), 0);
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(microphone);
      await context.resume();
      source.start();
      await new Promise((resolve) => (source.onended = resolve));
    };
  });
  const say = (pcm) => page.evaluate((samples) => globalThis.say(samples), [...pcm]);
  const finals = () => meeting.arrivals.map(({ line }) => line).filter((line) => line.isFinal);

  await joinCall(page, meeting.code, 'Sam');
  await expect(async () => {
    await say(english);
    await expect.poll(() => finals().at(-1), { timeout: 8000 }).toMatchObject(PRICE);
  }).toPass({ timeout: 60_000 });
  const earlier = new Set(finals().map(({ id }) => id));

  await button(page, 'Turn off microphone').click();
  await expect(button(page, 'Turn on microphone')).toBeVisible();
  await say(japanese);
  await button(page, 'Turn on microphone').click();
  await say(english);
  await expect.poll(() => finals().find(({ id }) => !earlier.has(id))).toMatchObject(PRICE);
  await meeting.close();
});
