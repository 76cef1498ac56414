import { expect, test } from './support/fixtures.ts';
import { button, expectAccessible, newHost, shown } from './support/hosting.ts';

test.use({ settings: { MVM_TRANSLATOR: 'none' } });

test('with no translator, Create says what goes untranslated, and still creates @models', async ({
  openPerson,
  request,
}) => {
  const page = await openPerson();
  await (await newHost(request)).open(page, '/app/new');
  await page.getByRole('textbox', { name: 'Title' }).fill('Weekly sync');
  const notice = shown(page, 'For now, this server can’t translate');
  await expect(notice).toHaveCount(0);

  for (const name of ['日本語', '中文']) await page.getByRole('checkbox', { name }).click();
  await expect(notice).toContainText('• into 日本語 • into 中文 People will read');
  await expectAccessible(page);
  await button(page, 'Create').click();
  await expect(button(page, 'Start')).toBeVisible();
});
