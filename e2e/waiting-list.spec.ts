import { askToRead, closeSubtitles } from './support/call.ts';
import { expect, test } from './support/fixtures.ts';
import { button, newHost } from './support/hosting.ts';
import { openPerson as openPersonAt } from './support/person.ts';
import { startRelay } from './support/relay.ts';

const WAITING = 'Waiting for the host to let you in';

test('the waiting list survives reloads, the host stays the host, and a removal holds', async ({
  request,
  server,
  openPerson,
}) => {
  const account = await newHost(request);
  const { id, code } = await account.create({ autoAdmit: false });
  const relay = await startRelay(server.url);
  const [host, yuki, { page: ana, faults, close }] = await Promise.all([
    openPerson(),
    openPerson(),
    openPersonAt(relay.url),
  ]);
  const arrive = async (displayName: string) => {
    const reply = await request.post('/meetings/join', { data: { code, displayName, captionLanguage: 'en' } });
    return (await reply.json()).participant.status;
  };

  try {
    await test.step('the host sets their name on Pre-join', async () => {
      await account.open(host, `/app/meetings/${id}`);
      await button(host, 'Start').click();
      const name = host.getByRole('textbox', { name: 'Your name' });
      await expect(name).toHaveValue(account.username);
      await name.fill(' ');
      await button(host, 'Just read').click();
      await expect(host.getByText('Fill this in')).toBeVisible();
      await name.fill('Sam Reed');
      await button(host, 'Just read').click();
      await closeSubtitles(host);
      await expect(host.getByTestId('own-tile')).toContainText('Sam Reed (you)');
    });

    await test.step('a guest who reloads waits on unaided, and sees nobody', async () => {
      await Promise.all([askToRead(yuki, code, 'Yuki'), askToRead(ana, code, 'Ana')]);
      await expect(host.getByText('2 people are waiting')).toBeVisible();
      await yuki.reload();
      await expect(yuki.getByText(WAITING)).toBeVisible();
      expect(await yuki.content()).not.toMatch(/Sam Reed|\bAna\b/);
    });

    await test.step('the host who reloads, or opens their own link, is the host and finds the list', async () => {
      await host.reload();
      await button(host, 'Just read').click();
      await expect(host.getByText('2 people are waiting')).toBeVisible();
      await askToRead(host, code, 'Sam Reed');
      await button(host, 'Admit all').click();
      for (const page of [host, yuki, ana]) {
        await closeSubtitles(page);
        await expect(page.getByTestId('tile')).toHaveCount(2);
      }
    });

    const direct = host.getByRole('switch', { name: 'Let guests in directly' });
    await test.step('someone removed while offline is told so on their return, and stays out', async () => {
      await button(host, 'Participants').click();
      await direct.click();
      await expect(direct).toBeChecked();
      relay.cut();
      await expect(ana.getByText('Reconnecting…')).toBeVisible();
      await button(host, 'Remove Ana').click();
      await button(host, 'Remove').click();
      await expect(yuki.getByTestId('tile')).toHaveCount(1);
      relay.mend();
      await expect(ana.getByText('The host removed you from this meeting')).toBeVisible();
      await expect(button(ana, 'Save transcript')).toBeHidden();
    });

    await test.step('after a removal a new name has to wait, and can be declined', async () => {
      await expect(direct).not.toBeChecked();
      await ana.evaluate(() => localStorage.clear());
      await askToRead(ana, code, 'Not Ana');
      await expect(ana.getByText(WAITING)).toBeVisible();
      await button(host, 'Decline Not Ana').click();
      await expect(ana.getByText('The host didn’t let you in')).toBeVisible();

      await direct.click();
      await expect(direct).toBeChecked();
      expect(await arrive('Lena')).toBe('joined');
    });

    await test.step('a host who drops comes back as the host, past the waiting list', async () => {
      await account.send('PATCH', `/meetings/${id}`, { autoAdmit: false });
      await account.open(ana);
      await askToRead(ana, code, 'Sam Reed');
      await expect(host.getByText('You joined from somewhere else')).toBeVisible();
      relay.cut();
      await expect(ana.getByText('Reconnecting…')).toBeVisible();
      expect(await arrive('Omar')).toBe('waiting');
      relay.mend();
      await expect(ana.getByText('Omar is waiting to join')).toBeVisible();
      await expect(yuki.getByTestId('tile').filter({ hasText: 'Sam Reed' })).toHaveCount(1);
    });
    expect(faults).toEqual([]);
  } finally {
    await close();
    relay.close();
  }
});
