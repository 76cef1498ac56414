import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { fileForm, refused } from '../testing/client.ts';
import { testClusters } from '../testing/test-cluster.ts';

const start = testClusters();

const PAGE = { kind: 'html', language: 'en' };

test('a ticket from one server works on the other, and only while its holder is let in', async () => {
  const { a, b } = await start();
  const meeting = await a.meeting();
  const [host, guest] = [await a.enterAsHost(meeting), await a.enter(meeting)];
  await host.send('chat.send', { id: randomUUID(), text: '¥3,000' });
  const file = await meeting.asHost('uploadFile', fileForm({ content: 'Price list' }));
  await meeting.asHost('editMeeting', { autoAdmit: false });
  const waiting = await b.join(meeting, { displayName: 'Never let in' });
  expect(await a.call('createDownload', { ...waiting, body: PAGE })).toEqual(refused('forbidden'));

  const ticketFor = (body) => a.ok('createDownload', { ...guest, body });
  const tickets = [await ticketFor(PAGE), await ticketFor({ kind: 'file', fileId: file.id })];
  const fetchAll = () => Promise.all(tickets.map(({ path }) => fetch(b.url + path)));
  const [page, content] = await Promise.all((await fetchAll()).map((response) => response.text()));
  expect([page, content]).toEqual([expect.stringContaining('¥3,000'), 'Price list']);
  expect(page).not.toContain('Never let in');

  await host.send('participant.remove', { participantId: guest.participant.id });
  expect((await fetchAll()).map(({ status }) => status)).toEqual([403, 403]);
});
