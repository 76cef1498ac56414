import { seatAudience } from './support/audience.ts';
import { closeSubtitles, hostMeeting, joinCall, subtitles } from './support/call.ts';
import { expect, test } from './support/fixtures.ts';
import { button, expectAccessible } from './support/hosting.ts';
import { liveCaptures, receives, watchMedia } from './support/media.ts';

const LISTENERS = Array.from({ length: 58 }, (_, number) => `Guest ${number + 1}`);

test('a lecture: a reader comes by the QR code, raises a hand, and speaks when the host lets them', async ({
  request,
  openPerson,
}) => {
  const { code, signIn } = await hostMeeting(request);
  const [host, reader] = await Promise.all([openPerson(), openPerson()]);
  await Promise.all([watchMedia(host), watchMedia(reader), signIn(host)]);
  const audience = await seatAudience(request, code, LISTENERS);
  await joinCall(host, code, 'Sam');
  const fromMore = async (name: string) => {
    await button(reader, 'More').click();
    await button(reader, name).click();
  };

  await test.step('one tap leads to Subtitles, with a name given and no device opened', async () => {
    await reader.goto(`/j/${code}?for=reading`);
    await expect(reader.getByLabel('Your name')).toHaveValue(/^Reader \d{3}$/);
    await button(reader, 'Just read').click();
    await expect(subtitles(reader)).toBeVisible();
    expect(await reader.evaluate(() => window.captured.length)).toBe(0);
  });

  await test.step('the host finds the first hand first, and keeps listeners muted', async () => {
    await fromMore('Raise hand');
    await expect(host.getByTestId('crowd-tile')).toHaveAccessibleName('+59 in the meeting, Raised hands: 1');
    await audience[40].socket.emitWithAck('hand.set', { raised: true });
    await host.getByTestId('crowd-tile').click();
    await expect(host.getByText('In the meeting · 60')).toBeVisible();
    await expect(host.getByTestId('participant')).toContainText([/Reader/, /Guest 41/, /Sam/]);
    await host.getByRole('switch', { name: 'Keep listeners muted' }).click();
    await button(host, 'Lower hand: Guest 41').click();
    await expect(host.getByRole('img', { name: 'Hand raised' })).toHaveCount(1);
    await expectAccessible(host);
    await button(reader, 'Turn on microphone').click();
    expect(await liveCaptures(reader)).toEqual([]);
  });

  await test.step('a reader who may speak is heard, and hears nothing until they ask to', async () => {
    await button(host, 'Search by name').click();
    await host.getByRole('searchbox').fill('ＲＥＡＤ');
    await expect(host.getByTestId('participant')).toHaveCount(1);
    for (const turn of ['first', 'second']) {
      await host.getByRole('button', { name: /^Let speak/ }).click();
      await expect(reader.getByText('The host lets you speak.')).toBeVisible();
      await button(reader, 'Turn on microphone').click();
      const notice = reader.getByRole('dialog', { name: 'Before you speak' });
      if (turn === 'first') await notice.getByRole('button', { name: 'Turn on microphone' }).click();
      await expect.poll(() => receives(host, 'audio'), turn).toBe(true);
      await expect(reader.getByText('Your sound is off.')).toBeVisible();
      await expect(reader.locator('audio')).toHaveCount(0);
      await host.getByRole('button', { name: /^End their turn/ }).click();
      await expect(button(reader, 'Turn on microphone')).toBeVisible();
      await expect.poll(() => receives(host, 'audio')).toBe(false);
    }
    await fromMore('Turn on sound');
    await expect.poll(() => receives(reader, 'audio')).toBe(true);
  });

  await test.step('the lecturer is large, until a tap pins another', async () => {
    await closeSubtitles(reader);
    const height = async (id: string) => (await reader.getByTestId(id).boundingBox()).height;
    await expect(reader.getByTestId('tile').locator('video')).toBeVisible();
    await expect(reader.getByTestId('crowd-tile')).toHaveText('+58');
    expect(await height('tile')).toBeGreaterThan(2 * (await height('own-tile')));
    await reader.getByTestId('own-tile').click();
    await expect.poll(async () => (await height('own-tile')) > 2 * (await height('tile'))).toBe(true);
    await expectAccessible(reader);
  });

  await test.step('a projector in the host’s browser has its own seat, and a dropped presenter is away', async () => {
    const projector = await host.context().newPage();
    await projector.goto(`/j/${code}?for=projector`);
    await button(projector, 'Show the projector page').click();
    await expect(button(projector, 'Close projector view')).toBeVisible();
    await expect(host.getByText('In the meeting · 61')).toBeVisible();
    await host.close();
    await expect(reader.getByRole('group', { name: 'Sam, Away' })).toBeVisible();
  });
  for (const { socket } of audience) socket.close();
});
