import { EMPTY_MEETING_MS, RETENTION_MS, SKIPPED_AFTER_MS } from '@mvm/protocol';
import { describe, expect, test } from 'vitest';
import { OPERATOR_CHECK_MS } from '../platform/chores.ts';
import { DAY_MS, HOUR_MS } from '../platform/clock.ts';
import { PASSWORD, refused } from '../testing/client.ts';
import { ManualClock } from '../testing/manual-clock.ts';
import { markedMeeting } from '../testing/marked-meeting.ts';
import { databaseOf } from '../testing/stores.ts';
import { testServers } from '../testing/test-server.ts';

const servers = testServers();
/** Monday at 9:00 in New York, six days before its clocks go forward. */
const MONDAY = '2031-03-03T14:00:00.000Z';
const NEXT_MONDAY = '2031-03-10T13:00:00.000Z';
const WEEKLY = { startAt: MONDAY, repeats: { every: 'week', timeZone: 'America/New_York' } };
const SETTINGS = { title: 'Weekly sync', languages: ['en'], autoAdmit: true };

const start = (earlyMs = 0) => servers({ clock: new ManualClock(Date.parse(MONDAY) - earlyMs) });
const preview = (mvm, { code }) => mvm.call('previewMeeting', { body: { code } });
const nextTime = async (mvm, meeting) => (await preview(mvm, meeting)).body.startAt;

describe('meeting again', () => {
  test('keeps the link, settings and terms, however much later, and nothing that was said', async () => {
    const mvm = await start();
    const { meeting } = await markedMeeting(mvm, 'old', { startAt: MONDAY });
    await meeting.asHost('editMeeting', { everyoneContributes: false });
    expect(await mvm.call('meetAgain', { token: meeting.hostToken, id: meeting.id })).toEqual(
      refused('meeting_not_ended'),
    );
    await meeting.asHost('endMeeting');
    await mvm.clock.advance(6 * DAY_MS);
    expect(await preview(mvm, meeting)).toEqual(refused('meeting_ended'));

    const next = await meeting.asHost('meetAgain', { startAt: NEXT_MONDAY });
    const { code, link, title, languages } = meeting;
    expect(next).toMatchObject({ code, link, title, languages, everyoneContributes: false, startAt: NEXT_MONDAY });
    expect(next).toMatchObject({ state: 'scheduled', startedAt: null, endedAt: null, presenterParticipantId: null });
    expect(await meeting.asHost('listMeetings')).toMatchObject([next, { id: meeting.id, code, link, state: 'ended' }]);
    const host = { token: meeting.hostToken, id: next.id };
    expect((await mvm.ok('getTerms', host)).terms).toMatchObject([{ text: 'old-term-' }]);
    expect((await mvm.join(meeting)).meeting.id).toBe(next.id);
  });

  test('makes one meeting however often it is asked, and from whichever of the link’s', async () => {
    const mvm = await start();
    const meeting = await mvm.meeting({ startAt: MONDAY });
    await meeting.asHost('endMeeting');
    const [second, ...same] = await Promise.all([1, 2, 3].map(() => meeting.asHost('meetAgain')));
    expect(same).toEqual([second, second]);
    expect(second.startAt).toBeNull();

    const host = { token: meeting.hostToken, id: second.id };
    await mvm.ok('editMeeting', { ...host, body: { title: 'Renamed' } });
    await mvm.ok('startMeeting', host);
    expect(await meeting.asHost('meetAgain')).toMatchObject({ id: second.id, state: 'live' });
    await mvm.ok('endMeeting', host);
    expect(await meeting.asHost('meetAgain')).toMatchObject({ title: 'Renamed', state: 'scheduled' });
    expect(await meeting.asHost('listMeetings')).toHaveLength(3);
  });

  test('several times in a day leaves each record its whole 24 hours', async () => {
    const mvm = await start();
    const { meeting, guest } = await markedMeeting(mvm, 'first');
    await meeting.asHost('endMeeting');
    for (let round = 0; round < 2; round++) {
      const { id } = await meeting.asHost('meetAgain');
      for (const move of ['startMeeting', 'endMeeting']) await mvm.ok(move, { token: meeting.hostToken, id });
      await mvm.clock.advance(HOUR_MS);
    }
    await mvm.clock.advance(RETENTION_MS - 2 * HOUR_MS - 1);
    expect((await mvm.ok('chatHistory', guest)).messages).toHaveLength(1);
    expect(await meeting.asHost('listMeetings')).toHaveLength(3);
  });

  test('survives the deletion of an earlier meeting, and gives the link back when it is deleted itself', async () => {
    const mvm = await start();
    const first = await mvm.meeting(WEEKLY);
    const token = first.hostToken;
    await first.asHost('endMeeting');
    const second = await first.asHost('meetAgain');
    await mvm.ok('deleteMeeting', { token, id: second.id });
    expect(await preview(mvm, first)).toEqual(refused('meeting_ended'));

    const third = await first.asHost('meetAgain');
    await first.asHost('deleteMeeting');
    expect(await nextTime(mvm, first)).toBe(NEXT_MONDAY);
    await mvm.ok('deleteMeeting', { token, id: third.id });
    expect(await preview(mvm, first)).toEqual(refused('meeting_not_found'));
  });
});

async function leftEmpty(mvm, _meeting, guest) {
  await guest.send('participant.leave');
  await mvm.clock.advance(EMPTY_MEETING_MS);
}
const ENDINGS = [
  ['by itself', leftEmpty],
  ['for all', (_, meeting) => meeting.asHost('endMeeting')],
  ['with the link kept', (_, meeting) => meeting.asHost('endMeeting', { keepLink: true })],
];

/** The chat that is kept of a meeting in which a guest says one thing. */
async function hold(mvm, meeting, end, meanwhile?) {
  await meeting.asHost('startMeeting');
  const seat = await mvm.enter(meeting);
  await seat.send('chat.send', { id: 'a', text: 'Agreed: 40 each' });
  await meanwhile?.();
  await end(mvm, meeting, seat);
  return (await meeting.asHost('chatHistory')).messages.map(({ text }) => text);
}

describe('a real meeting is not taken for a rehearsal', () => {
  test.each(ENDINGS.flatMap((ending) => [1, 5].map((days) => [days, ...ending])))(
    'when it is held %i days late, and ends %s',
    async (days, _, end) => {
      const mvm = await start();
      const meeting = await mvm.meeting({ ...WEEKLY, start: false });
      await mvm.clock.advance(days * DAY_MS);
      expect(await nextTime(mvm, meeting)).toBe(NEXT_MONDAY);
      expect(await hold(mvm, meeting, end)).toEqual(['Agreed: 40 each']);
      expect(await meeting.asHost('listMeetings')).toMatchObject([
        { state: 'scheduled', startAt: NEXT_MONDAY },
        { id: meeting.id, state: 'ended', startAt: MONDAY },
      ]);
    },
  );

  test.each(ENDINGS)('when the next time is set during it, and it ends %s', async (_, end) => {
    const mvm = await start();
    const meeting = await mvm.meeting({ ...WEEKLY, start: false });
    const startAt = '2031-03-12T13:00:00.000Z';
    async function moveTwice() {
      for (const time of [NEXT_MONDAY, startAt]) await meeting.asHost('editMeeting', { startAt: time });
    }
    expect(await hold(mvm, meeting, end, moveTwice)).toEqual(['Agreed: 40 each']);
    expect((await preview(mvm, meeting)).body).toMatchObject({ state: 'scheduled', startAt });
  });

  test.each([
    ['on the eve of the next', 6 * DAY_MS, {}],
    ['once the host has set a new time', DAY_MS, { startAt: '2031-03-11T13:00:00.000Z' }],
  ])('but after a skipped one there can be a rehearsal %s', async (_, laterMs, edit) => {
    const mvm = await start();
    const meeting = await mvm.meeting({ ...WEEKLY, start: false });
    await mvm.clock.advance(laterMs);
    const { startAt } = await meeting.asHost('editMeeting', edit);
    expect(await hold(mvm, meeting, leftEmpty)).toEqual([]);
    expect(await meeting.asHost('listMeetings')).toMatchObject([{ id: meeting.id, state: 'scheduled', startAt }]);
  });
});

describe('a repeating meeting', () => {
  test.each([
    ['a day early', DAY_MS, 0, NEXT_MONDAY],
    ['on time', 0, HOUR_MS, NEXT_MONDAY],
    ['more than a week late', 0, 8 * DAY_MS, '2031-03-17T13:00:00.000Z'],
  ])('that ends %s is followed by the next, on the host’s clock', async (_, earlyMs, lengthMs, expected) => {
    const mvm = await start(earlyMs);
    const meeting = await mvm.meeting(WEEKLY);
    await mvm.enterAsHost(meeting);
    await mvm.clock.advance(lengthMs);
    const ends = await Promise.all([meeting.asHost('endMeeting'), meeting.asHost('endMeeting')]);
    expect(ends).toMatchObject([{ state: 'ended' }, { state: 'ended' }]);
    expect((await preview(mvm, meeting)).body).toMatchObject({ ...WEEKLY, state: 'scheduled', startAt: expected });
    expect(await meeting.asHost('listMeetings')).toHaveLength(2);
  });

  test('that is not held moves on, also while the server is down, and whoever waits is told', async () => {
    let mvm = await start();
    const meeting = await mvm.meeting({ ...WEEKLY, start: false });
    const guest = await mvm.enter(meeting);
    await mvm.clock.advance(SKIPPED_AFTER_MS - HOUR_MS);
    expect(await nextTime(mvm, meeting)).toBe(MONDAY);
    await mvm.clock.advance(HOUR_MS);
    expect(await guest.heard('meeting.update')).toMatchObject([{ id: meeting.id, startAt: NEXT_MONDAY }]);
    // It comes back some hours after the third Monday's time.
    mvm = await mvm.restart(21 * DAY_MS - 2 * HOUR_MS);
    expect(await nextTime(mvm, meeting)).toBe('2031-03-24T13:00:00.000Z');
  });

  test('returns to its time after an hour that the clocks skip, even if that day’s is edited', async () => {
    const mvm = await start();
    const repeats = { every: 'day', timeZone: 'america/new_york' };
    const meeting = await mvm.meeting({ startAt: '2031-03-08T02:30:00-05:00', repeats });
    await meeting.asHost('endMeeting');
    const { id, startAt } = await meeting.asHost('meetAgain');
    expect(startAt).toBe('2031-03-09T07:30:00.000Z');
    const host = { token: meeting.hostToken, id };
    await mvm.ok('editMeeting', { ...host, body: { title: 'Renamed', startAt, repeats } });
    await mvm.ok('startMeeting', host);
    await mvm.ok('endMeeting', host);
    expect(await nextTime(mvm, meeting)).toBe('2031-03-10T06:30:00.000Z');
  });

  test('moves as a whole when its time is changed', async () => {
    const mvm = await start();
    const meeting = await mvm.meeting({ ...WEEKLY, start: false });
    await meeting.asHost('editMeeting', { startAt: '2031-03-04T10:00:00-05:00' });
    for (const move of ['startMeeting', 'endMeeting']) await meeting.asHost(move);
    expect(await nextTime(mvm, meeting)).toBe('2031-03-11T14:00:00.000Z');
  });

  test.each([{ repeats: null }, { startAt: null }])('is the last after the edit %j', async (edit) => {
    const mvm = await start();
    const meeting = await mvm.meeting(WEEKLY);
    expect(await meeting.asHost('editMeeting', edit)).not.toHaveProperty('repeats');
    await meeting.asHost('endMeeting');
    expect(await preview(mvm, meeting)).toEqual(refused('meeting_ended'));
  });

  test('is not followed by another when the operator ends it', async () => {
    const mvm = await start();
    const meeting = await mvm.meeting(WEEKLY);
    await (await databaseOf(mvm)).insertInto('endOrders').values({ meetingId: meeting.id }).execute();
    await mvm.clock.advance(OPERATOR_CHECK_MS);
    expect(await preview(mvm, meeting)).toEqual(refused('meeting_ended'));
  });

  test('leaves in the list only the next one and the last, and goes whole with the account', async () => {
    const mvm = await start();
    const meeting = await mvm.meeting({ ...WEEKLY, repeats: { every: 'day', timeZone: 'UTC' }, start: false });
    for (let day = 0; day < 5; day++) {
      const [{ id }] = await meeting.asHost('listMeetings');
      for (const move of ['startMeeting', 'endMeeting']) await mvm.ok(move, { token: meeting.hostToken, id });
      await mvm.clock.advance(RETENTION_MS);
    }
    expect(await meeting.asHost('listMeetings')).toMatchObject([
      { state: 'scheduled', startAt: '2031-03-08T14:00:00.000Z' },
      { state: 'ended', startAt: '2031-03-07T14:00:00.000Z' },
    ]);
    await meeting.asHost('deleteAccount', { password: PASSWORD });
    expect(await preview(mvm, meeting)).toEqual(refused('meeting_not_found'));
    expect(mvm.logs).toEqual([]);
  });

  test.each([
    { repeats: WEEKLY.repeats },
    ...['Mars/Olympus', 'JST', '+09:00', ''].map((timeZone) => ({ ...WEEKLY, repeats: { every: 'week', timeZone } })),
    { ...WEEKLY, repeats: { every: 'month', timeZone: 'UTC' } },
  ])('is refused as %j', async (schedule) => {
    const mvm = await start();
    const { token } = await mvm.signUp();
    const body = { ...SETTINGS, ...schedule };
    expect(await mvm.call('createMeeting', { token, body })).toEqual(refused('invalid_request'));
  });
});

test('a retried create makes one meeting, with what was typed last, and another host’s id is their own', async () => {
  const mvm = await start();
  const [{ token }, other] = [await mvm.signUp(), await mvm.signUp()];
  const create = (token, changes?) =>
    mvm.ok('createMeeting', { token, body: { ...SETTINGS, requestId: 'a', ...changes } });
  const [first, overtaking] = await Promise.all([create(token, WEEKLY), create(token, WEEKLY)]);
  expect(overtaking).toEqual(first);
  await create(token, { title: 'Renamed' });
  expect(await mvm.ok('listMeetings', { token })).toMatchObject([{ id: first.id, title: 'Renamed', startAt: null }]);
  expect((await create(other.token)).id).not.toBe(first.id);
  expect((await create(token, { requestId: 'b' })).id).not.toBe(first.id);
});

test('a start time well in the past is refused, unless the meeting has it already', async () => {
  const mvm = await start();
  const meeting = await mvm.meeting({ startAt: '2031-03-03T08:30:00-05:00', start: false });
  const host = { token: meeting.hostToken, id: meeting.id };
  const body = { ...SETTINGS, startAt: '2031-03-03T03:00:00Z' };
  await mvm.clock.advance(DAY_MS);
  await meeting.asHost('editMeeting', { title: 'Renamed', startAt: '2031-03-03T13:30:00.000Z' });
  expect(await mvm.call('createMeeting', { ...host, body })).toEqual(refused('start_in_past'));
  expect(await mvm.call('editMeeting', { ...host, body })).toEqual(refused('start_in_past'));
  for (const move of ['startMeeting', 'endMeeting']) await meeting.asHost(move);
  expect(await mvm.call('meetAgain', { ...host, body })).toEqual(refused('start_in_past'));
  expect(await meeting.asHost('listMeetings')).toMatchObject([{ title: 'Renamed', state: 'ended' }]);
});

test.each([
  ['an end', true, 'endMeeting', undefined],
  ['a deletion', false, 'deleteMeeting', 'deleted'],
  ['the account’s deletion', true, 'deleteAccount', 'deleted'],
])('those who are there learn whether a record is kept after %s', async (_, isLive, route, endedAs) => {
  const mvm = await start();
  const meeting = await mvm.meeting({ ...WEEKLY, start: isLive });
  const guest = await mvm.enter(meeting);
  await meeting.asHost(route, route === 'deleteAccount' ? { password: PASSWORD } : undefined);
  await guest.closed;
  const [last] = await guest.heard('meeting.update');
  expect([last.state, last.endedAs, last.startedAt]).toEqual(['ended', endedAs, isLive ? MONDAY : null]);
});
