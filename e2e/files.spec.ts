import { readFile, writeFile } from 'node:fs/promises';
import type { FileChooser, Locator, Page } from '@playwright/test';
import { PNG } from 'pngjs';
import { hostMeeting, joinToRead } from './support/call.ts';
import { expect, test } from './support/fixtures.ts';
import { button, expectAccessible } from './support/hosting.ts';
import { pdfOf, redImage } from './support/sample-files.ts';

async function pick(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Upload file').click()]);
  await chooser.setFiles(file);
}

const upload = (page: Page, name: string, mimeType: string, buffer: Buffer) => pick(page, { name, mimeType, buffer });

async function open(page: Page, name: string) {
  const row = page.getByTestId('file').filter({ hasText: name }).getByRole('button').first();
  const [download] = await Promise.all([page.waitForEvent('download'), row.click()]);
  return download;
}

/** How many of the pixels on screen are near a colour. */
async function pixelsOf(place: Locator, colour: number[]) {
  const { data } = PNG.sync.read(await place.screenshot());
  let count = 0;
  for (let at = 0; at < data.length; at += 4) {
    if (colour.every((value, channel) => Math.abs(data[at + channel] - value) < 10)) count++;
  }
  return count;
}

const widthOf = async (place: Locator) => (await place.boundingBox()).width;

/** Two real fingers, spread to so many times their distance. */
async function pinch(page: Page, times: number) {
  const { x, y, width, height } = await page.getByTestId('zoomable').boundingBox();
  const device = await page.context().newCDPSession(page);
  const touch = (type, apart: number) =>
    device.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: (apart ? [-1, 1] : []).map((side) => ({ x: x + width / 2 + side * apart, y: y + height / 2 })),
    });
  await touch('touchStart', 50);
  for (const step of [0.5, 1]) await touch('touchMove', 50 * times ** step);
  await touch('touchEnd', 0);
}

test('Check 9: a 30 MB file is refused with "File too large (max 25 MB)"', async ({ request, openPerson }) => {
  const { code } = await hostMeeting(request);
  const page = await openPerson();
  const uploads: string[] = [];
  page.on('request', (sent) => sent.method() === 'POST' && sent.url().endsWith('/files') && uploads.push(sent.url()));
  await joinToRead(page, code, 'Aiko');
  await button(page, 'Files').click();
  await expect(page.getByText('No files shared.')).toBeVisible();

  const video = test.info().outputPath('video.mp4');
  await writeFile(video, Buffer.alloc(30 * 1024 * 1024));
  await pick(page, video);
  await expect(page.getByRole('alert')).toContainText('File too large (max 25 MB)');
  await expectAccessible(page);
  await button(page, 'Dismiss video.mp4').click();
  await expect(page.getByText('No files shared.')).toBeVisible();
  expect(uploads).toEqual([]);
});

test('files are shared, opened and presented', async ({ request, openPerson }) => {
  const { code, signIn } = await hostMeeting(request);
  const [host, guest] = await Promise.all([openPerson(), openPerson()]);
  const viewerRequests: string[] = [];
  guest.on('request', (sent) => sent.url().includes('/pdf-viewer/') && viewerRequests.push(sent.url()));
  await Promise.all([signIn(host).then(() => joinToRead(host, code, 'Sam')), joinToRead(guest, code, 'Aiko')]);
  await Promise.all([button(host, 'Files').click(), button(guest, 'Files').click()]);
  const stage = guest.getByTestId('presented-file');
  const picture = stage.getByTestId('zoomable').locator('> div');
  const page = '<script>localStorage.ran = 1</script>';

  await test.step('a failed upload is retried, and the other person sees its name, size and uploader', async () => {
    await expect(guest.getByText('No files shared.')).toBeVisible();
    await guest.route('**/files?uploadId=*', (route) => route.abort(), { times: 1 });
    await upload(guest, '"<b>案" a/b 👍.html', 'text/html', Buffer.from(page));
    await expect(guest.getByTestId('upload')).toContainText('Can’t reach the server');
    await guest.getByRole('button', { name: 'Retry upload' }).click();
    await expect(host.getByTestId('file')).toContainText(['"<b>案" a/b 👍.html37 B · Aiko']);
    await expect(guest.getByTestId('upload')).toHaveCount(0);
  });

  await test.step('an uploaded page is saved, and its address is no page', async () => {
    const download = await open(host, '👍.html');
    expect(await readFile(await download.path(), 'utf8')).toBe(page);
    const tab = await host.context().newPage();
    await expect(tab.goto(download.url())).rejects.toThrow('Download is starting');
    await tab.close();
  });

  await test.step('a file keeps its name when saved, and only the presenter can present', async () => {
    await upload(
      host,
      '議事録 été.pdf',
      'application/pdf',
      pdfOf(['売上の報告', '価格', '数量', '納期', '来年の計画']),
    );
    expect((await open(guest, '議事録')).suggestedFilename()).toBe('議事録 été.pdf');
    await button(guest, 'Close files').click();
    await upload(host, 'chart.png', 'image/png', redImage(210, 297));
    await expect(guest.getByTestId('files-badge')).toHaveText('1');
    await button(guest, 'Files').click();
    await expect(guest.getByTestId('files-badge')).toBeHidden();
    await expect(host.getByRole('button', { name: /^Present / })).toHaveCount(2);
    await expect(guest.getByRole('button', { name: /^Present / })).toHaveCount(0);
  });

  await test.step('someone with Files open is told, and an upright page is as wide as their stage', async () => {
    await button(host, 'Present chart.png').click();
    await expect(guest.getByText('Sam is presenting')).toBeVisible();
    await button(guest, 'View').click();
    await expect.poll(() => pixelsOf(stage, [255, 0, 0])).toBeGreaterThan(50_000);
    expect(await widthOf(picture)).toBeCloseTo(await widthOf(stage), 0);
    expect(viewerRequests).toEqual([]);
  });

  await test.step('a pinch enlarges the page and not the app', async () => {
    const before = await widthOf(picture);
    await pinch(guest, 2);
    await expect.poll(async () => (await widthOf(picture)) / before).toBeCloseTo(2, 1);
    expect(await guest.evaluate('visualViewport.scale')).toBe(1);
    await button(guest, 'Full screen').click();
    await expect(guest.getByRole('toolbar')).toBeHidden();
    await expectAccessible(guest);
  });

  await test.step('a Japanese PDF follows every quick tap, and full screen ends with it', async () => {
    const canvas = stage.locator('iframe').contentFrame().locator('canvas');
    await button(host, 'Files').click();
    await button(host, 'Present 議事録 été.pdf').click();
    await expect(canvas).toHaveText('売上の報告');
    await button(host, 'Next page').click({ clickCount: 4 });
    await expect(canvas).toHaveText('来年の計画');
    // A page that is drawn again, for a new size, replaces its canvas.
    await expect(async () => expect(await pixelsOf(canvas, [0, 0, 0])).toBeGreaterThan(125)).toPass({
      timeout: 20_000,
    });
    await expect(stage).toContainText('Page 5 of 5');
    await expect(stage.getByRole('button')).toHaveAccessibleName('Exit full screen');
    await expect(button(host, 'Next page')).toBeDisabled();
    await button(host, 'Stop presenting').click();
    await expect(stage).toBeHidden();
    await expect(guest.getByRole('toolbar')).toBeVisible();
  });

  await test.step('a file is removed for everyone, by its uploader or the host only', async () => {
    await Promise.all([button(host, 'Files').click(), button(guest, 'Files').click()]);
    await expect(guest.getByRole('button', { name: /^Remove / })).toHaveAccessibleName(/👍\.html$/);
    await button(host, 'Remove 議事録 été.pdf').click();
    await expectAccessible(host);
    await button(host, 'Remove').click();
    await expect(guest.getByTestId('file')).toHaveCount(2);
    await Promise.all([button(host, 'Close files').click(), button(guest, 'Close files').click()]);
  });

  await test.step('the files can still be saved after the end', async () => {
    await button(host, 'Leave').click();
    await button(host, 'End for all').click();
    expect(await readFile(await (await open(guest, 'chart.png')).path())).toEqual(redImage(210, 297));
  });
});
