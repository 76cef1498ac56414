import type { Page } from '@playwright/test';
import { expect } from './fixtures.ts';
import { button } from './hosting.ts';

export const editor = (page: Page) => page.getByRole('textbox', { name: 'Shared note' });
export const lines = (page: Page) => editor(page).locator('p, h3');

export async function openNote(page: Page) {
  await button(page, 'Files').click();
  await page.getByRole('button', { name: 'Shared note' }).click();
  await expect(editor(page)).toBeVisible();
}

export async function paste(page: Page, html: string) {
  await page.evaluate(
    (text) => navigator.clipboard.write([new ClipboardItem({ 'text/html': new Blob([text], { type: 'text/html' }) })]),
    html,
  );
  await page.keyboard.press('ControlOrMeta+V');
}

/** Chromium's own input method, as a keyboard for Japanese, Chinese or Korean drives it. */
export async function inputMethod(page: Page, msPerKey = 0) {
  const session = await page.context().newCDPSession(page);
  async function show(text: string) {
    await session.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
    await page.waitForTimeout(msPerKey);
  }
  const commit = (text: string) => session.send('Input.insertText', { text });
  async function convert(reading: string, text: string) {
    for (let length = 1; length <= reading.length; length++) await show(reading.slice(0, length));
    await show(text);
    await commit(text);
  }
  return { show, commit, convert };
}
