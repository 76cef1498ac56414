import { readFile } from 'node:fs/promises';
import { formatCode } from '@mvm/protocol';
import ICAL from 'ical.js';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { expect, test } from './support/fixtures.ts';
import { button, expectAccessible, newHost, shown } from './support/hosting.ts';

const START = '2030-05-01T00:30:00.000Z';
const clipboard = (page) => page.evaluate(() => navigator.clipboard.readText());
const fullWidth = (text) => text.replace(/[!-~]/g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));

test('Check 1: a code and a name lead to Pre-join, with no sign-in', async ({ openPerson, request }) => {
  const { code } = await (await newHost(request)).create();
  const page = await openPerson();
  await page.goto('/');
  await button(page, 'Join meeting').click();

  const codeField = page.getByRole('textbox', { name: 'Link or code' });
  await codeField.fill('ZZZ-ZZZ-ZZZ');
  await expect(shown(page, 'Meeting not found')).toBeVisible();
  await codeField.fill(fullWidth(formatCode(code).toLowerCase()));
  await expect(page.getByRole('heading', { name: 'Weekly sync' })).toBeVisible();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ana');
  await button(page, 'Continue').click();

  await expect(button(page, 'Join now')).toBeVisible();
  await expect(shown(page, 'Sign in')).toHaveCount(0);
  await page.reload();
  await expect(button(page, 'Join now')).toBeVisible();
});

test('a link opens in the guest’s language and zone, and remembers them', async ({ openPerson, request }) => {
  const { link, code } = await (await newHost(request)).create({ startAt: START });
  const page = await openPerson({ locale: 'ja-JP', timezoneId: 'Asia/Tokyo' });
  await page.goto(`${link}/?openExternalBrowser=1`);
  await expect(shown(page, /5月1日.*9:30 JST/)).toBeVisible();
  await expect(page.getByRole('radio', { name: '日本語' })).toBeChecked();
  const name = page.getByRole('textbox', { name: 'あなたの名前' });

  await test.step('the Enter that confirms a conversion doesn’t submit', async () => {
    await name.fill('山田');
    // Chrome marks that Enter as composing; Safari gives it the key code 229.
    await name.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
    await name.dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
    await page.getByRole('radio', { name: 'English' }).click();
    await name.fill('山田 花子');
    await name.press('Enter');
    await expect(page).toHaveURL(`/app/call/${code}`);
  });

  const anotherTab = await page.context().newPage();
  await anotherTab.goto(`/app/call/${code}`);
  await expect(anotherTab).toHaveURL(link);
  await expect(anotherTab.getByRole('radio', { name: 'English' })).toBeChecked();
  await button(anotherTab, '表示言語').click();
  await anotherTab.getByRole('dialog').getByRole('radio', { name: 'English' }).click();
  await expect(anotherTab.getByRole('textbox', { name: 'Your name' })).toHaveValue('山田 花子');
});

test('Check 11: the link of an ended meeting says so, and nothing else', async ({ openPerson, request }) => {
  const host = await newHost(request);
  const { id, link } = await host.create();
  await host.send('POST', `/meetings/${id}/start`);
  await host.send('POST', `/meetings/${id}/end`);

  const page = await openPerson();
  await page.goto(link);
  await expect(shown(page, 'Meeting has ended')).toBeVisible();
  expect(await page.content()).not.toContain('Weekly sync');
  await expectAccessible(page);

  await page.goto('/j/ZZZZZZZZZ');
  await expect(shown(page, 'Meeting not found')).toBeVisible();

  // The fixture fails a test whose page sends anything to another server.
  await button(page, 'Enter another code').click();
  await page.getByRole('textbox', { name: 'Link or code' }).fill('https://other.invalid/j/ABCDEFGHJ');
  await expect(shown(page, 'another server, other.invalid')).toBeVisible();
});

test('Check 5: Invite opens the share sheet holding the link', async ({ openPerson, request }) => {
  const host = await newHost(request);
  const { id, link } = await host.create();
  const page = await openPerson();
  // Headless Chromium has no share sheet of its own.
  await page.addInitScript(() => (navigator.share = async (data) => void (window.shared = data)));
  await host.open(page, `/app/meetings/${id}`);
  await button(page, 'Invite').click();

  const { text } = await (await page.waitForFunction(() => window.shared)).jsonValue();
  expect(text.split('\n')).toContain(link);
  expect(text).toContain('No account needed');
  expect(text).toContain('アカウントは不要です');
});

test('the invitation can be copied, scanned and added to a calendar', async ({ openPerson, request }) => {
  const host = await newHost(request);
  const title = 'Prices; terms, <b>納期</b> 🚢';
  const { id, link, code } = await host.create({ title, startAt: START });
  const page = await openPerson({ viewport: { width: 320, height: 568 } });
  await page.addInitScript(() => (navigator.share = undefined));
  await host.open(page, `/app/meetings/${id}`);
  for (const command of ['npm start -- --lan', 'mvm serve --lan']) await expect(shown(page, command)).toBeVisible();

  await button(page, 'Invite').click();
  await expect(shown(page, 'Invitation copied')).toBeVisible();
  expect((await clipboard(page)).split('\n')).toEqual(expect.arrayContaining([title, link]));
  await button(page, 'Copy link').click();
  await expect.poll(() => clipboard(page)).toBe(link);
  await button(page, 'Copy code').click();
  await expect.poll(() => clipboard(page)).toBe(formatCode(code));

  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  const calendar = new ICAL.Component(ICAL.parse(await readFile(await (await download).path(), 'utf8')));
  const event = new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
  expect([event.summary, event.location, event.startDate.toJSDate().toISOString()]).toEqual([title, link, START]);

  await button(page, 'QR code').click();
  const picture = PNG.sync.read(
    await page.getByRole('img', { name: 'QR code' }).screenshot({ animations: 'disabled' }),
  );
  expect(jsQR(new Uint8ClampedArray(picture.data), picture.width, picture.height)?.data).toBe(link);
});
