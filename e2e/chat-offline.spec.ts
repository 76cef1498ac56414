import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, type Page, test } from '@playwright/test';
import { DatabaseSync } from '@photostructure/sqlite';
import { expectToSeeAndHear, joinCall } from './support/call.ts';
import { messages, say, textsInView } from './support/chat.ts';
import { button, signUp } from './support/hosting.ts';
import { authorityOf, browserOn, canMakeLan, type Machine, makeLan } from './support/lan.ts';
import { openPerson, type Person } from './support/person.ts';
import { startServer } from './support/server.ts';

const OFFLINE_MS = 10_000;
/** Wide enough for the chat to stand beside the video. */
const TABLET = { viewport: { width: 1000, height: 700 }, deviceScaleFactor: 1 };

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

test('Check 8: after 10 s with no network, the banner clears, offline chat is sent once, and media is back', async () => {
  test.skip(!canMakeLan(), 'This system lets the tests make no network namespace. It takes Linux, unshare and ip.');
  test.slow();
  const lan = await makeLan();
  const server = await startServer({ MVM_LAN: 'true', MVM_TRANSLATOR: 'none' }, lan.computer.launcher);
  const people: Person[] = [];
  async function personOn(machine: Machine, name: string) {
    const executablePath = await browserOn(machine, test.info().outputPath(name), authorityOf(server.url, machine));
    const person = await openPerson(server.url, { ...TABLET, executablePath });
    people.push(person);
    return person.page;
  }

  try {
    const [host, guest] = await Promise.all([personOn(lan.computer, 'host'), personOn(lan.phone, 'guest')]);
    const banner = guest.getByRole('status').getByText('Reconnecting…');

    const code = await test.step('a host and a guest on another machine see and hear each other', async () => {
      await signUp(host);
      await host.getByRole('textbox', { name: 'Title' }).fill('Autumn prices');
      await button(host, 'Create').click();
      await button(host, 'Copy link').click();
      const code = (await host.evaluate(() => navigator.clipboard.readText())).slice(-9);
      await button(host, 'Start').click();
      await Promise.all([button(host, 'Join now').click(), joinCall(guest, code, 'Yuki')]);
      await Promise.all([host, guest].map((page) => button(page, 'Chat').click()));
      await Promise.all([expectToSeeAndHear(host), expectToSeeAndHear(guest)]);
      return code;
    });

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
    expect(people.flatMap(({ faults }) => faults)).toEqual([]);
  } finally {
    await Promise.all(people.map((person) => person.close()));
    await server.stop();
    lan.close();
  }
});
