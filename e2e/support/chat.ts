import type { Page } from '@playwright/test';

export const composer = (page: Page) => page.getByRole('region').getByRole('textbox');
export const messages = (page: Page) => page.getByTestId('chat-message');

export async function say(page: Page, text: string) {
  await composer(page).fill(text);
  await composer(page).press('Enter');
}

/** From top to bottom. The list reuses its rows, so their order in the page says nothing. */
export const textsInView = (page: Page) =>
  page
    .getByTestId('chat-text')
    .evaluateAll((rows) =>
      rows.sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y).map((row) => row.textContent),
    );
