import { expect, test } from './support/fixtures.ts';
import { button, expectAccessible, newHost, shown } from './support/hosting.ts';

test('a host adds to saved terms by pasting, and edits them during the meeting', async ({ request, openPerson }) => {
  const account = await newHost(request);
  const { id } = await account.create({ languages: ['en', 'ja', 'zh'] });
  const saved = ['Kintone', 'Acme'].map((text) => ({ text, translations: {} }));
  await account.send('PUT', `/meetings/${id}/terms`, { terms: saved });
  const page = await openPerson();
  const box = page.getByLabel('Type or paste from a spreadsheet');
  const open = () => page.getByRole('button', { name: /^Names and terms/ }).click();
  const stored = async () => (await account.send('GET', `/meetings/${id}/terms`)).terms;
  await account.open(page, `/app/meetings/${id}`);
  await open();

  await test.step('the preview asks what it can’t know', async () => {
    await box.fill('budget\t予算\nkintone\t');
    await expect(button(page, 'Add to the list')).toBeDisabled();
    await page.getByRole('radiogroup', { name: 'Column 2' }).getByRole('radio', { name: '日本語' }).click();
    await expect(page.getByRole('cell')).toHaveText(['budget', '予算']);
    await expect(shown(page, 'Already listed, and left unchanged: kintone')).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('neither going back nor a failed save loses anything', async () => {
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await button(page, 'Add to the list').click();
    await page.route('**/terms', (route) => route.abort(), { times: 1 });
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await button(page, 'Save').click();
    await expect(shown(page, 'Names and terms saved')).toBeVisible();
    expect(await stored()).toEqual([{ text: 'budget', translations: { ja: '予算' } }, ...saved]);
  });

  await test.step('a row is edited through an input method without leaving the meeting', async () => {
    await button(page, 'Start').click();
    await button(page, 'Just read').click();
    await button(page, 'Caption settings').click();
    await open();
    await button(page, 'Remove Acme').click();
    await button(page, 'Edit budget, 予算').click();
    await page.getByRole('textbox', { name: '中文' }).click();
    const keyboard = await page.context().newCDPSession(page);
    for (const text of ['y', 'yu', 'yusuan']) {
      await keyboard.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length });
    }
    await keyboard.send('Input.insertText', { text: '预算' });
    await button(page, 'Save').click();
    await expect(button(page, 'Leave')).toBeVisible();
    expect(await stored()).toEqual([{ text: 'budget', translations: { ja: '予算', zh: '预算' } }, saved[0]]);
  });
});
