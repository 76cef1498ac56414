import { hostMeeting } from './support/call.ts';
import { expect, test } from './support/fixtures.ts';
import { button } from './support/hosting.ts';

const BUDGET_BYTES = 300_000;

test('the Join form works on 300 KB of script, and the call’s code comes while the guest types', async ({
  request,
  openPerson,
}) => {
  const { code } = await hostMeeting(request, { autoAdmit: false });
  // Not English, whose words are in the first script already.
  const page = await openPerson({ locale: 'ja-JP' });
  const scriptBytes = () =>
    page.evaluate(() =>
      (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
        .filter(({ name }) => name.endsWith('.js'))
        .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0),
    );
  // The call's code waits for the meeting's details, so holding those back holds it back too.
  const preview = new Promise((resolve) => void page.route('**/meetings/preview', resolve, { times: 1 }));

  await page.goto(`/j/${code}`);
  await page.getByRole('textbox', { name: 'あなたの名前' }).fill('山田');
  const beforeForm = await scriptBytes();
  expect(beforeForm).toBeGreaterThan(0);
  expect(beforeForm).toBeLessThanOrEqual(BUDGET_BYTES);

  await (await preview).continue();
  await page.waitForLoadState('networkidle');
  await expect.poll(scriptBytes).toBeGreaterThan(beforeForm + 100_000);
  await page.route('**/*.js', (route) => route.abort());
  await button(page, '次へ').click();
  await expect(button(page, '今すぐ参加')).toBeVisible();
});

test('an open meeting’s page names it before any script runs, and its form needs no further answer', async ({
  request,
  openPerson,
}) => {
  const { code } = await hostMeeting(request);
  const page = await openPerson();
  await page.route('**/meetings/preview', (route) => route.abort());
  const script = new Promise((resolve) => void page.route('**/*.js', resolve, { times: 1 }));

  await page.goto(`/j/${code}`, { waitUntil: 'commit' });
  await expect(page.getByText('Weekly sync')).toBeVisible();
  await (await script).continue();
  await expect(page.getByRole('radio', { name: '日本語' })).toBeVisible();
  await expect(page.getByText('Weekly sync')).toHaveCount(1);
});

test('icons whose code or font doesn’t arrive break nothing, and come once the network is back', async ({
  openPerson,
}) => {
  const page = await openPerson();
  const failure = (address: RegExp) => page.waitForEvent('requestfailed', (request) => address.test(request.url()));
  const [code, font] = [/Ionicons.*\.js/, /Ionicons.*\.ttf/];
  await page.route(code, (route) => route.abort());
  await page.route(font, (route) => route.abort());
  await Promise.all([failure(code), page.goto('/')]);

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'Join meeting' })).toBeDisabled();
  await page.unroute(code);
  await Promise.all([failure(font), page.context().setOffline(false)]);
  await expect(page.getByRole('button', { name: 'Settings' })).toHaveText(/\p{Co}/u);
});
