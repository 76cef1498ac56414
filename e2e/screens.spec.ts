import { join } from 'node:path';
import { tour } from './screens/tour.ts';
import { expect, test } from './support/fixtures.ts';
import { expectAccessible } from './support/hosting.ts';

const SCHEMES = ['light', 'dark'] as const;
const SIZES = {
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  desktop: { width: 1280, height: 800 },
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
        for (const [size, viewport] of Object.entries(SIZES)) {
          await page.setViewportSize(viewport);
          for (const colorScheme of size === 'phone' || size === 'desktop' ? SCHEMES : ['light']) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(SETTLE_MS);
            await page.screenshot({ path: join(folder, language, `${size}-${colorScheme}`, `${screen}.png`) });
          }
        }
      }
      await tour({ language, request, openPerson, visit });
    });
  }
} else {
  test('axe finds no violation on any screen, light or dark, and none scrolls sideways', async ({
    request,
    openPerson,
  }) => {
    test.setTimeout(400_000);
    async function visit(page) {
      for (const colorScheme of SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await expectAccessible(page);
      }
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(page.viewportSize().width);
    }
    await tour({ language: 'en', request, openPerson, visit });
  });
}
