import { X509Certificate } from 'node:crypto';
import { expect, test } from '@playwright/test';
import { expectToSeeAndHear } from './support/call.ts';
import { button, signUp } from './support/hosting.ts';
import { browserOn, canMakeLan, type Machine, makeLan } from './support/lan.ts';
import { openPerson, type Person } from './support/person.ts';
import { startServer } from './support/server.ts';
import { saying } from './support/speech.ts';

/** Like a person who clicks past the warning this once. The fingerprint is what vouches for the file. */
const DOWNLOAD = 'https.get(process.argv[1], { rejectUnauthorized: false }, (reply) => reply.pipe(process.stdout))';

test('with --lan, a guest on another machine joins by the link over HTTPS, with sound, video and captions', async () => {
  test.skip(!canMakeLan(), 'This system lets the tests make no network namespace. It takes Linux, unshare and ip.');
  test.slow();
  const { computer, phone, close } = await makeLan();
  const server = await startServer({ MVM_LAN: 'true', MVM_TRANSLATOR: 'none' }, computer.launcher);
  const people: Person[] = [];
  async function personOn(machine: Machine, authority?: X509Certificate, options = {}) {
    const executablePath = await browserOn(machine, test.info().outputPath(`browser-${people.length}`), authority);
    people.push(await openPerson(server.url, { ...options, executablePath }));
    return people.at(-1).page;
  }

  try {
    await test.step('a phone refuses the server until it trusts the authority', async () => {
      await expect((await personOn(phone)).goto('/')).rejects.toThrow('ERR_CERT_AUTHORITY_INVALID');
    });
    const authority = new X509Certificate(phone.run(process.execPath, '-e', DOWNLOAD, `${server.url}/authority.crt`));
    expect(server.printed()).toContain(authority.fingerprint256);

    const host = await personOn(computer, authority, await saying('en.wav'));
    await signUp(host);
    await host.getByRole('textbox', { name: 'Title' }).fill('Autumn prices');
    await button(host, 'Create').click();
    await button(host, 'Copy link').click();
    const link = await host.evaluate(() => navigator.clipboard.readText());
    expect(link).toMatch(/^https:\/\/192\.168\.77\.1:\d+\/j\/\w{9}$/);
    await expect(host.getByText('open to this computer only')).toBeHidden();
    await button(host, 'Start').click();
    await button(host, 'Join now').click();

    const guest = await personOn(phone, authority);
    await guest.goto(link);
    await guest.getByLabel('Your name').fill('Yuki');
    await button(guest, 'Continue').click();
    await button(guest, 'Join now').click();
    await Promise.all([expectToSeeAndHear(host), expectToSeeAndHear(guest)]);
    await expect(guest.getByTestId('caption-strip')).toContainText(/price is a little too high/i, { timeout: 60_000 });
    expect(people.flatMap(({ faults }) => faults)).toEqual([]);
  } finally {
    await Promise.all(people.map((person) => person.close()));
    await server.stop();
    close();
  }
});
