import { expect, test } from './support/fixtures.ts';
import { button, newHost, shown } from './support/hosting.ts';

test('a host changes their password, then deletes their account with it', async ({ openPerson, request }) => {
  const host = await newHost(request);
  const { code } = await host.create();
  const page = await openPerson();
  await host.open(page);
  const current = page.getByLabel('Current password');
  const signIn = async (password) =>
    (await request.post('/auth/signin', { data: { username: host.username, password } })).status();

  await test.step('a wrong password keeps the form and the session', async () => {
    await button(page, 'Settings').click();
    await button(page, 'Change password').click();
    await current.fill('a guess');
    await page.getByLabel('New password').fill('a better password');
    await button(page, 'Save').click();
    await expect(shown(page, 'That is not your current password')).toBeVisible();
    await current.fill(host.password);
    await button(page, 'Save').click();
    await expect(shown(page, 'Password changed')).toBeVisible();
    await expect(shown(page, 'Weekly sync')).toBeVisible();
    expect([await signIn(host.password), await signIn('a better password')]).toEqual([401, 200]);
  });

  await test.step('deleting takes the meetings from the server and from the device', async () => {
    await button(page, 'Settings').click();
    await button(page, 'Delete account').click();
    await current.fill('a better password');
    await button(page, 'Delete my account').click();
    await expect(shown(page, 'No meetings yet — create one.')).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toMatch(new RegExp(`Weekly sync|${host.token}`));
    expect(await signIn('a better password')).toBe(401);
    expect((await request.post('/meetings/preview', { data: { code } })).status()).toBe(404);
  });
});
