// Habits of LiveKit's that only a real browser shows.
import { expectToSeeAndHear, hostMeeting, joinCall } from '../support/call.ts';
import { expect, test } from '../support/fixtures.ts';
import { statistics, watchMedia } from '../support/media.ts';
import { CLOSELY, IS_LONG_RUN } from './timing.ts';
import { untilLive } from './watching.ts';

if (IS_LONG_RUN) {
  test('a picture that nobody watches is not sent', async ({ request, openPerson }) => {
    const { code } = await hostMeeting(request);
    const [alone, newcomer] = await Promise.all([openPerson(), openPerson()]);
    await watchMedia(alone);
    await joinCall(alone, code, 'Sam');
    const layers = async () =>
      (await statistics(alone)).filter(({ type, kind }) => type === 'outbound-rtp' && kind === 'video');
    await expect.poll(async () => [...new Set((await layers()).map(({ active }) => active))], CLOSELY).toEqual([false]);
    await joinCall(newcomer, code, 'Yuki');
    await expectToSeeAndHear(newcomer);
  });

  test('a device that LiveKit evicts for another does not fight back', async ({ request, openPerson }) => {
    const { code } = await hostMeeting(request);
    const page = await openPerson();
    const signalling = page.waitForEvent('websocket', (socket) => socket.url().includes('/rtc'));
    await joinCall(page, code, 'Sam');
    await untilLive(page);
    await page.evaluate((url) => void new WebSocket(url), (await signalling).url());
    await expect(page.getByText('You joined from somewhere else')).toBeVisible();
  });
}
