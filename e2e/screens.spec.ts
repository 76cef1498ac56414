import { join } from 'node:path';
import { tour } from './screens/tour.ts';
import { expect, test } from './support/fixtures.ts';
import { expectAccessible } from './support/hosting.ts';

const SCHEMES = ['light', 'dark'] as const;
const SIZES = {
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  desktop: { width: 1280, height: 800 },
  'large-text': { width: 360, height: 740, fontSize: 32 },
  // Last, since the tour goes on at this size.
  phone: { width: 390, height: 844 },
};
/** Lets the layout and the video catch up with a new size or theme. */
const SETTLE_MS = 350;

// Both are set by `npm run screenshots`.
const { SCREENSHOTS: folder, SCREENSHOT_LANGUAGES: languages = '' } = process.env;

if (folder) {
  for (const language of languages.split(',')) {
    test(`screenshots in ${language}`, async ({ request, openPerson }) => {
      test.setTimeout(900_000);
      async function visit(page, screen) {
        for (const [size, { fontSize = 16, ...viewport }] of Object.entries(SIZES)) {
          // Stands for the browser's text size, which Playwright keeps resetting. The app reads it on a resize.
          await page.evaluate((px) => document.documentElement.style.setProperty('--text-size', `${px}px`), fontSize);
          await page.setViewportSize(viewport);
          for (const colorScheme of size === 'phone' || size === 'desktop' ? SCHEMES : ['light']) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(SETTLE_MS);
            await page.screenshot({ path: join(folder, language, `${size}-${colorScheme}`, `${screen}.png`) });
          }
        }
      }
      await tour({ language, forShow: true, request, openPerson, visit });
    });
  }
} else {
  test('axe finds no violation on any screen, light or dark, and none scrolls sideways', async ({
    request,
    openPerson,
  }) => {
    test.setTimeout(400_000);
    async function visit(page) {
      await expectAccessible(page);
      // Only the colours differ, and the next screen is met in this scheme.
      const wasDark = await page.evaluate(() => document.documentElement.style.colorScheme === 'dark');
      const colorScheme = wasDark ? 'light' : 'dark';
      await page.emulateMedia({ colorScheme });
      await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
      await expectAccessible(page, 'color-contrast');
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(page.viewportSize().width);
    }
    await tour({ language: 'en', request, openPerson, visit });
  });
}
