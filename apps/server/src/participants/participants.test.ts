import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../platform/clock.ts';
import { refused } from '../testing/client.ts';
import { testServers } from '../testing/test-server.ts';
import { JOINED_GRACE_MS, WAITING_GRACE_MS } from './presence.ts';
import { SEAT_TOKEN_MS } from './seat-tokens.ts';

const start = testServers();
const naming = ({ participant }) => ({ participantId: participant.id });

/** The last that `viewer` has been told of `seat`. */
const lastOf = async (viewer, seat) =>
  (await viewer.heard('participant.update')).findLast(({ id }) => id === seat.participant.id);

async function call(settings?) {
  const mvm = await start();
  const meeting = await mvm.meeting(settings);
  const host = await mvm.enterAsHost(meeting);
  return { mvm, meeting, host, guest: await mvm.enter(meeting) };
}

/** Drops a connection, and lets time pass until the host hears that the guest has left. */
async function vanish({ mvm, host, guest }, stepMs) {
  guest.socket.close();
  await expect.poll(() => mvm.clock.advance(stepMs).then(() => lastOf(host, guest))).toMatchObject({ status: 'left' });
}

describe('joining', () => {
  test('a guest goes straight in, and each sees the other', async () => {
    const { host, guest } = await call();
    expect(guest.snapshot.self).toMatchObject({ status: 'joined', role: 'attendee', userId: null });
    expect(guest.snapshot.participants.map(({ displayName }) => displayName).sort()).toEqual(['Aiko', 'Host']);
    await guest.send('participant.update', { micOn: true, captionLanguage: 'ja-JP' });
    expect(await lastOf(host, guest)).toMatchObject({ micOn: true, camOn: false, captionLanguage: 'ja' });
  });

  test('guests who are let in together learn of each other from one snapshot, and then hear what follows', async () => {
    const { mvm, meeting, host, guest } = await call({ start: false });
    const guests = [guest, await mvm.enter(meeting), await mvm.enter(meeting)];
    await meeting.asHost('startMeeting');
    await host.send('participant.update', { micOn: true });
    for (const { heard, participant } of guests) {
      const { participants } = (await heard('meeting.snapshot')).at(-1);
      expect(participants.map(({ status }) => status)).toEqual(Array(4).fill('joined'));
      expect((await heard('participant.update')).map(({ id }) => id)).toEqual([participant.id, host.participant.id]);
    }
  });

  test('the host never waits, presents by default, and has one seat however often they join', async () => {
    const mvm = await start();
    const meeting = await mvm.meeting({ start: false, autoAdmit: false });
    const [first, second] = await Promise.all([1, 2].map(() => mvm.join(meeting, { token: meeting.hostToken })));
    expect(first.participant).toMatchObject({ role: 'host', status: 'joined', userId: meeting.hostUserId });
    expect(first.meeting.presenterParticipantId).toBe(first.participant.id);
    expect(second.participant).toEqual(first.participant);
  });

  test('another account, a stale token or another meeting’s seat makes a plain new guest', async () => {
    const { mvm, meeting } = await call();
    const other = await mvm.meeting();
    const otherSeat = await mvm.enterAsHost(other);
    for (const form of [
      { token: other.hostToken },
      { token: 'stale', seatToken: 'stale' },
      { seatToken: otherSeat.token },
    ]) {
      expect((await mvm.join(meeting, form)).participant).toMatchObject({
        meetingId: meeting.id,
        role: 'attendee',
        userId: null,
      });
    }
  });

  test('a caption language is one of the meeting’s, also after the host changes them', async () => {
    const { mvm, meeting, guest } = await call();
    expect(await mvm.tryJoin(meeting, { captionLanguage: 'ko' })).toEqual(refused('language_not_in_meeting'));
    expect(await guest.send('participant.update', { captionLanguage: 'ko' })).toMatchObject({
      code: 'language_not_in_meeting',
    });
    await meeting.asHost('editMeeting', { languages: ['zh', 'ja'] });
    expect(await lastOf(guest, guest)).toMatchObject({ captionLanguage: 'zh' });
  });

  test('a bad event is refused, and nobody can give themselves a role', async () => {
    const { mvm, guest } = await call();
    expect(await guest.send('participant.update', { micOn: 'yes' })).toMatchObject({
      ok: false,
      code: 'invalid_request',
    });
    expect(await guest.send('no.such.event')).toMatchObject({ ok: false, code: 'not_found' });
    guest.socket.emit('participant.update', 'text', 'no acknowledgement');
    await guest.send('participant.update', { role: 'host' });
    expect((await mvm.connect(guest)).snapshot.self.role).toBe('attendee');
  });
});

describe('waiting', () => {
  test('a guest who comes before the start goes on unaided', async () => {
    const { meeting, host, guest } = await call({ start: false });
    expect(guest.snapshot).toMatchObject({ self: { status: 'waiting' }, participants: [] });
    expect(await host.send('participant.admit', naming(guest))).toMatchObject({ code: 'meeting_not_started' });
    await meeting.asHost('startMeeting');
    const [, snapshot] = await guest.heard('meeting.snapshot');
    expect(snapshot).toMatchObject({
      self: { status: 'joined' },
      meeting: { state: 'live' },
      participants: { length: 2 },
    });
  });

  test('a guest gets nothing of the meeting until admitted, and only the host knows of them', async () => {
    const { mvm, meeting, host, guest } = await call({ autoAdmit: false });
    const other = await mvm.enter(meeting);
    await host.send('participant.update', { micOn: true });
    mvm.captioner.say(host.participant, 'private');
    await host.send('participant.admit', naming(guest));
    await other.send('participant.update', { camOn: true });

    expect(other.events.map(({ name }) => name)).toEqual(['meeting.snapshot', 'participant.update']);
    expect(await lastOf(guest, other)).toBeUndefined();
    expect((await guest.heard('meeting.snapshot'))[1].participants).toHaveLength(2);
    expect((await mvm.connect(host)).snapshot.participants).toHaveLength(3);
  });

  test('opening the meeting lets in those who wait', async () => {
    const { meeting, guest } = await call({ autoAdmit: false });
    await meeting.asHost('editMeeting', { autoAdmit: true });
    expect(await lastOf(guest, guest)).toMatchObject({ status: 'joined' });
  });

  test('a guest who goes away leaves the list, and waits again on coming back', async () => {
    const { mvm, host, guest } = await call({ autoAdmit: false });
    await vanish({ mvm, host, guest }, WAITING_GRACE_MS);
    expect(await host.send('participant.admit', naming(guest))).toMatchObject({ code: 'participant_not_found' });
    await mvm.connect(guest);
    expect(await lastOf(host, guest)).toMatchObject({ status: 'waiting' });
  });

  test('a guest is told when the meeting is deleted', async () => {
    const { meeting, guest } = await call({ start: false });
    await meeting.asHost('deleteMeeting');
    await guest.closed;
    expect(await guest.heard('meeting.update')).toMatchObject([{ state: 'ended' }]);
  });
});

describe('a seat', () => {
  test('is taken again with its token, without waiting twice', async () => {
    const { mvm, meeting, host, guest } = await call({ autoAdmit: false });
    await host.send('participant.admit', naming(guest));
    expect(await guest.send('participant.leave')).toEqual({ ok: true });
    await guest.closed;
    const back = await mvm.join(meeting, { seatToken: guest.token, displayName: 'Aiko S.' });
    expect(back.participant).toMatchObject({ id: guest.participant.id, status: 'joined', displayName: 'Aiko S.' });
  });

  test('passes to a second connection, which the first one’s close does not touch', async () => {
    const { mvm, host, guest } = await call();
    const second = await mvm.connect(guest);
    expect(await guest.closed).toBe('io server disconnect');
    expect(await guest.heard('seat.replaced')).toHaveLength(1);
    await mvm.clock.advance(JOINED_GRACE_MS);
    expect(await second.send('participant.update', { camOn: true })).toEqual({ ok: true });
    expect(await lastOf(host, guest)).toMatchObject({ status: 'joined', camOn: true });
  });

  test('is held through the retries, then left, and given back on reconnecting', async () => {
    const { mvm, host, guest } = await call();
    guest.socket.close();
    await host.heard('participant.update');
    await mvm.clock.advance(JOINED_GRACE_MS - 1);
    expect(await lastOf(host, guest)).toMatchObject({ status: 'joined' });
    await vanish({ mvm, host, guest }, JOINED_GRACE_MS);
    await mvm.connect(guest);
    expect(await lastOf(host, guest)).toMatchObject({ status: 'joined' });
  });

  test('survives a restart, after which those who stay away have left', async () => {
    const { mvm, host, guest } = await call();
    const restarted = await mvm.restart();
    expect(await host.closed).toBe('transport close');
    const back = await restarted.connect(host);
    expect(back.snapshot.participants).toMatchObject([{ status: 'joined' }, { status: 'joined' }]);
    await restarted.clock.advance(JOINED_GRACE_MS);
    expect(await back.heard('participant.update')).toMatchObject([{ id: guest.participant.id, status: 'left' }]);
  });

  test('has a token that lets its holder in only while its connection lasts', async () => {
    const { mvm, meeting, guest } = await call();
    const absent = await mvm.join(meeting);
    for (let ms = 0; ms < 2 * SEAT_TOKEN_MS; ms += 20 * MINUTE_MS) await mvm.clock.advance(20 * MINUTE_MS);
    expect((await mvm.call('captionHistory', guest)).status).toBe(200);
    await expect(mvm.connect(absent)).rejects.toMatchObject({ code: 'unauthorized' });
    expect((await mvm.join(meeting, { seatToken: absent.token })).participant.id).not.toBe(absent.participant.id);
  });
});

describe('removal', () => {
  test('is announced, and holds even once the token has expired', async () => {
    const { mvm, meeting, host, guest } = await call();
    await host.send('participant.remove', naming(guest));
    await guest.closed;
    expect(await lastOf(guest, guest)).toMatchObject({ status: 'removed' });
    expect(await host.send('participant.admit', naming(guest))).toMatchObject({ ok: false });
    await mvm.clock.advance(2 * SEAT_TOKEN_MS);
    await expect(mvm.connect(guest)).rejects.toMatchObject({ code: 'removed' });
    expect(await mvm.tryJoin(meeting, { seatToken: guest.token })).toEqual(refused('removed'));
  });

  test('reaches neither the host nor another meeting', async () => {
    const { mvm, host } = await call();
    const stranger = await mvm.join(await mvm.meeting());
    expect(await host.send('participant.remove', naming(host))).toMatchObject({ code: 'forbidden' });
    expect(await host.send('participant.remove', naming(stranger))).toMatchObject({ code: 'participant_not_found' });
  });
});

test('the end is announced to everyone, and closes the meeting to connections', async () => {
  const { mvm, meeting, guest } = await call();
  await meeting.asHost('endMeeting');
  await guest.closed;
  expect(await guest.heard('meeting.update')).toMatchObject([{ state: 'ended' }]);
  await expect(mvm.connect(guest)).rejects.toEqual({ code: 'meeting_ended', message: 'Meeting has ended' });
});

test('each snapshot holds the changes since the last one', async () => {
  const mvm = await start();
  const meeting = await mvm.meeting({ autoAdmit: false });
  const host = await mvm.enterAsHost(meeting);
  const [admitted, declined] = [await mvm.enter(meeting), await mvm.join(meeting)];
  await host.send('participant.admit', { participantId: admitted.participant.id });
  await host.send('participant.remove', { participantId: declined.participant.id });
  await admitted.send('participant.update', { micOn: true });
  expect((await mvm.connect(host)).snapshot.participants).toEqual([
    host.participant,
    { ...admitted.participant, status: 'joined', micOn: true },
  ]);
});

test('after a removal newcomers wait, until the host says otherwise, and those who are in stay', async () => {
  const mvm = await start();
  const meeting = await mvm.meeting();
  const [host, removed, other] = [await mvm.enterAsHost(meeting), await mvm.join(meeting), await mvm.join(meeting)];
  await host.send('participant.remove', { participantId: removed.participant.id });
  expect((await host.heard('meeting.update')).at(-1)).toMatchObject({ autoAdmit: false });
  expect((await mvm.join(meeting, { displayName: 'New name' })).participant.status).toBe('waiting');
  expect((await mvm.connect(other)).snapshot.self.status).toBe('joined');
  await meeting.asHost('editMeeting', { autoAdmit: true });
  expect((await mvm.join(meeting)).participant.status).toBe('joined');
});
