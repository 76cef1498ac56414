import { type APIRequestContext, expect, type Page } from '@playwright/test';
import { button, newHost } from './hosting.ts';

export async function hostMeeting(request: APIRequestContext, { autoAdmit = true, started = true } = {}) {
  const account = await newHost(request);
  const { id, code } = await account.create({ autoAdmit });
  if (started) await account.send('POST', `/meetings/${id}/start`);
  return { code, signIn: account.open };
}

/** From the link to Pre-join. */
export async function openLink(page: Page, code: string, name: string) {
  await page.goto(`/j/${code}`);
  await page.getByLabel('Your name').fill(name);
  await button(page, 'Continue').click();
  // Join has a "Just read" too.
  await expect(button(page, 'Continue')).toBeHidden();
  await expect(button(page, 'Just read')).toBeVisible();
}

export async function joinCall(page: Page, code: string, name: string) {
  await openLink(page, code, name);
  await button(page, 'Join now').click();
}

export const subtitles = (page: Page) => page.getByRole('region', { name: 'Subtitles' });

/** A reader is shown Subtitles first. */
export const closeSubtitles = (page: Page) =>
  subtitles(page)
    .getByRole('button', { name: /^Close/ })
    .click();

/** As far as the waiting list, or Subtitles. */
export async function askToRead(page: Page, code: string, name: string) {
  await page.goto(`/j/${code}`);
  await page.getByLabel('Your name').fill(name);
  await button(page, 'Just read').click();
}

/** On to the meeting's own screen. */
export async function joinToRead(page: Page, code: string, name: string) {
  await askToRead(page, code, name);
  await closeSubtitles(page);
}

/** Waits until the one other person's picture has moved, and their sound has been heard. */
export async function expectToSeeAndHear(page: Page) {
  const video = page.getByTestId('tile').locator('video');
  const picture = () =>
    video.evaluate((element: HTMLVideoElement) => {
      const canvas = Object.assign(document.createElement('canvas'), { width: 64, height: 36 });
      canvas.getContext('2d')?.drawImage(element, 0, 0, 64, 36);
      return canvas.toDataURL();
    });
  await expect.poll(() => video.evaluate((element: HTMLVideoElement) => element.videoWidth)).toBeGreaterThan(0);
  const first = await picture();
  await expect.poll(picture).not.toBe(first);

  const loudness = () =>
    page.locator('audio').evaluate(async (element: HTMLAudioElement) => {
      if (element.paused || element.muted) return 0;
      const context = new AudioContext();
      const analyser = new AnalyserNode(context, { fftSize: 32_768 });
      context.createMediaStreamSource(element.srcObject as MediaStream).connect(analyser);
      await new Promise((resolve) => setTimeout(resolve, 700));
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      await context.close();
      return samples.reduce((peak, sample) => Math.max(peak, sample), 0);
    });
  await expect.poll(loudness, { intervals: [0] }).toBeGreaterThan(0.01);
}
