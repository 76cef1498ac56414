// A guest on another machine, whose network fails under everything that they send and receive, media included.
import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, type Page } from '@playwright/test';
import which from 'which';
import { expectToSeeAndHear } from '../support/call.ts';
import { say, textsInView } from '../support/chat.ts';
import { button } from '../support/hosting.ts';
import { test as base, meet } from '../support/lan-call.ts';
import { receives, statistics } from '../support/media.ts';
import { saying } from '../support/speech.ts';
import { lightweight } from './lightweight.ts';
import { CLOSELY, IS_LONG_RUN, stopwatch } from './timing.ts';
import { untilLive, untilNotLive, watchScreen } from './watching.ts';

const test = base.extend({
  // A poor network is tried with a picture of the usual size.
  camera: ({ isPoor }, use) => use(isPoor ? {} : lightweight()),
  host: async ({ lan, personOn, camera }, use) =>
    use(await personOn(lan.computer, { ...camera, ...(await saying('en.wav', 3)) })),
  guest: async ({ lan, personOn, camera }, use) =>
    use(await personOn(lan.phone, { ...camera, ...(await saying('en.wav', 4)) })),
});

test.skip(!which.sync('nft', { nothrow: true }), 'These take nftables.');

async function expectCallToWork(host: Page, guest: Page) {
  await Promise.all([host, guest].map(expectToSeeAndHear));
  const lineBy = (page, name) =>
    page.getByTestId('caption-paragraph').filter({ hasText: name }).filter({ hasText: /price/i });
  for (const line of [lineBy(host, 'Yuki'), lineBy(guest, 'host-')]) await expect(line.first()).toBeVisible(CLOSELY);
}

/** What the page holds, which is what it saves when the server can't. */
async function transcriptOf(page: Page) {
  await page.route('**/downloads', (route) => route.abort(), { times: 1 });
  await button(page, 'Save transcript').click();
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Save as text').click()]);
  return readFile(await file.path(), 'utf8');
}

async function expectSameRecords(host: Page, guest: Page, chat: string[]) {
  for (const page of [host, guest]) {
    await expect.poll(() => textsInView(page)).toEqual(chat);
    await button(page, 'Turn off microphone').click();
    await button(page, 'Subtitles').click();
  }
  await expect(async () => {
    const [whole, guests] = await Promise.all([host, guest].map(transcriptOf));
    expect(whole).toMatch(/price/i);
    expect(guests).toBe(whole);
  }).toPass({ timeout: CLOSELY.timeout });
}

test('with UDP blocked, the call and captions go over TCP', async ({ lan, host, guest }) => {
  lan.firewall('meta l4proto udp drop');
  await meet(host, guest);
  await expectCallToWork(host, guest);
});

if (IS_LONG_RUN) {
  test('when UDP is blocked during the call, it moves to TCP', async ({ lan, host, guest }) => {
    await meet(host, guest);
    lan.firewall('meta l4proto udp drop');
    const note = stopwatch('UDP blocked in the call');
    await sleep(500);
    await expect.poll(() => receives(guest, 'audio'), CLOSELY).toBe(true);
    note('sound again');
    await expectCallToWork(host, guest);
  });

  // LiveKit gives a peer up after 15 s, so one outage is shorter than that and one longer.
  for (const seconds of [10, 40]) {
    test(`after ${seconds} s in which every packet vanishes, the guest is back unaided and has missed nothing`, async ({
      lan,
      host,
      guest,
    }) => {
      await meet(host, guest);
      const [hostSaw, guestSaw] = await Promise.all([host, guest].map(watchScreen));
      const mend = lan.firewall('drop');
      const outage = sleep(seconds * 1000);
      const sinceCut = stopwatch(`Cut for ${seconds} s`);
      await say(guest, 'Into the void');
      await untilNotLive(guest);
      sinceCut('banner shown');
      await say(host, 'Are you there?');
      await outage;

      mend();
      const sinceMended = stopwatch(`Mended after ${seconds} s`);
      await untilLive(guest);
      sinceMended('live again');
      await expectCallToWork(host, guest);
      expect(await guestSaw()).toEqual({ notices: ['Reconnecting…'], tiles: [1] });
      expect(Math.max(...(await hostSaw()).tiles)).toBe(1);
      await expectSameRecords(host, guest, ['Are you there?', 'Into the void']);
    });
  }

  test('a guest whose network refuses every try is told "Connection lost", and gets their seat back unaided', async ({
    lan,
    host,
    guest,
  }) => {
    await meet(host, guest);
    const mend = lan.firewall('tcp flags rst accept', 'meta l4proto tcp reject with tcp reset', 'drop');
    const sinceCut = stopwatch('Refused');
    await untilNotLive(guest);
    await say(guest, 'Into the void');
    await say(host, 'Are you there?');
    await expect(button(guest, 'Retry')).toBeVisible(CLOSELY);
    await expect(guest.getByText('Connection lost').first()).toBeVisible();
    sinceCut('"Connection lost" shown');
    await expect(host.getByTestId('tile')).toHaveCount(0, CLOSELY);
    sinceCut('counted as gone');

    mend();
    const sinceMended = stopwatch('Mended');
    await untilLive(guest);
    sinceMended('live again');
    await expectCallToWork(host, guest);
    await expect(host.getByTestId('tile')).toHaveCount(1);
    await expect(host.getByTestId('tile')).not.toContainText('(2)');
    await expectSameRecords(host, guest, ['Are you there?', 'Into the void']);
  });

  test.describe(() => {
    test.use({ isPoor: true });

    test('with 5% loss and 150 ms of delay each way, the call and captions go on', async ({ host, guest }) => {
      await meet(host, guest);
      const guestSaw = await watchScreen(guest);
      const chat = ['1', '2', '3', '4'];
      for (const text of chat) {
        await Promise.all([say(guest, text), expectCallToWork(host, guest), sleep(15_000)]);
      }

      const all = await statistics(guest);
      const { currentRoundTripTime } = all.find(({ type, nominated }) => type === 'candidate-pair' && nominated);
      const { nackCount } = all.find(({ type, kind }) => type === 'inbound-rtp' && kind === 'video');
      console.log(`Poor network: round trip ${currentRoundTripTime} s, ${nackCount} requests for lost video`);
      expect(currentRoundTripTime).toBeGreaterThan(0.29);
      expect(nackCount).toBeGreaterThan(0);
      expect(await guestSaw()).toEqual({ notices: [], tiles: [1] });
      await expectSameRecords(host, guest, chat);
    });
  });
}
