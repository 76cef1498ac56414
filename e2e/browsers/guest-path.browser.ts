import { clipPath } from '@mvm/captions/testing';
import type { APIRequestContext, Page } from '@playwright/test';
import { expectToSeeAndHear, joinCall } from '../support/call.ts';
import { say } from '../support/chat.ts';
import { test as base, expect } from '../support/fixtures.ts';
import { button, newHost } from '../support/hosting.ts';
import { editor, openNote } from '../support/note.ts';
import { pdfOf } from '../support/sample-files.ts';
import { saying } from '../support/speech.ts';
import { type Desk, newDesk } from './desk.ts';
import { openFirefox } from './firefox.ts';
import { type Guest, guestAt } from './guest.ts';
import { startSoundCard } from './sound-card.ts';
import { openWebKit } from './webkit.ts';

const PRICE = /price is/i;

type Meeting = Awaited<ReturnType<typeof openMeeting>>;

/** Its host, in Chromium, says "The price is a little too high…" again and again. */
async function openMeeting(request: APIRequestContext, host: Page, serverUrl: string) {
  const account = await newHost(request);
  const { id, code } = await account.create();
  await account.send('POST', `/meetings/${id}/start`);
  await account.open(host);
  await joinCall(host, code, 'Sam');
  const transcript = async () => JSON.stringify(await account.send('GET', `/meetings/${id}/captions`));

  return {
    host,
    link: `${serverUrl}/j/${code}`,
    /** Once the transcript has their sentence. */
    async hush() {
      await expect.poll(transcript).toMatch(PRICE);
      await button(host, 'Turn off microphone').click();
    },
    end: () => account.send('POST', `/meetings/${id}/end`),
  };
}

const test = base.extend<{ desk: Desk; meeting: Meeting }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  desk: async ({}, use) => {
    const desk = await newDesk();
    await use(desk);
    await desk.clear();
  },
  meeting: async ({ request, openPerson, server }, use) =>
    use(await openMeeting(request, await openPerson(await saying('en.wav')), server.url)),
});

test.use({ settings: { MVM_TRANSLATOR: 'none' } });

async function reachPrejoin(guest: Guest, link: string) {
  await guest.open(link);
  await guest.type('Your name', 'Aiko');
  await guest.picture('1-join');
  await guest.press('Continue');
  await guest.sees('What is said here is captioned');
}

/** Runs in the guest's page. */
function presentedPage() {
  const canvas = document.querySelector('iframe')?.contentDocument?.querySelector('canvas');
  const pixels = canvas?.getContext('2d').getImageData(0, 0, canvas.width, canvas.height).data;
  return { text: canvas?.textContent, hasInk: pixels?.some((red, at) => at % 4 === 0 && red < 100) };
}

async function takePart(guest: Guest, { host, end }: Meeting) {
  await test.step('chat', async () => {
    await guest.press('Chat');
    await guest.type('Message', 'Is the price final?\n');
    await host.getByRole('button', { name: /^Chat/ }).click();
    await expect(host.getByTestId('chat-text')).toHaveText('Is the price final?');
    await say(host, 'Not yet.');
    await guest.sees('Not yet.');
    await guest.picture('4-chat');
    await Promise.all([guest.press('Close chat'), button(host, 'Close chat').click()]);
  });

  await test.step('the note', async () => {
    await openNote(host);
    await guest.press('Files');
    await guest.press('Shared note');
    await guest.type('Shared note', 'Ask about delivery\nThen sign');
    await expect(editor(host).locator('p')).toHaveText(['Ask about delivery', 'Then sign']);
    await editor(host).press('ControlOrMeta+End');
    await editor(host).pressSequentially(' on Friday');
    await guest.sees('on Friday', '.ProseMirror');
    await guest.picture('5-note');
    await Promise.all([guest.press('Close shared note'), button(host, 'Close shared note').click()]);
  });

  await test.step('a presented PDF', async () => {
    await guest.press('Close files');
    const [chooser] = await Promise.all([host.waitForEvent('filechooser'), button(host, 'Upload file').click()]);
    await chooser.setFiles({ name: 'plan.pdf', mimeType: 'application/pdf', buffer: pdfOf(['売上 2027', '価格 450']) });
    await button(host, 'Present plan.pdf').click();
    await expect.poll(() => guest.evaluate(presentedPage)).toEqual({ text: '売上 2027', hasInk: true });
    await button(host, 'Next page').click();
    await expect.poll(() => guest.evaluate(presentedPage)).toEqual({ text: '価格 450', hasInk: true });
    await guest.picture('6-pdf');
  });

  await test.step('saving the transcript', async () => {
    await end();
    await guest.sees('Meeting ended');
    await guest.picture('7-ended');
    await guest.press('Save transcript');
    await guest.expectSaved('.txt', PRICE);
  });
  expect(await guest.faults()).toEqual([]);
}

test('a guest in Firefox speaks, hears, reads and takes part', async ({ desk, meeting }) => {
  const { host, link } = meeting;
  const sound = await startSoundCard(desk);
  const guest = guestAt(await openFirefox(desk), desk);
  const playingVideos = () =>
    guest.evaluate(
      () =>
        [...document.querySelectorAll('video')].filter((video) => video.videoWidth > 0 && video.currentTime > 0).length,
    );

  await reachPrejoin(guest, link);
  await guest.press('Check camera and microphone');
  await expect.poll(playingVideos).toBe(1);
  await guest.picture('2-prejoin');
  expect(sound.peak()).toBe(0);
  await guest.press('Join now');

  await test.step('they see, hear and read the host', async () => {
    await expect.poll(playingVideos).toBe(2);
    await expect.poll(sound.peak).toBeGreaterThan(0.05);
    await guest.sees(PRICE);
    await guest.picture('3-call');
    await meeting.hush();
  });

  await test.step('the host sees, hears and reads them', async () => {
    let speaks = true;
    const speaking = (async () => {
      while (speaks) await sound.say(clipPath('ja.wav'));
    })();
    try {
      await expectToSeeAndHear(host);
      await expect(host.getByTestId('caption-strip')).toContainText(/天気|weather/i);
    } finally {
      speaks = false;
      await speaking;
    }
  });
  await takePart(guest, meeting);
});

test('a guest in a WebKit without WebRTC is told so, and reads and takes part', async ({ desk, meeting }) => {
  const guest = guestAt(await openWebKit(desk), desk);
  await reachPrejoin(guest, meeting.link);
  await guest.sees('You can read the captions');
  await guest.picture('2-prejoin');
  await guest.press('Just read');

  await guest.sees(PRICE);
  await guest.picture('3-subtitles');
  await meeting.hush();
  await guest.press('Close subtitles');
  await takePart(guest, meeting);
});
