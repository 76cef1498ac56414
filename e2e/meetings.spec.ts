import { expect, test } from './support/fixtures.ts';
import { button, expectAccessible, newHost, shown } from './support/hosting.ts';

const language = (page, name) => page.getByRole('checkbox', { name });

test('Check 2: a new host creates a meeting, and Home lists it as scheduled with its code', async ({ openPerson }) => {
  const page = await openPerson();
  await page.goto('/');
  await expect(shown(page, 'No meetings yet — create one.')).toBeVisible();
  await expect(shown(page, 'Sign in')).toHaveCount(0);

  await button(page, 'New meeting').click();
  await page.getByRole('textbox', { name: 'Username' }).fill(`ana-${Date.now()}`);
  await page.getByLabel('Password', { exact: true }).fill('correct horse battery');
  await button(page, 'Sign in').click();
  await expect(shown(page, 'Wrong username or password')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'New here? Create an account').click();
  await button(page, 'Create account').click();

  await expect(language(page, 'English'), 'the host’s own language').toBeChecked();
  await language(page, 'English').click();
  await button(page, 'Create').click();
  await expect(shown(page, 'Fill this in')).toBeVisible();
  await expect(shown(page, 'Choose at least one language')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Title' }).fill('Weekly sync');
  for (const name of ['English', '日本語', '中文']) await language(page, name).click();
  await button(page, 'Create').click();
  await expect(button(page, 'Start')).toBeVisible();

  await button(page, 'Back').click();
  const row = page.getByRole('button', { name: /Weekly sync/ });
  await expect(row).toContainText('Scheduled');
  await expect(row).toContainText(/\w{3}-\w{3}-\w{3}/);
});

test('Check 3: a fourth language is blocked, and can be requested', async ({ openPerson, request }) => {
  const page = await openPerson({ colorScheme: 'dark' });
  await (await newHost(request)).open(page);
  await button(page, 'New meeting').click();
  for (const name of ['日本語', '中文', '한국어']) await language(page, name).click();
  await expect(language(page, '한국어')).not.toBeChecked();
  await expect(shown(page, 'Up to 3 languages — request more')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Request a language' }).click();
  await page.getByRole('textbox', { name: 'Language' }).fill('Tiếng Việt');
  await button(page, 'Send').click();
  await expect(shown(page, 'Request sent')).toBeVisible();
  await button(page, 'Done').click();
  await expect(language(page, '中文')).toBeChecked();

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'New meeting')).toBeVisible();
});

test('Check 12: a deleted meeting disappears from Home', async ({ openPerson, request }) => {
  const host = await newHost(request);
  await host.create();
  const page = await openPerson();
  await host.open(page);
  await page.getByRole('button', { name: /Weekly sync/ }).click();

  await button(page, 'Delete').click();
  await button(page, 'Cancel').click();
  expect(await host.send('GET', '/meetings')).toHaveLength(1);

  await button(page, 'Delete').click();
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(shown(page, 'No meetings yet — create one.')).toBeVisible();
  expect(await host.send('GET', '/meetings')).toEqual([]);
});

test('an edit that fails keeps the form, and one that succeeds shows at once', async ({ openPerson, request }) => {
  const host = await newHost(request);
  const { id } = await host.create();
  const page = await openPerson({ timezoneId: 'Asia/Tokyo' });
  await host.open(page, `/app/meetings/${id}`);
  await button(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('<b>Q3</b> 価格');
  await page.getByLabel('Date', { exact: true }).fill('2130-05-01');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter the whole date and time, or clear it')).toBeVisible();
  await page.getByLabel('Time', { exact: true }).fill('09:30');
  await page.getByRole('switch', { name: 'Let guests in directly' }).click();
  await page.getByRole('switch', { name: 'Let everyone add files and edit the note' }).click();

  // The browser's own timer still ends the request, but at a tenth of the limit that the app asked for.
  await page.evaluate(() => {
    const send = XMLHttpRequest.prototype.send;
    XMLHttpRequest.prototype.send = function (body) {
      XMLHttpRequest.prototype.send = send;
      document.body.dataset.timeout = String(this.timeout);
      this.timeout /= 10;
      send.call(this, body);
    };
  });
  await page.route(`/meetings/${id}`, () => undefined, { times: 1 });
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toHaveAttribute('aria-busy', 'true');
  await expect(shown(page, 'The server took too long to answer')).toBeVisible();
  await expect(page.locator('body')).toHaveAttribute('data-timeout', '15000');

  await page.route(`/meetings/${id}`, (route) => route.abort(), { times: 1 });
  await button(page, 'Save').click();
  await expect(shown(page, 'Can’t reach the server')).toBeVisible();

  const expired = { status: 401, json: { code: 'unauthorized', message: '' } };
  await page.route(`/meetings/${id}`, (route) => route.fulfill(expired), { times: 1 });
  await button(page, 'Save').click();
  await button(page, 'Sign in').click();
  await page.getByRole('textbox', { name: 'Username' }).fill(host.username);
  await page.getByLabel('Password', { exact: true }).fill(host.password);
  await page.keyboard.press('Enter');
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: '<b>Q3</b> 価格' })).toBeVisible();
  const saved = await host.send('GET', `/meetings/${id}`);
  expect(saved).toMatchObject({ autoAdmit: false, everyoneContributes: false });
  expect(Date.parse(saved.startAt)).toBe(Date.parse('2130-05-01T00:30Z'));
});

test('Home keeps its list offline, read-only, until the host signs out', async ({ openPerson, request }) => {
  const host = await newHost(request);
  await host.create();
  const page = await openPerson();
  await host.open(page);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('Weekly sync');

  await page.route('/meetings', (route) => route.abort());
  await page.reload();
  await expect(shown(page, 'Can’t reach the server')).toBeVisible();
  await page.context().setOffline(true);
  await expect(shown(page, 'Weekly sync')).toBeVisible();
  await expect(button(page, 'Join meeting')).toBeDisabled();
  await expect(button(page, 'New meeting')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(button(page, 'New meeting')).toBeEnabled();

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(shown(page, 'No meetings yet — create one.')).toBeVisible();
  await expect.poll(stored).not.toMatch(new RegExp(`Weekly sync|${host.token}`));
});

test('an expired session asks for sign-in only on New meeting', async ({ openPerson, request }) => {
  const host = await newHost(request);
  await host.send('POST', '/auth/signout');
  const page = await openPerson();
  await host.open(page);
  await expect(shown(page, 'No meetings yet — create one.')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'New meeting').click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('Start makes the meeting live, which can then be rejoined and edited, not deleted', async ({
  openPerson,
  request,
}) => {
  const host = await newHost(request);
  const { id } = await host.create();
  const page = await openPerson();
  await host.open(page, `/app/meetings/${id}`);
  await button(page, 'Start').click();
  await expect(button(page, 'Join now')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Rejoin')).toBeVisible();
  await expect(button(page, 'Delete')).toHaveCount(0);

  await button(page, 'Edit').click();
  await language(page, '한국어').click();
  await page.getByRole('switch', { name: 'Let guests in directly' }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Rejoin')).toBeVisible();
  const edited = { state: 'live', languages: ['en', 'ja', 'ko'], autoAdmit: false };
  expect(await host.send('GET', `/meetings/${id}`)).toMatchObject(edited);
});

test('a long list starts with the next meetings, and shows the rest when asked', async ({ openPerson, request }) => {
  const host = await newHost(request);
  const titles = Array.from({ length: 25 }, (_, i) => `Day ${i + 1} review`);
  for (const [i, title] of titles.entries()) await host.create({ title, startAt: new Date(Date.UTC(2099, 0, i + 1)) });
  const page = await openPerson();
  await host.open(page);
  await expect(shown(page, /review$/)).toHaveText(titles.slice(0, 20));
  await button(page, 'Show more').click();
  await expect(shown(page, /review$/)).toHaveText(titles);
  await expect(button(page, 'Show more')).toHaveCount(0);
});

test('Create refuses a past time, makes one meeting however often it is tried, and passes no tap on', async ({
  openPerson,
  request,
}) => {
  const host = await newHost(request);
  const page = await openPerson({ timezoneId: 'Europe/Berlin' });
  await host.open(page, '/app/new');
  const title = page.getByRole('textbox', { name: 'Title' });
  await title.fill('First try');
  await page.getByLabel('Date', { exact: true }).fill('2001-05-01');
  await page.getByLabel('Time', { exact: true }).fill('09:30');
  await page.getByRole('switch').last().click();
  await button(page, 'Create').click();
  await expect(shown(page, 'That start time has passed')).toBeInViewport();

  await page.getByLabel('Date', { exact: true }).fill('2130-05-01');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  const loseAnswer = async (route) => {
    await host.send('POST', '/meetings', route.request().postDataJSON());
    await route.abort();
  };
  await page.route('/meetings', loseAnswer, { times: 1 });
  await button(page, 'Create').click();
  await expect(shown(page, 'Can’t reach the server')).toBeVisible();

  await title.fill('Second try');
  // What a second tap would hit, at the very moment when Start takes Create's place.
  await page.evaluate(() => {
    new MutationObserver((_, observer) => {
      const start = document.querySelector('[aria-label=Start]');
      if (!start) return;
      observer.disconnect();
      const { x, y, width, height } = start.getBoundingClientRect();
      document.body.dataset.hitsStart = String(
        start.contains(document.elementFromPoint(x + width / 2, y + height / 2)),
      );
    }).observe(document.body, { childList: true, subtree: true });
  });
  await button(page, 'Create').tap();
  await expect(page.locator('body')).toHaveAttribute('data-hits-start', 'false');
  expect(await host.send('GET', '/meetings')).toMatchObject([
    { title: 'Second try', repeats: { every: 'week', timeZone: 'Europe/Berlin' } },
  ]);
});

test('a host at their own ended link meets again, and the link works once more', async ({ openPerson, request }) => {
  const host = await newHost(request);
  const { id, code } = await host.create();
  for (const step of ['start', 'end']) await host.send('POST', `/meetings/${id}/${step}`);
  const page = await openPerson();
  await host.open(page, `/j/${code}`);
  await button(page, 'Open your meeting').click();
  await button(page, 'Meet again').click();
  await button(page, 'Schedule').click();
  await expect(button(page, 'Start')).toBeVisible();
  expect(await host.send('POST', '/meetings/preview', { code })).toMatchObject({ state: 'scheduled' });

  await button(page, 'Back').click();
  await page.getByRole('button', { name: /Weekly sync.*Ended/ }).click();
  await button(page, 'Open the next meeting').click();
  await expect(button(page, 'Start')).toBeVisible();
});
