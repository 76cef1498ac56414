import { formatCode } from '@mvm/protocol';
import { hostMeeting } from '../support/call.ts';
import { expect, test } from '../support/fixtures.ts';
import { expectAccessible } from '../support/hosting.ts';
import { openPerson } from '../support/person.ts';

test.use({ settings: { MVM_TRANSLATOR: 'none' } });

test('a page whose app can’t start gives the code, and says what to do', async ({ request, server }) => {
  const { code } = await hostMeeting(request);
  // Not the fixture's person, who allows no page errors.
  const { page, close } = await openPerson(server.url, { locale: 'ja-JP' });
  async function expectPlain(title: string) {
    await page.goto(`/j/${code.toLowerCase()}`);
    await expect(page.getByRole('heading')).toHaveText([title, formatCode(code)]);
    await expect(page.getByRole('main')).toContainText(page.url());
  }

  try {
    await test.step('no script arrives, not even the page’s own words', async () => {
      await page.route('**/*.js', (route) => route.abort());
      await expectPlain('This page didn’t load');
      await page.screenshot({ path: test.info().outputPath('failed.png') });
      await page.unrouteAll();
      await page.getByRole('link').click();
      await expect(page.getByRole('textbox', { name: 'あなたの名前' })).toBeVisible();
    });

    for (const body of ['a b', 'throw new Error()'])
      await test.step(`the script fails: ${body}`, async () => {
        await page.route('**/_expo/**/*.js', (route) => route.fulfill({ contentType: 'text/javascript', body }));
        await expectPlain('ページを読み込めませんでした');
        await page.unrouteAll();
      });

    await test.step('the browser is too old', async () => {
      await page.addInitScript('delete Array.prototype.findLast');
      await page.emulateMedia({ colorScheme: 'dark' });
      await expectPlain('このブラウザは古すぎます');
      await expectAccessible(page);
      await page.screenshot({ path: test.info().outputPath('old.png') });
    });
  } finally {
    await close();
  }
});
