import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from '@playwright/test';
import { hasEngines } from '../apps/server/src/testing/engines.ts';
import { apiAt } from '../bench/api.ts';
import { busyGuest } from './faults/busy-guest.ts';
import { lightweight } from './faults/lightweight.ts';
import { CLOSELY, stopwatch } from './faults/timing.ts';
import { untilLive, untilNotLive } from './faults/watching.ts';
import { expectToSeeAndHear, joinCall } from './support/call.ts';
import { say } from './support/chat.ts';
import { openSignedIn } from './support/hosting.ts';
import { TABLET } from './support/lan-call.ts';
import { startSharedEngines } from './support/many-machines.ts';
import { openPerson } from './support/person.ts';
import { startRelay } from './support/relay.ts';
import { startServer, startWorker } from './support/server.ts';
import { saying } from './support/speech.ts';

test.skip(!hasEngines(), '"npm run test-engines" installs what this needs');

const running = [];
const keep = async (starting) => running[running.push(await starting) - 1];
test.afterEach(async () => {
  for (const part of running.splice(0).reverse()) await (part.stop ?? part.close)();
});

test('two servers and two workers hold a meeting, which goes on when one of each is killed', async () => {
  test.setTimeout(8 * 60_000);
  const { settings } = await keep(startSharedEngines());
  // All at once, on an empty database. The second worker comes later, so that the first is known to have the meeting.
  const [stays, dies, firstWorker] = await Promise.all(
    [...settings.map((each) => startServer(each)), startWorker(settings[0])].map(keep),
  );
  const balancer = await keep(startRelay(dies.url));
  const api = apiAt(stays.url);
  const session = await api.signUp();
  const meeting = await api.liveMeeting('Two sites', ['en', 'ja'], session.token);
  const busy = await keep(busyGuest(balancer.url, meeting));
  const { confirmed } = busy;
  await keep(startWorker(settings[1]));

  const people = [
    await keep(openPerson(stays.url, { ...TABLET, ...lightweight(), ...(await saying('en.wav', 2)) })),
    await keep(openPerson(balancer.url, { ...TABLET, ...lightweight() })),
  ];
  const [host, guest] = people.map(({ page }) => page);
  await openSignedIn(host, session, '/');
  await Promise.all([joinCall(host, meeting.code, 'Sam'), joinCall(guest, meeting.code, 'Yuki')]);
  const translated = () => [...confirmed.lines.values()].filter(({ translations }) => translations.ja).length;
  const seats = async () => (await busy.read('participants')).map(({ id, role, status }) => ({ id, role, status }));
  await Promise.all([host, guest].map(expectToSeeAndHear));
  await expect.poll(translated, CLOSELY).toBeGreaterThan(0);
  await expect(guest.getByTestId('caption-paragraph').first()).toBeVisible();
  const seatsBefore = await seats();

  await test.step('a server and the worker are killed amid chat and uploads', async () => {
    const uploads = Array.from({ length: 6 }, (_, number) => sleep(number * 50).then(busy.upload));
    const chatting = (async () => {
      for (let number = 0; number < 40; number++) await busy.chat().then(() => sleep(20));
    })();
    await uploads[1];
    balancer.moveTo(stays.url);
    await Promise.all([untilNotLive(guest), dies.end('SIGKILL'), firstWorker.end('SIGKILL')]);
    const note = stopwatch('A server and a worker killed');
    const linesBefore = new Set((await busy.history('captions')).map(({ id }) => id));
    const isNew = ({ id, translations }) => !linesBefore.has(id) && translations.ja;
    const captioned = expect.poll(() => [...confirmed.lines.values()].some(isNew), CLOSELY).toBe(true);
    await Promise.all([
      untilLive(guest).then(() => note('the guest back')),
      captioned.then(() => note('a new translated line')),
      chatting,
      ...uploads,
    ]);
  });

  await test.step('the meeting goes on, in the same seats', async () => {
    await Promise.all([host, guest].map(expectToSeeAndHear));
    expect(await seats()).toEqual(seatsBefore);
    for (const page of [host, guest]) await page.getByRole('button', { name: /^Chat/ }).click();
    await say(guest, '#1');
    await expect(host.getByTestId('chat-text').filter({ hasText: '#1' })).toBeVisible();
    expect(people.flatMap(({ faults }) => faults)).toEqual([]);
  });

  await test.step('nothing that was acknowledged is lost, and nothing is there twice', async () => {
    expect(confirmed.messages).toHaveLength(40);
    expect((await busy.history('chat')).map(({ text }) => text)).toEqual([...confirmed.messages, '#1']);
    expect(await busy.read('files')).toHaveLength(confirmed.files.length);
    for (const { id, bytes } of confirmed.files) expect((await busy.download(id)).equals(bytes)).toBe(true);

    const shown = [...confirmed.lines.keys()];
    const lines = await busy.history('captions');
    expect(lines.map(({ id }) => id)).toEqual(expect.arrayContaining(shown));
    // The same speech under two ids would start at the same moment.
    const starts = lines
      .filter(({ sourceText }) => /price/.test(sourceText))
      .map(({ offsetMs }) => offsetMs)
      .sort((a, b) => a - b);
    expect(starts.filter((start, index) => start - starts[index - 1] < 1000)).toEqual([]);
  });
});
