import { resolve } from 'node:path';
import { type Browser, type BrowserContextOptions, chromium, type Page } from '@playwright/test';
import { obtainBrowser } from '../../scripts/setup/browser.ts';

const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, isMobile: true, hasTouch: true };
const FLAGS = [
  '--use-fake-device-for-media-stream',
  // Lets the tests run on a machine that has no other interface.
  '--allow-loopback-in-peer-connection',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
];

/** Also takes Playwright's context options, such as `locale`, `colorScheme` and `viewport`. */
export interface PersonOptions extends BrowserContextOptions {
  /** A WAV file that plays into the microphone from when it opens. Without one, the microphone beeps. */
  speech?: string;
  /** Whether the file starts again when it ends. */
  repeatSpeech?: boolean;
  /** A JPEG, named `.mjpeg`, or a `.y4m` film that their camera shows. Without one, it shows a moving test card. */
  picture?: string;
  /** Their answer when asked for the camera and microphone. */
  devices?: 'allow' | 'refuse';
  /** Starts their browser in place of the usual Chromium. */
  executablePath?: string;
}

export interface Person {
  page: Page;
  /** Errors that their pages didn't catch, and requests to anywhere but the server. */
  faults: string[];
  close(): Promise<void>;
}

type BrowserOptions = Pick<PersonOptions, 'speech' | 'repeatSpeech' | 'picture' | 'devices' | 'executablePath'>;

export async function launchBrowser(serverUrl: string, options: BrowserOptions = {}, flags: string[] = []) {
  const { speech, repeatSpeech = false, picture, devices, executablePath } = options;
  const args = [
    ...FLAGS,
    `--use-fake-ui-for-media-stream${devices === 'refuse' ? '=deny' : ''}`,
    // A request to another host is reported as a fault, and never leaves the machine.
    `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${new URL(serverUrl).hostname}, EXCLUDE 127.0.0.1`,
    ...flags,
  ];
  if (speech) args.push(`--use-file-for-fake-audio-capture=${resolve(speech)}${repeatSpeech ? '' : '%noloop'}`);
  if (picture) args.push(`--use-file-for-fake-video-capture=${resolve(picture)}`);
  return chromium.launch({ executablePath: executablePath ?? (await obtainBrowser()), args });
}

/** Someone with a phone. A Chromium's fake devices are the same for all its pages, so only those with the usual ones share. */
export async function openPerson(serverUrl: string, options: PersonOptions = {}, shared?: Browser): Promise<Person> {
  const { speech, repeatSpeech, picture, devices = 'allow', executablePath, ...contextOptions } = options;
  const server = new URL(serverUrl);
  const isUsual = devices === 'allow' && !(speech ?? picture ?? executablePath);
  const browser =
    (isUsual && shared) || (await launchBrowser(serverUrl, { speech, repeatSpeech, picture, devices, executablePath }));
  const context = await browser.newContext({
    ...PHONE,
    baseURL: serverUrl,
    locale: 'en-US',
    colorScheme: 'light',
    permissions: ['clipboard-read', 'clipboard-write', ...(devices === 'allow' ? ['camera', 'microphone'] : [])],
    ...contextOptions,
  });

  const faults: string[] = [];
  function checkAddress(address: string) {
    const { protocol, host, pathname } = new URL(address);
    if (/^(http|ws)s?:$/.test(protocol) && host !== server.host) faults.push(`Request to ${host}${pathname}`);
  }
  context.on('weberror', (error) => faults.push(`Page error: ${error.error().stack ?? error.error().message}`));
  context.on('request', (request) => checkAddress(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkAddress(socket.url())));

  async function close() {
    await context.close();
    if (browser !== shared) await browser.close();
  }
  return { page: await context.newPage(), faults, close };
}
