import { formatCode } from '@mvm/protocol';
import {
  closeSubtitles,
  expectToSeeAndHear,
  hostMeeting,
  joinCall,
  joinToRead,
  openLink,
  subtitles,
} from './support/call.ts';
import { expect, test } from './support/fixtures.ts';
import { button, expectAccessible, newHost, shown } from './support/hosting.ts';
import { saying } from './support/speech.ts';

const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 17_5 like Mac OS X) AppleWebKit/605.1.15 Mobile/15E148';
const ANDROID = 'Mozilla/5.0 (Linux; Android 14; Pixel 8; wv) AppleWebKit/537.36 Chrome/126.0 Mobile Safari/537.36';
const link = (page, name) => page.getByRole('link', { name });

test('a reader makes no media connection and is asked nothing, then turns the sound on and taps to hear', async ({
  request,
  openPerson,
}) => {
  const { code } = await hostMeeting(request);
  const [speaker, reader] = await Promise.all([openPerson(await saying('en.wav', 1)), openPerson({ permissions: [] })]);
  await reader.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'prompt' }) as PermissionStatus;
    navigator.mediaDevices.enumerateDevices = async () => [];
    navigator.mediaDevices.getUserMedia = () => new Promise(() => reportError(new Error('Permission was asked')));
    // As in Safari, sound starts only from inside a tap.
    const { play } = HTMLMediaElement.prototype;
    HTMLAudioElement.prototype.play = function () {
      if (window.event?.type === 'click') return play.call(this);
      this.autoplay = false;
      return Promise.reject(new DOMException('No tap', 'NotAllowedError'));
    };
  });
  const mediaRequests: string[] = [];
  const note = (address) => /media-token|\/rtc/.test(address.url()) && mediaRequests.push(address.url());
  reader.on('request', note).on('websocket', note);

  await Promise.all([joinCall(speaker, code, 'Sam'), joinToRead(reader, code, 'Yuki')]);
  await expect(speaker.getByTestId('tile')).toContainText('Yuki');
  await expect(reader.getByTestId('tile')).toContainText('Sam');
  await expect(reader.getByTestId('caption-strip')).toBeVisible();
  await expectAccessible(reader);
  expect(mediaRequests).toEqual([]);

  await button(reader, 'More').click();
  await button(reader, 'Listen and watch').click();
  await button(reader, 'Tap to hear').click();
  await expect(button(reader, 'Tap to hear')).toBeHidden();
  await expectToSeeAndHear(reader);

  await test.step('a speaker whose tile has scrolled away comes back into view', async () => {
    await button(speaker, 'Turn off microphone').click();
    for (let number = 0; number < 8; number++) {
      await request.post('/meetings/join', { data: { code, displayName: `Guest ${number}`, captionLanguage: 'en' } });
    }
    await reader.setViewportSize({ width: 320, height: 640 });
    await expect(reader.getByTestId('tile')).toHaveCount(9);
    const tile = reader.getByTestId('tile').filter({ hasText: 'Sam' });
    await reader.getByTestId('own-tile').scrollIntoViewIfNeeded();
    await expect(tile).not.toBeInViewport({ ratio: 0.5 });
    await button(speaker, 'Turn on microphone').click();
    await expect(tile).toBeInViewport({ ratio: 0.9 });
  });
});

test('a browser that can’t capture says so, and offers another browser, the code and reading', async ({
  request,
  server,
  openPerson,
}) => {
  const { code } = await hostMeeting(request);
  const first = await openPerson({ devices: 'refuse' });
  async function visitAs(userAgent: string, limit?: () => void) {
    const page = await first.context().newPage();
    await page.addInitScript((value) => Object.defineProperty(navigator, 'userAgent', { value }), userAgent);
    if (limit) await page.addInitScript(limit);
    return page;
  }
  const cannotCapture = 'This browser can’t use your camera or microphone.';

  await test.step('LINE, without capture, offers its own way out from the first page', async () => {
    const page = await visitAs(`${IPHONE} Safari Line/14.9.0`, () => delete Navigator.prototype.mediaDevices);
    await page.goto(`/j/${code}`);
    const outside = `${server.url}/j/${code}?openExternalBrowser=1`;
    await expect(link(page, 'Open in browser')).toHaveAttribute('href', outside);
    const inApp = `mvm://j/${code}?server=${encodeURIComponent(server.url)}`;
    await expect(link(page, 'Open in the app')).toHaveAttribute('href', inApp);
    await expectAccessible(page);
    await link(page, 'Open in browser').click();
    await expect(page).toHaveURL(/openExternalBrowser=1/);
  });

  await test.step('an Android app that refuses capture unasked is found out by trying', async () => {
    const page = await visitAs(`${ANDROID} [LinkedInApp]`);
    await openLink(page, code, 'Yuki');
    await expect(shown(page, cannotCapture)).toBeVisible();
    await expect(link(page, 'Open in browser')).toHaveAttribute('href', new RegExp(`^intent://.+/j/${code}#Intent;`));
    await button(page, 'Just listen and read').click();
    await button(page, 'Turn on microphone').click();
    await button(page, 'Help').click();
    await expect(page.getByRole('dialog').getByRole('link', { name: 'Open in browser' })).toBeVisible();
  });

  await test.step('WeChat, with no WebRTC and no way out, gives the steps and the code, and lets in to read', async () => {
    const page = await visitAs(`${IPHONE} MicroMessenger/8.0.49`, () => {
      // The media library would put the first back from the second.
      delete window.RTCPeerConnection;
      delete window.webkitRTCPeerConnection;
    });
    await openLink(page, code, 'Yuki');
    for (const text of [cannotCapture, 'copy the link into Chrome or Safari', formatCode(code)]) {
      await expect(shown(page, text)).toBeVisible();
    }
    await expect(page.getByRole('link')).toHaveCount(0);
    await expectAccessible(page);
    await button(page, 'Just read').click();
    await expect(subtitles(page)).toBeVisible();
  });
});

test('a missing or busy camera leads into the meeting, and says why', async ({ request, openPerson }) => {
  const { code } = await hostMeeting(request);
  const guest = await openPerson();
  await guest.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = (wanted) =>
      wanted.video && sessionStorage.camera
        ? Promise.reject(new DOMException('', sessionStorage.camera))
        : open(wanted);
  });
  const failCameraWith = (name) => guest.evaluate((fault) => (sessionStorage.camera = fault), name);

  await guest.goto('/');
  for (const [fault, banner] of [
    ['NotFoundError', 'No camera was found.'],
    ['NotReadableError', 'Another app may be using your camera.'],
  ]) {
    await failCameraWith(fault);
    await joinCall(guest, code, 'Yuki');
    await expect(guest.getByTestId('own-tile')).toBeVisible();
    await expect(guest.getByText(banner)).toBeVisible();
    await expect(button(guest, 'Turn off microphone')).toBeVisible();
    await expect(button(guest, 'Turn on camera')).toBeVisible();
  }
  await failCameraWith('');
  await button(guest, 'Retry').click();
  await expect(guest.getByTestId('own-tile').locator('video')).toBeVisible();
});

test('the Join form outlasts an unreachable server, keeps names as text, and asks about another server', async ({
  request,
  server,
  openPerson,
}) => {
  const account = await newHost(request);
  const { id, code } = await account.create({ autoAdmit: false });
  await account.send('POST', `/meetings/${id}/start`);
  const page = await openPerson();
  const name = page.getByRole('textbox', { name: 'Your name' });
  const unreachable = shown(page, 'Can’t reach the server');
  const markup = '<img src=x> 👩‍👩‍👧 محمد';

  await test.step('the form stays, and says why', async () => {
    await page.route('**/meetings/*', (route) => route.abort());
    await page.goto(`/j/${code}`);
    // Only now, since an open meeting's page would have brought what the form asks the server for.
    await account.send('PATCH', `/meetings/${id}`, { autoAdmit: true });
    await name.fill('👩‍👩‍👧'.repeat(41));
    await button(page, 'Continue').click();
    await expect(shown(page, 'Use at most 40 characters')).toBeVisible();
    await name.fill(markup);
    await button(page, 'Continue').click();
    await expect(unreachable).toBeVisible();
    await expect(name).toHaveValue(markup);
    await page.unrouteAll();
    await button(page, 'Continue').click();
    await expect(button(page, 'Join now')).toBeVisible();

    await page.route('**/meetings/join', (route) => route.abort(), { times: 1 });
    await button(page, 'Just read').click();
    await expect(unreachable).toBeVisible();
    await button(page, 'Just read').click();
    await closeSubtitles(page);
    await expect(page.getByTestId('own-tile')).toContainText(markup);
  });

  await test.step('Invite, in the call, shares the link', async () => {
    await page.evaluate(() => (navigator.share = async (data) => void (window.shared = data)));
    await page.getByRole('toolbar').getByRole('button', { name: 'Invite' }).click();
    const { text } = await (await page.waitForFunction(() => window.shared)).jsonValue();
    expect(text.split('\n')).toContain(`${server.url}/j/${code}`);
  });

  await test.step('nothing goes to another server before the person agrees, and then only its own link', async () => {
    // The fixture fails a test whose page sends anything to another server, so the link is caught as it opens.
    await page.addInitScript(() => (window.open = (address) => void (window.opened = address)));
    await account.open(page, '/app/join');
    await page.getByRole('textbox', { name: 'Link or code' }).fill('https://other.invalid/j/abc-def-ghj?from=mail');
    await button(page, 'Continue').click();
    await expect(shown(page, 'First choose whether to use that server')).toBeVisible();
    expect(await page.evaluate(() => window.opened)).toBeUndefined();
    await button(page, 'Use that server').click();
    expect(await page.evaluate(() => String(window.opened))).toBe('https://other.invalid/j/ABCDEFGHJ');
  });

  await test.step('a screen that crashes offers Retry, and is reported without the error’s words', async () => {
    const { code } = await account.create({ autoAdmit: false });
    const broken = { code, title: 'Weekly sync', startAt: null, languages: ['xx'], state: 'live' };
    await page.route('**/meetings/preview', (route) => route.fulfill({ json: broken }), { times: 1 });
    const report = page.waitForResponse((response) => response.url().endsWith('/errors') && response.ok());
    await page.goto(`/j/${code}`);
    await expect(button(page, 'Retry')).toBeVisible();
    expect((await report).request().postDataJSON()).toMatchObject({ code: 'screen.TypeError' });
    expect((await report).request().postData()).not.toMatch(new RegExp(`${code}|localhost|nativeName`));
  });
});

test('the interface follows the device, and can be changed on Join to each of its languages', async ({
  request,
  openPerson,
}) => {
  const { code } = await hostMeeting(request);
  const page = await openPerson({ locale: 'zh-TW' });
  await page.goto(`/j/${code}`);
  await expect(page.getByRole('heading', { name: '加入會議' })).toBeVisible();
  await page.getByRole('textbox').fill('美玲');

  for (const [language, title] of Object.entries({
    한국어: '회의 참여',
    Español: 'Unirse a la reunión',
    Français: 'Rejoindre la réunion',
    Deutsch: 'Meeting beitreten',
    Português: 'Entrar na reunião',
    'Tiếng Việt': 'Tham gia họp',
    'Bahasa Indonesia': 'Gabung ke rapat',
    日本語: '参加する',
    English: 'Join meeting',
    中文: '加入會議',
  })) {
    await page.getByRole('main').getByRole('button').nth(1).click();
    await page.getByRole('dialog').getByRole('radio', { name: language }).click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
  }
  await expect(page.getByRole('textbox')).toHaveValue('美玲');
});
