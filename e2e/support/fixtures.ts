import { test as base, type Browser, expect, type Page } from '@playwright/test';
import { launchBrowser, openPerson, type Person, type PersonOptions } from './person.ts';
import { type Server, startServer, WITHOUT_MODELS } from './server.ts';

/** Run on their own in a fresh clone, the tests wait here for the web build, LiveKit and the models. */
const SERVER_START_LIMIT_MS = 900_000;
/** Encoding the test card is most of what a call costs. */
const SLOW_CAMERA = '--use-fake-device-for-media-stream=fps=5';

interface TestFixtures {
  /** Gives a blank page with someone's own storage and permissions. Paths such as `/` lead to the server. */
  openPerson: (options?: PersonOptions) => Promise<Page>;
}

interface WorkerFixtures {
  /** For `test.use({ settings: { MVM_TRANSLATOR: 'none' } })` at the top of a file, which then gets its own server. */
  settings: Record<string, string>;
  /** Set by the project. Without models nothing is heard or translated. */
  hasModels: boolean;
  sharedBrowser: Browser;
  /** Shared by the tests, so each makes its own accounts and meetings. */
  server: Server;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  settings: [{}, { scope: 'worker', option: true }],
  hasModels: [true, { scope: 'worker', option: true }],

  server: [
    async ({ settings, hasModels }, use) => {
      const isPlain = !hasModels && Object.keys(settings).length === 0;
      const server = await (isPlain ? startServer({}, [], WITHOUT_MODELS) : startServer(settings));
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_LIMIT_MS },
  ],

  sharedBrowser: [
    async ({ server }, use) => {
      const browser = await launchBrowser(server.url, {}, [SLOW_CAMERA]);
      await use(browser);
      await browser.close();
    },
    { scope: 'worker', timeout: SERVER_START_LIMIT_MS },
  ],

  // Playwright's own `request` fixture then calls the server. By name, it would first wait 5 s for an IPv6 lookup.
  baseURL: ({ server }, use) => use(server.url.replace('localhost', '127.0.0.1')),

  openPerson: async ({ server, sharedBrowser }, use) => {
    const people: Person[] = [];
    await use(async (options) => {
      const person = await openPerson(server.url, { deviceScaleFactor: 1, ...options }, sharedBrowser);
      people.push(person);
      return person.page;
    });
    const faults = people.flatMap((person) => person.faults);
    await Promise.all(people.map((person) => person.close()));
    expect(faults, 'page errors and requests to other origins').toEqual([]);
  },
});

export { expect };
