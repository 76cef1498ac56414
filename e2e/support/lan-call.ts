import { test as base, expect, type Page } from '@playwright/test';
import { expectToSeeAndHear, joinCall } from './call.ts';
import { button, signUp } from './hosting.ts';
import { authorityOf, browserOn, canMakeLan, type Lan, type Machine, makeLan } from './lan.ts';
import { watchMedia } from './media.ts';
import { openPerson, type Person } from './person.ts';
import { type Server, startServer } from './server.ts';

/** Wide enough for a pane to stand beside the video. */
export const TABLET = { viewport: { width: 1000, height: 700 }, deviceScaleFactor: 1 };

interface Fixtures {
  /** Whether the network loses and delays packets. */
  isPoor: boolean;
  lan: Lan;
  /** Has no translator. */
  server: Server;
  /** A blank page in someone's own browser on that machine. */
  personOn: (machine: Machine, options?: object) => Promise<Page>;
}

/** For tests in which the server and the host are on one machine, and a guest is on another. */
export const test = base.extend<Fixtures>({
  isPoor: [false, { option: true }],

  lan: async ({ isPoor }, use) => {
    test.skip(!canMakeLan(), 'This system lets the tests make no network namespace. It takes Linux, unshare and ip.');
    test.slow();
    const lan = await makeLan({ isPoor });
    await use(lan);
    lan.close();
  },

  server: async ({ lan }, use) => {
    const settings = { MVM_LAN: 'true', MVM_IP: lan.computerAddress, MVM_TRANSLATOR: 'none' };
    const server = await startServer(settings, lan.computer.launcher);
    await use(server);
    await server.stop();
  },

  personOn: async ({ server }, use) => {
    const people: Person[] = [];
    let browsers = 0;
    await use(async (machine, options) => {
      const folder = test.info().outputPath(`browser-${browsers++}`);
      const executablePath = await browserOn(machine, folder, authorityOf(server.url, machine));
      const person = await openPerson(server.url, { ...TABLET, ...options, executablePath });
      people.push(person);
      await watchMedia(person.page);
      return person.page;
    });
    const faults = people.flatMap((person) => person.faults);
    await Promise.all(people.map((person) => person.close()));
    expect(faults, 'page errors and requests to other origins').toEqual([]);
  },
});

/** Brings both into a new meeting, with the chat open, until they see and hear each other. Gives its code. */
export async function meet(host: Page, guest: Page): Promise<string> {
  await signUp(host);
  await host.getByRole('textbox', { name: 'Title' }).fill('Autumn prices');
  await button(host, 'Create').click();
  await button(host, 'Copy link').click();
  const code = (await host.evaluate(() => navigator.clipboard.readText())).slice(-9);
  await button(host, 'Start').click();
  await Promise.all([button(host, 'Join now').click(), joinCall(guest, code, 'Yuki')]);
  await Promise.all([host, guest].map((page) => button(page, 'Chat').click()));
  await Promise.all([host, guest].map(expectToSeeAndHear));
  return code;
}
