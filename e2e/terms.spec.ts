import { expect, test } from './support/fixtures.ts';
import { button, expectAccessible, newHost, shown } from './support/hosting.ts';

test('a host pastes terms, mends a faulty line, and edits them during the meeting', async ({ request, openPerson }) => {
  const account = await newHost(request);
  const { id } = await account.create();
  const page = await openPerson();
  const list = page.getByLabel('Type or paste from a spreadsheet');
  const open = () => page.getByRole('button', { name: /^Names and terms/ }).click();
  const stored = async () => (await account.send('GET', `/meetings/${id}/terms`)).terms;
  await account.open(page, `/app/meetings/${id}`);
  await open();

  await test.step('a fault is named with its line, and a good list is shown as a table', async () => {
    await list.fill('English\tJapanese\nlead time\t納期\nlead time\tリードタイム');
    await expect(shown(page, 'Line 3: “lead time” has two translations')).toBeVisible();
    await list.fill('English\tJapanese\nlead time\t納期\nAcme, Inc.\t');
    await expect(page.getByRole('cell')).toHaveText(['lead time', '納期', 'Acme, Inc.', '']);
    await expectAccessible(page);
  });

  await test.step('a failed save loses nothing', async () => {
    await page.route('**/terms', (route) => route.abort(), { times: 1 });
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await expect(list).toHaveValue(/Acme, Inc\./);
    await button(page, 'Save').click();
    await expect(shown(page, 'Names and terms saved')).toBeVisible();
    expect(await stored()).toEqual([
      { text: 'lead time', translations: { ja: '納期' } },
      { text: 'Acme, Inc.', translations: {} },
    ]);
  });

  await test.step('the list can be changed without leaving the meeting', async () => {
    await button(page, 'Start').click();
    await button(page, 'Just read').click();
    await button(page, 'Caption settings').click();
    await open();
    await expect(list).toHaveValue('lead time = 納期\n"Acme, Inc."');
    await list.fill('Aiko');
    await button(page, 'Save').click();
    await expect(button(page, 'Leave')).toBeVisible();
    expect(await stored()).toEqual([{ text: 'Aiko', translations: {} }]);
  });
});
