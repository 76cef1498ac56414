import { RETENTION_MS } from '@mvm/protocol';
import { expect, test } from 'vitest';
import { MINUTE_MS } from '../platform/clock.ts';
import { EVENTS_PER_MINUTE } from '../platform/realtime/allowance.ts';
import { fileForm, PASSWORD, refused } from '../testing/client.ts';
import { testServers } from '../testing/test-server.ts';

const start = testServers();

test('a token lasts through a meeting of twelve hours, and expires after it', async () => {
  const mvm = await start();
  const meeting = await mvm.meeting();
  const [guest, absent] = [await mvm.enter(meeting), await mvm.join(meeting)];
  for (let minutes = 0; minutes < 12 * 60; minutes += 20) await mvm.clock.advance(20 * MINUTE_MS);
  expect((await mvm.connect(guest)).snapshot.self).toMatchObject({ id: guest.participant.id, status: 'joined' });
  await expect(mvm.connect(absent)).rejects.toMatchObject({ code: 'unauthorized' });

  await meeting.asHost('endMeeting');
  await mvm.clock.advance(RETENTION_MS - 1);
  for (const seat of [guest, absent]) expect((await mvm.call('captionHistory', seat)).status).toBe(200);
  await mvm.clock.advance(1);
  for (const seat of [guest, absent]) expect(await mvm.call('captionHistory', seat)).toEqual(refused('unauthorized'));
});

test('an expired token reads what a guest attended, and does no more', async () => {
  const mvm = await start();
  const meeting = await mvm.meeting();
  const host = await mvm.enterAsHost(meeting);
  const [stays, guest, removed] = await Promise.all([1, 2, 3].map(() => mvm.enter(meeting)));
  await stays.send('chat.send', { id: 'a', text: 'before' });
  await host.send('participant.remove', { participantId: removed.participant.id });
  for (const seat of [guest, host]) await seat.send('participant.leave');
  for (let minutes = 0; minutes < 2 * 60; minutes += 20) await mvm.clock.advance(20 * MINUTE_MS);
  await stays.send('chat.send', { id: 'b', text: 'after' });

  expect((await mvm.ok('chatHistory', guest)).messages).toMatchObject([{ text: 'before' }]);
  await expect(mvm.connect(guest)).rejects.toMatchObject({ code: 'unauthorized' });
  expect(await mvm.call('getNote', guest)).toEqual(refused('forbidden'));
  expect(await mvm.call('uploadFile', { ...guest, body: fileForm() })).toEqual(refused('forbidden'));
  expect(await mvm.call('chatHistory', removed)).toEqual(refused('removed'));
  expect(await mvm.call('chatHistory', host)).toEqual(refused('unauthorized'));
});

test("signing out ends that device's hold on the host's seat, and no other's", async () => {
  const mvm = await start();
  const meeting = await mvm.meeting();
  const { displayName: username } = await meeting.asHost('me');
  const { token } = await mvm.ok('signIn', { body: { username, password: PASSWORD } });
  const otherDevice = await mvm.join(meeting, { token });
  const first = await mvm.join(meeting, { token: meeting.hostToken });
  const rejoined = await mvm.enter(meeting, { seatToken: first.token });
  expect(rejoined.participant.role).toBe('host');

  await meeting.asHost('signOut');
  await rejoined.closed;
  for (const seat of [first, rejoined]) await expect(mvm.connect(seat)).rejects.toMatchObject({ code: 'unauthorized' });
  expect((await mvm.join(meeting, { seatToken: rejoined.token })).participant.role).toBe('attendee');
  expect((await mvm.connect(otherDevice)).snapshot.self).toMatchObject({ role: 'host', status: 'joined' });
});

test('a flood of events is refused for the rest of the minute, on that connection only', async () => {
  const mvm = await start();
  const meeting = await mvm.meeting();
  const [noisy, quiet] = [await mvm.enter(meeting), await mvm.enter(meeting)];
  await Promise.all(Array.from({ length: EVENTS_PER_MINUTE }, () => noisy.send('unknown')));
  expect(await noisy.send('participant.update')).toMatchObject({ code: 'rate_limited' });
  expect(await quiet.send('participant.update')).toEqual({ ok: true });
  await mvm.clock.advance(MINUTE_MS);
  expect(await noisy.send('participant.update')).toEqual({ ok: true });
});
