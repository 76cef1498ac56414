import { setTimeout as sleep } from 'node:timers/promises';
import type { CaptionLine, CaptionStatus, LanguageCode } from '@mvm/protocol';
import type { Page } from '@playwright/test';
import { watchStrip } from './reading-frames.ts';
import { scoreReading, type Sent } from './reading-score.ts';

/** `at` is in milliseconds. */
export type StreamEvent = { at: number } & (
  { line: CaptionLine } | { drop: string | null } | { status: CaptionStatus }
);

/** Longer than any row is held, so that the words which are left in view have had their time. */
const STILL_MS = 5000;

/** As a browser's own text size does. */
export async function setTextScale(page: Page, scale: number): Promise<void> {
  await page.addInitScript((px) => {
    addEventListener('DOMContentLoaded', () => {
      document.documentElement.style.setProperty('--text-size', `${px}px`);
      visualViewport?.dispatchEvent(new Event('resize'));
    });
  }, 16 * scale);
}

/** As when another tab or app comes to the front, which a headless browser never notices. */
export const setVisibility = (page: Page, state: 'hidden' | 'visible') =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);

/** Sends a stream into a page at its own pace, and scores what the strip made of it. */
export async function replay(
  page: Page,
  emit: (...event: unknown[]) => void,
  events: StreamEvent[],
  reader: LanguageCode,
) {
  await page.evaluate(() => document.fonts.ready);
  const watching = await watchStrip(page);
  const sent: Sent[] = [];
  const start = Date.now() - (events[0]?.at ?? 0);
  for (const event of events) {
    await sleep(Math.max(0, start + event.at - Date.now()));
    if ('line' in event) {
      sent.push({ at: Date.now(), line: event.line });
      emit(event.line.isFinal ? 'caption.final' : 'caption.partial', event.line, sent.length);
    } else if ('drop' in event) emit('caption.drop', event.drop);
    else emit('caption.status', event.status);
  }
  await sleep(STILL_MS);
  await watching.untilStill(STILL_MS);
  const endedAt = Date.now();
  return scoreReading(await watching.frames(), sent, reader, endedAt);
}
