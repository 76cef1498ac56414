import { readFile } from 'node:fs/promises';
import { expectToSeeAndHear, hostMeeting, joinCall, joinToRead, openLink } from './support/call.ts';
import { expect, test } from './support/fixtures.ts';
import { button, expectAccessible } from './support/hosting.ts';
import { liveCaptures, watchMedia } from './support/media.ts';
import { openPerson as openPersonAt } from './support/person.ts';
import { startRelay } from './support/relay.ts';

test('two people see and hear each other, a reload keeps the seat, and the host ends it for all', async ({
  request,
  openPerson,
}) => {
  const { code, signIn } = await hostMeeting(request);
  const [host, guest] = await Promise.all([openPerson(), openPerson()]);
  await watchMedia(guest);

  await test.step('the host, alone, is shown the invitation', async () => {
    await signIn(host);
    await joinCall(host, code, 'Sam');
    await expect(host.getByTestId('alone-invitation')).toBeVisible();
  });

  await test.step('each gets moving video and sound, and namesakes are told apart', async () => {
    await joinCall(guest, code, 'Sam');
    await Promise.all([expectToSeeAndHear(host), expectToSeeAndHear(guest)]);
    await expect(host.getByTestId('tile')).toContainText('Sam (2)');
    await expect(host.getByTestId('alone-invitation')).toBeHidden();
  });

  await test.step('muting and turning the camera off show on the other side', async () => {
    await button(guest, 'Turn off microphone').click();
    await button(guest, 'Turn off camera').click();
    await expect(host.getByRole('group', { name: 'Sam (2), Microphone off' })).toBeVisible();
    await expect(host.getByTestId('tile').locator('video')).toHaveCount(0);
    await button(guest, 'Turn on microphone').click();
    await button(guest, 'Turn on camera').click();
    await expectToSeeAndHear(host);
  });

  await test.step('an unplugged camera gives way to another, and turning that off leaves none running', async () => {
    await guest.evaluate(() => {
      const camera = window.captured.findLast(({ kind }) => kind === 'video');
      camera.stop();
      camera.dispatchEvent(new Event('ended'));
    });
    await expect.poll(() => liveCaptures(guest)).toEqual(['audio', 'video']);
    await expect(() => expectToSeeAndHear(host)).toPass();
    await button(guest, 'Turn off camera').click();
    await expect.poll(() => liveCaptures(guest)).toEqual(['audio']);
  });

  await test.step('a reload keeps the seat, and the camera off', async () => {
    await guest.reload();
    await expect(guest.getByRole('meter', { name: 'Microphone level' })).toBeVisible();
    await button(guest, 'Join now').click();
    await expect(guest.getByTestId('own-tile')).toContainText('Sam (2) (you)');
    await expectToSeeAndHear(guest);
    await expect(host.getByTestId('tile')).toHaveCount(1);
    expect(await liveCaptures(guest)).toEqual(['audio']);
    await button(guest, 'Turn on camera').click();
  });

  await test.step('Back asks before leaving', async () => {
    await host.evaluate(() => history.back());
    await expect(host.getByText('Leave the meeting?')).toBeVisible();
    await button(host, 'Cancel').click();
    await expect(host.getByRole('dialog')).toBeHidden();
    await expect(host.getByTestId('tile')).toBeVisible();
    await expect(host).toHaveURL(new RegExp(code));
  });

  await test.step('a guest leaves, picks another microphone and comes back', async () => {
    await button(guest, 'Leave').click();
    await guest.getByRole('dialog').getByRole('button', { name: 'Leave' }).click();
    await expect(host.getByTestId('tile')).toHaveCount(0);
    await button(guest, 'Join again').click();
    await button(guest, 'Choose devices').click();
    const microphone = guest.getByRole('radiogroup', { name: 'Microphone' }).getByRole('radio').last();
    await microphone.click();
    await expect(microphone).toBeChecked();
    await button(guest, 'Close').click();
    await button(guest, 'Join now').click();
    await Promise.all([expectToSeeAndHear(host), expectToSeeAndHear(guest)]);
  });

  await test.step('End for all leaves a guest the duration and the transcript, through a reload', async () => {
    await button(host, 'Leave').click();
    await button(host, 'End for all').click();
    for (const page of [host, guest]) await expect(page.getByText('Meeting ended')).toBeVisible();
    await guest.reload();
    await expect(guest.getByTestId('duration')).toHaveText(/^\d+:\d\d$/);
    const [file] = await Promise.all([guest.waitForEvent('download'), button(guest, 'Save transcript').click()]);
    expect(file.suggestedFilename()).toMatch(/^Weekly sync .+\.txt$/);
    expect(await readFile(await file.path(), 'utf8')).toMatch(/^Weekly sync\n/);
    await button(guest, 'Back to Home').click();
    await expect(button(guest, 'Join meeting')).toBeVisible();
  });
});

test('a guest waits for the start and for the host, is admitted, and once removed stays out', async ({
  request,
  openPerson,
}) => {
  const { code, signIn } = await hostMeeting(request, { autoAdmit: false, started: false });
  const [host, guest] = await Promise.all([openPerson(), openPerson()]);
  await joinCall(guest, code, 'Yuki');
  await expect(guest.getByText('The meeting hasn’t started yet')).toBeVisible();

  await signIn(host);
  await joinCall(host, code, 'Sam');
  await button(host, 'Start').click();
  await expect(guest.getByText('Waiting for the host to let you in')).toBeVisible();
  await expect(host.getByText('Yuki is waiting to join')).toBeVisible();
  await button(host, 'Admit').click();
  await expect(guest.getByTestId('tile').locator('video')).toBeVisible();

  await button(host, 'Participants').click();
  await button(host, 'Remove Yuki').click();
  await button(host, 'Remove').click();
  await expect(guest.getByText('The host removed you from this meeting')).toBeVisible();
  await expect(host.getByText('In the meeting · 1')).toBeVisible();
  await expect(button(host, 'Allow back: Yuki')).toBeVisible();

  await joinCall(guest, code, 'Yuki');
  await expect(guest.getByText('The host has closed this meeting to you')).toBeVisible();
});

test('Check 6: refusing permission leads into the meeting with the camera off and the Settings banner', async ({
  request,
  openPerson,
}) => {
  const { code } = await hostMeeting(request);
  const guest = await openPerson({ devices: 'refuse' });
  await joinCall(guest, code, 'Yuki');
  await expect(guest.getByTestId('own-tile')).toBeVisible();
  await expect(guest.getByText('Camera and microphone access is off.')).toBeVisible();
  await expect(button(guest, 'Turn on camera')).toBeVisible();
  await button(guest, 'Settings').click();
  await expect(guest.getByText('Allow camera and microphone')).toBeVisible();
  await expectAccessible(guest);
  await guest.keyboard.press('Escape');
  await button(guest, 'Dismiss').click();
  await expect(guest.getByText('Camera and microphone access is off.')).toBeHidden();
});

test('someone joins to listen with no permission asked, reads where WebRTC is blocked, then moves to a second tab', async ({
  request,
  openPerson,
}) => {
  const { code } = await hostMeeting(request);
  const guest = await openPerson({ permissions: [] });
  await guest.addInitScript(() => {
    // This browser has never been asked, and a policy forbids WebRTC.
    navigator.permissions.query = async () => ({ state: 'prompt' }) as PermissionStatus;
    navigator.mediaDevices.enumerateDevices = async () => [];
    navigator.mediaDevices.getUserMedia = () => new Promise(() => reportError(new Error('Permission was asked')));
    window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
      construct() {
        throw new DOMException('Blocked', 'NotAllowedError');
      },
    });
  });
  await openLink(guest, code, 'Yuki');
  await button(guest, 'Just listen and read').click();
  await expect(guest.getByText('You can still read the captions.')).toBeVisible();
  await expect(guest.getByTestId('caption-strip')).toBeVisible();

  const tab = await guest.context().newPage();
  await joinToRead(tab, code, 'Yuki');
  await expect(guest.getByText('You joined from somewhere else')).toBeVisible();
  await expect(tab.getByTestId('alone-invitation')).toBeVisible();
});

test('a cut connection shows the banner, mends itself, and is reported', async ({ request, server, openPerson }) => {
  const { code } = await hostMeeting(request);
  const relay = await startRelay(server.url);
  const [other, { page: guest, faults, close }] = await Promise.all([openPerson(), openPersonAt(relay.url)]);
  try {
    await Promise.all([joinCall(other, code, 'Sam'), joinCall(guest, code, 'Yuki')]);
    await expect(guest.getByTestId('tile').locator('video')).toBeVisible();

    const firstRetry = guest.waitForEvent('requestfailed');
    relay.cut();
    await expect(guest.getByText('Reconnecting…')).toBeVisible();
    await firstRetry;
    const report = guest.waitForResponse((response) => response.url().endsWith('/errors') && response.ok());
    relay.mend();

    await expect(guest.getByText('Reconnecting…')).toBeHidden();
    await Promise.all([expectToSeeAndHear(guest), expectToSeeAndHear(other)]);
    await expect(other.getByTestId('tile')).toHaveCount(1);
    expect((await report).request().postData()).not.toMatch(new RegExp(`Yuki|${code}|localhost`));
    expect(faults).toEqual([]);
  } finally {
    await close();
    relay.close();
  }
});
