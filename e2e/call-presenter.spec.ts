import type { Page } from '@playwright/test';
import { closeSubtitles, expectToSeeAndHear, hostMeeting, joinCall } from './support/call.ts';
import { expect, test } from './support/fixtures.ts';
import { button, expectAccessible } from './support/hosting.ts';
import { liveCaptures, receives, watchMedia } from './support/media.ts';

const LAPTOP = { viewport: { width: 1280, height: 800 }, deviceScaleFactor: 1, isMobile: false, hasTouch: false };

async function inParticipants(host: Page, action: string) {
  await button(host, 'Participants').click();
  await button(host, action).click();
  await button(host, 'Close').click();
  await expect(host.getByRole('region', { name: 'Participants' })).toBeHidden();
}

/** Begun beside what causes it, as it is gone in a few seconds. */
const expectToast = (page: Page, text: string) => expect(page.getByText(text)).toBeVisible();

async function expectScreenOf(name: string, viewer: Page) {
  const screen = viewer.getByTestId('shared-screen');
  await expect(screen).toContainText(`${name}’s screen`);
  const width = () => screen.locator('video').evaluate((video: HTMLVideoElement) => video.videoWidth);
  await expect.poll(width).toBeGreaterThan(0);
  await expect(viewer.getByTestId('caption-strip')).toBeInViewport({ ratio: 1 });
}

/** The page's socket misses the events whose names are put in the returned set. */
async function deafen(page: Page) {
  const ignored = new Set<string>();
  await page.routeWebSocket(/socket\.io/, (route) =>
    route.connectToServer().onMessage((message) => {
      if (![...ignored].some((name) => String(message).startsWith(`42["${name}"`))) route.send(message);
    }),
  );
  return ignored;
}

test('Check 7: Make presenter turns the guest’s screen-share button on and the host’s off', async ({
  request,
  openPerson,
}) => {
  const { code, signIn } = await hostMeeting(request);
  const [host, guest] = await Promise.all([openPerson(LAPTOP), openPerson({ viewport: { width: 360, height: 740 } })]);
  await Promise.all([watchMedia(host), watchMedia(guest), signIn(host)]);
  const [hostIgnores, guestIgnores] = await Promise.all([deafen(host), deafen(guest)]);
  await Promise.all([joinCall(host, code, 'Sam'), joinCall(guest, code, 'Yuki')]);

  await test.step('the host presents at first', async () => {
    await expect(button(guest, 'Share screen')).toBeDisabled();
    await host.evaluate(() => {
      CaptureController.prototype.setFocusBehavior = function (behavior) {
        this.behavior = behavior;
      };
      const capture = navigator.mediaDevices.getDisplayMedia.bind(navigator.mediaDevices);
      navigator.mediaDevices.getDisplayMedia = (options) => capture((window.asked = options));
    });
    await button(host, 'Share screen').click();
    await expectScreenOf('Sam', guest);
    expect(await host.evaluate('asked.controller.behavior')).toBe('no-focus-change');
    await expect(button(host, 'Float captions')).toBeVisible();
    await expectAccessible(guest);
  });

  await test.step('control passes to the guest, and the host’s capture ends', async () => {
    await Promise.all([inParticipants(host, 'Make presenter: Yuki'), expectToast(guest, 'You’re the presenter now.')]);
    await expect(button(guest, 'Share screen')).toBeEnabled();
    await expect(button(host, 'Share screen')).toBeDisabled();
    await expect(guest.getByTestId('shared-screen')).toBeHidden();
    expect(await liveCaptures(host)).toEqual(['audio', 'video']);
  });

  await test.step('a share that fails says so, and the next one works', async () => {
    await guest.evaluate(() => {
      const devices = navigator.mediaDevices;
      const working = devices.getDisplayMedia.bind(devices);
      devices.getDisplayMedia = () => {
        devices.getDisplayMedia = working;
        return Promise.reject(new DOMException('Could not start video source', 'NotReadableError'));
      };
    });
    await button(guest, 'Share screen').click();
    await expect(guest.getByText('Your screen couldn’t be shared.')).toBeVisible();
    await button(guest, 'Subtitles').click();
    await button(guest, 'Share screen').click();
    await expectScreenOf('Yuki', host);
    await expect(button(guest, 'Float captions')).toBeVisible();
  });

  await test.step('LiveKit ends a former presenter’s share, even if neither app hears of the change', async () => {
    for (const ignored of [hostIgnores, guestIgnores]) ignored.add('meeting.update');
    await inParticipants(host, 'Take back control');
    await expect(host.getByTestId('shared-screen')).toBeHidden();
    await expect(guest.getByText('You’re sharing your screen')).toBeVisible();
    await button(guest, 'Stop sharing').last().click();
  });

  await test.step('the host mutes the guest, who is told and can speak again', async () => {
    await Promise.all([inParticipants(host, 'Mute Yuki'), expectToast(guest, 'The host muted you.')]);
    await expect(host.getByRole('group', { name: 'Yuki, Microphone off' })).toBeVisible();
    await button(guest, 'Turn on microphone').click();
    await expectToSeeAndHear(host);
  });

  await test.step('Mute all is done at LiveKit, even to someone who is not told', async () => {
    guestIgnores.add('participant.muted');
    await inParticipants(host, 'Mute all');
    await expect(button(guest, 'Turn on microphone')).toBeVisible();
    await expect.poll(() => receives(host, 'audio')).toBe(false);
    await expect(button(host, 'Turn off microphone')).toBeVisible();
  });
});

test('the 25th person joins muted, has every button in reach, and is sent only the video in view', async ({
  request,
  openPerson,
}) => {
  const { code } = await hostMeeting(request);
  const [first, last] = await Promise.all([openPerson(), openPerson({ viewport: { width: 360, height: 640 } })]);
  await watchMedia(last);
  await joinCall(first, code, 'Sam');
  for (let number = 2; number < 25; number++) {
    await request.post('/meetings/join', { data: { code, displayName: `Guest ${number}`, captionLanguage: 'en' } });
  }
  await joinCall(last, code, 'Yuki');
  await expect(last.getByText('This is a large meeting, so you joined muted.')).toBeVisible();
  await expect(button(last, 'Turn on microphone')).toBeVisible();
  await expect(last.getByTestId('crowd-tile')).toHaveText('+23');

  for (const control of await last.getByRole('toolbar').getByRole('button').all()) {
    await expect(control).toBeInViewport({ ratio: 1 });
    const { y, width, height } = await control.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
    expect(y).toBeGreaterThan(500);
  }

  await expect.poll(() => receives(last, 'video')).toBe(true);
  await button(last, 'Subtitles').click();
  await expect.poll(() => receives(last, 'video')).toBe(false);
  await closeSubtitles(last);
  await expect.poll(() => receives(last, 'video')).toBe(true);
});
