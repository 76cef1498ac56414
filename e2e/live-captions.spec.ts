// Speech on real LiveKit tracks, through the real models, to a viewer's socket.
import { setTimeout as sleep } from 'node:timers/promises';
import { holdMeeting } from '../bench/captions/meeting.ts';
import { joinCall } from './support/call.ts';
import { expect, test } from './support/fixtures.ts';
import { button } from './support/hosting.ts';
import { pidOf, slowDown } from './support/processes.ts';
import { english, giveVoice, japanese, PRICE } from './support/speech.ts';

test('every line arrives: from two at once, through the death of each process, and at the very end', async ({
  server,
}) => {
  const meeting = await holdMeeting(server.url, ['en', 'ja']);
  const [first, second] = [await meeting.addSpeaker(), await meeting.addSpeaker()];
  const kill = (part) => process.kill(pidOf(server, part), 'SIGKILL');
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

  await test.step('someone who hangs up in mid-sentence has their line finished', async () => {
    forget();
    const timeOf = second.microphone.play(english);
    await sleep(timeOf(0.8 * english.length) - performance.now());
    await second.microphone.close();
    await expect.poll(() => arrived(second).at(-1)).toMatchObject({ isFinal: true });
  });

  await test.step('a line that is late is announced, and still arrives', async () => {
    forget();
    const speedUp = slowDown(pidOf(server, 'recogniser'));
    first.microphone.play(english);
    await expect
      .poll(() => meeting.statuses.at(-1))
      .toBe('behind')
      .finally(speedUp);
    await expect.poll(() => translated(first)).toMatchObject(PRICE);
    await expect.poll(() => meeting.statuses.at(-1)).toBe('ready');
  });

  await test.step('the utterance in hand survives both models being killed', async () => {
    forget();
    first.microphone.play(english);
    await expect.poll(() => arrived(first).length, { intervals: [20] }).toBeGreaterThan(0);
    kill('recogniser');
    kill('translator');
    await expect.poll(() => translated(first), { timeout: 40_000 }).toMatchObject(PRICE);
    await expect.poll(() => meeting.statuses.at(-1), { timeout: 40_000 }).toBe('ready');
  });

  await test.step('captions come back unaided after the captioner is killed', async () => {
    forget();
    meeting.statuses.length = 0;
    kill('captioner');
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
  const say = await giveVoice(page);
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

  await test.step('muting in mid-sentence finishes the line', async () => {
    const before = new Set(finals().map(({ id }) => id));
    const newest = () => meeting.arrivals.findLast(({ line }) => !before.has(line.id))?.line;
    await say(english.subarray(0, 0.75 * english.length));
    await button(page, 'Turn off microphone').click();
    await expect.poll(newest).toMatchObject({ isFinal: true });
  });
  await meeting.close();
});
