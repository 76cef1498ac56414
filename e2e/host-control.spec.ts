import { askToRead, closeSubtitles, joinToRead } from './support/call.ts';
import { expect, test } from './support/fixtures.ts';
import { button, newHost } from './support/hosting.ts';

test('a declined guest is allowed back, and gets the language that they ask for', async ({ request, openPerson }) => {
  const account = await newHost(request);
  const { id, code } = await account.create({ autoAdmit: false });
  await account.send('POST', `/meetings/${id}/start`);
  const [host, guest] = await Promise.all([openPerson(), openPerson({ locale: 'th-TH' })]);
  await account.open(host);
  await joinToRead(host, code, 'Sam');
  await button(host, 'Participants').click();

  await askToRead(guest, code, 'Niran');
  await button(host, 'Decline Niran').click();
  await expect(guest.getByText('The host didn’t let you in')).toBeVisible();
  await button(host, 'Allow back: Niran').click();
  await button(guest, 'Join again').click();
  await button(guest, 'Just read').click();
  await closeSubtitles(guest);

  await button(guest, 'Ask the host').click();
  await button(host, 'Add Thai').click();
  await expect(host.getByTestId('participant').filter({ hasText: 'Niran' })).toContainText('ไทย');
  await button(guest, 'Subtitles').click();
  await expect(guest.getByRole('radio', { name: 'ไทย' })).toBeChecked();
});
