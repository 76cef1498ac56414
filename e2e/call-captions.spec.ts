import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { openLink } from './support/call.ts';
import { expect, test } from './support/fixtures.ts';
import { button, expectAccessible, newHost } from './support/hosting.ts';

/** Slips caption events into the page's real socket, so that the screens meet lines that speech can't give on demand. */
async function scriptCaptions(page: Page) {
  let socket;
  let cursor = 0;
  await page.routeWebSocket(/socket\.io/, (route) => {
    route.connectToServer();
    socket = route;
  });
  return (number: number, sourceText: string, fields = {}) => {
    const line = {
      id: `line-${number}`,
      speakerParticipantId: 'speaker',
      sourceLanguage: 'ja',
      sourceText,
      translations: {},
      isFinal: true,
      offsetMs: number * 1000,
      uncertain: false,
      ...fields,
    };
    socket.send(`42${JSON.stringify(line.isFinal ? ['caption.final', line, ++cursor] : ['caption.partial', line])}`);
  };
}

test('captions hold steady in the strip, and Subtitles follows, holds its place and saves', async ({
  request,
  openPerson,
}) => {
  const account = await newHost(request);
  const { id, code } = await account.create();
  await account.send('POST', `/meetings/${id}/start`);
  const page = await openPerson({ viewport: { width: 360, height: 740 } });
  const say = await scriptCaptions(page);
  await openLink(page, code, 'Sam');
  await button(page, 'Just listen and read').click();
  await expect(page.getByTestId('alone-invitation')).toBeVisible();
  const strip = page.getByTestId('caption-strip');
  const emptyBox = await strip.boundingBox();

  await test.step('a long partial keeps its newest words in view, and the strip its size', async () => {
    say(0, 'とても長い文です。'.repeat(30), { isFinal: false });
    await expect(strip).toContainText('Translating…');
    const words = await page.getByTestId('caption-main').boundingBox();
    expect(words.height).toBeGreaterThan(emptyBox.height);
    expect(words.y + words.height).toBeLessThan(emptyBox.y + emptyBox.height);
    expect(await strip.boundingBox()).toEqual(emptyBox);
  });

  await test.step('the translation takes over, each text tagged with its language', async () => {
    say(0, 'おはようございます', { translations: { en: '<b>Good morning</b>' } });
    await expect(page.getByTestId('caption-main')).toHaveText('<b>Good morning</b>');
    await expect(page.getByTestId('caption-main')).toHaveAttribute('lang', 'en');
    await expect(page.getByTestId('caption-original')).toHaveAttribute('lang', 'ja');
    await expect(strip).not.toContainText('Translating…');
  });

  await test.step('the "?" mark explains itself', async () => {
    say(1, 'Hej på dig', { sourceLanguage: 'und', uncertain: true });
    await strip.getByText('?', { exact: true }).click();
    await expect(page.getByText('didn’t sound like any of the meeting’s languages')).toBeVisible();
  });

  const transcript = page.getByTestId('transcript');
  const line = (text: string) => transcript.getByText(text, { exact: true });
  const sayNumber = (number: number) => say(number, `文${number}`, { translations: { en: `Line ${number}` } });

  await test.step('Subtitles follows live until it is scrolled back', async () => {
    for (let number = 2; number < 30; number++) sayNumber(number);
    await button(page, 'Subtitles').click();
    sayNumber(30);
    await expect(line('Line 30')).toBeInViewport();
    await expectAccessible(page);

    await transcript.hover();
    await page.mouse.wheel(0, -5000);
    await expect(line('Line 2')).toBeInViewport();
    sayNumber(31);
    await expect(page.locator('[aria-live]').getByText('Line 31')).toBeAttached();
    await expect(line('Line 2')).toBeInViewport();
    await button(page, 'Back to live').click();
    await expect(line('Line 31')).toBeInViewport();
  });

  await test.step('the saved file holds both languages, and the switcher changes the history', async () => {
    const [file] = await Promise.all([page.waitForEvent('download'), button(page, 'Save transcript').click()]);
    expect(await readFile(await file.path(), 'utf8')).toContain('文31\nLine 31\n');
    await page.getByRole('radio', { name: '日本語' }).click();
    await expect(line('Line 31')).toBeHidden();
    await expect(line('文31')).toBeInViewport();
  });
});
