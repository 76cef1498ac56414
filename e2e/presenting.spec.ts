import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { smallTargets } from './screens/small-targets.ts';
import { expect, test } from './support/fixtures.ts';
import { button, expectAccessible } from './support/hosting.ts';
import { setVisibility } from './support/reading.ts';
import { scriptedMeeting } from './support/scripted-captions.ts';

const DESKTOP = { viewport: { width: 1920, height: 1080 }, deviceScaleFactor: 1, isMobile: false, hasTouch: false };
const PRICE = ['価格は同じです。', { translations: { en: 'The price is the same.', zh: '价格不变。' } }] as const;

async function underMore(page, name: string) {
  await button(page, 'More').click();
  await button(page, name).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('captions float in a window of their own, and fill a projector', async ({ request, openPerson }) => {
  const page = await openPerson(DESKTOP);
  const meeting = await scriptedMeeting(request, page);
  await meeting.join();

  await test.step('the floating window follows the talk', async () => {
    await underMore(page, 'Float captions');
    const floated = () => page.evaluate('documentPictureInPicture.window?.document.body.textContent');
    await expect.poll(floated).toContain('Captions appear here');
    await setVisibility(page, 'hidden');
    meeting.say(1, ...PRICE);
    await expect.poll(floated).toContain('The price is the same.');
    await setVisibility(page, 'visible');
    await underMore(page, 'Stop floating captions');
    await expect.poll(floated).toBeUndefined();
    await expect(page.getByTestId('caption-strip')).not.toContainText(/missed/i);
  });

  await test.step('the projector shows each language large, and a QR code that leads to reading', async () => {
    await underMore(page, 'Projector view');
    await expect(page.getByTestId(/^projector-/)).toContainText(['The price is the same.', PRICE[0], '价格不变。']);
    const words = page.getByTestId('caption-main').first();
    const size = () => words.evaluate((element) => parseFloat(getComputedStyle(element).fontSize));
    expect(await size()).toBeGreaterThan(55);
    await expect(page.getByRole('img').locator('svg')).toBeVisible();
    const { data, width, height } = PNG.sync.read(await page.screenshot());
    expect(jsQR(new Uint8ClampedArray(data), width, height)?.data).toMatch(/\/j\/\w{9}\?for=reading$/);
    await expectAccessible(page);
    expect(await smallTargets(page)).toEqual([]);

    const joinedAt = new Date().toISOString();
    meeting.emit('participant.update', { id: 'Eve', displayName: 'Eve', status: 'waiting', joinedAt });
    await expect(page.getByRole('alert')).toContainText('1');
    await expect(page.getByTestId('projector')).not.toContainText('Eve');

    await button(page, 'Languages shown').click();
    for (const name of ['日本語', '中文', 'English']) await page.getByRole('checkbox', { name }).click();
    await button(page, 'Close').click();
    await expect(page.getByTestId(/^projector-/)).toHaveText([/The price is the same/]);
    expect(await size()).toBeGreaterThan(75);
    await button(page, 'Close projector view').click();
    await expect(page.getByRole('toolbar')).toBeVisible();
  });
});

test('a browser that can float only a video floats a drawing of the captions', async ({ request, openPerson }) => {
  const page = await openPerson(DESKTOP);
  await page.addInitScript('delete window.documentPictureInPicture');
  const meeting = await scriptedMeeting(request, page);
  await meeting.join();
  await underMore(page, 'Float captions');
  /** Only words in the large type are white. */
  const whitePixels = () =>
    page.evaluate(() => {
      const video = document.pictureInPictureElement as HTMLVideoElement | null;
      if (!video) return undefined;
      const pen = new OffscreenCanvas(video.videoWidth, video.videoHeight).getContext('2d');
      pen.drawImage(video, 0, 0);
      const { data } = pen.getImageData(0, 0, video.videoWidth, video.videoHeight);
      return data.filter((red, at) => at % 4 === 0 && red > 230).length;
    });
  await expect.poll(whitePixels).toBe(0);
  meeting.say(1, ...PRICE);
  await expect.poll(whitePixels).toBeGreaterThan(2000);
  await meeting.end();
  await expect.poll(whitePixels).toBeUndefined();
});
