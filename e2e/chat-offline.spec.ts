import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, type Page } from '@playwright/test';
import { DatabaseSync } from '@photostructure/sqlite';
import { expectToSeeAndHear } from './support/call.ts';
import { messages, say, textsInView } from './support/chat.ts';
import { meet, test } from './support/lan-call.ts';

const OFFLINE_MS = 10_000;

const framesShown = (page: Page) =>
  page
    .getByTestId('tile')
    .locator('video')
    .evaluateAll((videos: HTMLVideoElement[]) =>
      videos.map((video) => video.getVideoPlaybackQuality().totalVideoFrames),
    );

function errorReportsIn(dataDir: string) {
  const database = new DatabaseSync(join(dataDir, 'mvm.sqlite'), { readOnly: true });
  const reports = database.prepare('select * from errorReports').all();
  database.close();
  return reports;
}

test('Check 8: after 10 s with no network, the banner clears, offline chat is sent once, and media is back', async ({
  lan,
  server,
  personOn,
}) => {
  const [host, guest] = await Promise.all([personOn(lan.computer), personOn(lan.phone)]);
  const banner = guest.getByRole('status').getByText('Reconnecting…');
  const code = await meet(host, guest);

  await test.step('the guest’s network goes: the banner shows, and what they write is pending', async () => {
    lan.cutPhone();
    const [halfway, outage] = [sleep(OFFLINE_MS / 2), sleep(OFFLINE_MS)];
    await say(guest, 'First');
    await expect(banner).toBeVisible();
    await say(guest, 'Second');
    await say(host, 'Are you there?');
    await halfway;
    const frozenAt = await framesShown(host);
    await outage;
    // The picture has stood still, or has been taken away.
    expect([frozenAt, []]).toContainEqual(await framesShown(host));
    await expect(banner).toBeVisible();
    await expect(messages(guest)).toHaveText([/Sending.*First/, /Sending.*Second/]);
    await expect(messages(host)).toHaveText([/Are you there/]);
    expect(errorReportsIn(server.dataDir)).toEqual([]);
  });

  await test.step('it returns: the banner clears, and both have each message once, in one order', async () => {
    lan.mendPhone();
    await expect(banner).toBeHidden();
    await expect(guest.getByText('Sending', { exact: true })).toHaveCount(0);
    for (const page of [host, guest]) {
      await expect.poll(() => textsInView(page)).toEqual(['Are you there?', 'First', 'Second']);
    }
  });

  await test.step('sound and video flow both ways again', async () => {
    await Promise.all([expectToSeeAndHear(host), expectToSeeAndHear(guest)]);
    await expect(banner).toBeHidden();
    await expect(messages(host)).toHaveCount(3);
  });

  await test.step('the failures are reported, with nothing personal', async () => {
    await expect.poll(() => errorReportsIn(server.dataDir).map(({ kind }) => kind)).toContain('network');
    const reports = JSON.stringify(errorReportsIn(server.dataDir));
    expect(reports).not.toMatch(new RegExp(`Yuki|First|${code}|192\\.168`));
  });
});
