import { expect, type Page } from '@playwright/test';
import { CLOSELY } from './timing.ts';

const TROUBLES = ['Reconnecting…', 'Connection lost', 'You can still read the captions', 'Captions are starting…'];

/** From now on, notes each notice of trouble that the page shows, and each count of other people's tiles. */
export async function watchScreen(page: Page): Promise<() => Promise<{ notices: string[]; tiles: number[] }>> {
  const seen = await page.evaluateHandle((troubles) => {
    const [notices, tiles] = [new Set<string>(), new Set<number>()];
    new MutationObserver(() => {
      for (const text of troubles) if (document.body.textContent.includes(text)) notices.add(text);
      tiles.add(document.querySelectorAll('[data-testid=tile]').length);
    }).observe(document.body, { childList: true, subtree: true, characterData: true });
    return { notices, tiles };
  }, TROUBLES);
  return () => seen.evaluate(({ notices, tiles }) => ({ notices: [...notices], tiles: [...tiles] }));
}

const isLive = (page: Page) => page.getByRole('main').getByText('Live', { exact: true }).isVisible();

export const untilLive = (page: Page) => expect.poll(() => isLive(page), CLOSELY).toBe(true);
export const untilNotLive = (page: Page) => expect.poll(() => isLive(page), CLOSELY).toBe(false);
