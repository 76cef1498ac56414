import { join } from 'node:path';
import { smallTargets } from './screens/small-targets.ts';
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

// These are set by `npm run screenshots`.
const { SCREENSHOTS: folder, SCREENSHOT_LANGUAGES: languages = '', SCREENSHOT_SIZES: sizes } = process.env;

if (folder) {
  const names = sizes?.split(',') ?? Object.keys(SIZES);
  const unknown = names.find((name) => !(name in SIZES));
  if (unknown !== undefined) throw new Error(`"${unknown}" is not one of the sizes: ${Object.keys(SIZES).join(', ')}.`);
  const wanted = Object.entries(SIZES).filter(([name]) => names.includes(name));

  for (const language of languages.split(',')) {
    test(`screenshots in ${language} @models`, async ({ request, openPerson }) => {
      test.setTimeout(900_000);
      async function visit(page, screen) {
        for (const [size, { fontSize = 16, ...viewport }] of wanted) {
          // Stands for the browser's text size, which Playwright keeps resetting. The app reads it on a resize.
          await page.evaluate((px) => document.documentElement.style.setProperty('--text-size', `${px}px`), fontSize);
          await page.setViewportSize(viewport);
          for (const colorScheme of size === 'phone' || size === 'desktop' ? SCHEMES : ['light']) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(SETTLE_MS);
            await page.screenshot({ path: join(folder, language, `${size}-${colorScheme}`, `${screen}.png`) });
          }
          expect.soft(await smallTargets(page), `${screen}, ${size}`).toEqual([]);
        }
      }
      await tour({ language, forShow: true, request, openPerson, visit });
    });
  }
} else {
  test('axe finds no violation on any screen, light or dark, and none scrolls sideways or has a small target @models', async ({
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
      expect(await smallTargets(page)).toEqual([]);
    }
    await tour({ language: 'en', request, openPerson, visit });
  });
}
