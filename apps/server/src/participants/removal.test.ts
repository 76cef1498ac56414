import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../platform/clock.ts';
import { refused } from '../testing/client.ts';
import { testServers } from '../testing/test-server.ts';
import { JOINED_GRACE_MS } from './presence.ts';
import { SEAT_TOKEN_MS } from './seat-tokens.ts';

const start = testServers();
const naming = ({ participant }) => ({ participantId: participant.id });
const recordOf = (people, { participant }) => people.findLast(({ id }) => id === participant.id);

async function call(settings?) {
  const mvm = await start();
  const meeting = await mvm.meeting(settings);
  const host = await mvm.enterAsHost(meeting);
  const say = async (text) => {
    await mvm.clock.advance(1);
    await host.send('chat.send', { id: randomUUID(), text });
  };
  const standing = async (...seats) =>
    (await mvm.ok('checkSeats', { body: { seatTokens: seats.map(({ token }) => token) } })).standing;
  const chatOf = async (seat) => (await mvm.ok('chatHistory', seat)).messages.map(({ text }) => text);
  return { mvm, meeting, host, say, standing, chatOf };
}

describe('a seat that was left before a removal', () => {
  test('waits on its return, and reads nothing later until it is let in', async () => {
    const { mvm, meeting, host, say, chatOf } = await call();
    const [earlier, bystander] = [await mvm.enter(meeting), await mvm.enter(meeting)];
    await say('before');
    await earlier.send('participant.leave');
    await host.send('participant.remove', naming(await mvm.enter(meeting)));
    await say('after');

    expect((await mvm.join(meeting, { seatToken: earlier.token })).participant.status).toBe('waiting');
    const back = await mvm.connect(earlier);
    await say('later still');
    expect(back.snapshot).toMatchObject({ self: { status: 'waiting', returning: true }, participants: [] });
    expect(await back.heard('chat.message')).toEqual([]);
    expect(await chatOf(earlier)).toEqual(['before']);
    for (const route of ['getNote', 'mediaToken']) expect(await mvm.call(route, earlier)).toEqual(refused('forbidden'));

    // To the others they are still someone who left, whose old lines keep their name.
    expect(recordOf(await bystander.heard('participant.update'), earlier).status).toBe('left');
    expect(recordOf((await mvm.connect(bystander)).snapshot.participants, earlier).status).toBe('left');
    expect(recordOf(await mvm.ok('listParticipants', bystander), earlier).status).toBe('left');

    await host.send('participant.admit', naming(earlier));
    expect(await chatOf(earlier)).toEqual(['before', 'after', 'later still']);
    await back.send('participant.leave');
    expect((await mvm.connect(earlier)).snapshot.self).toEqual({ ...earlier.participant, status: 'joined' });
  });

  test('includes one whose connection had dropped, and was only given up afterwards', async () => {
    const { mvm, meeting, host } = await call();
    const earlier = await mvm.join(meeting);
    await host.send('participant.remove', naming(await mvm.enter(meeting)));
    await mvm.clock.advance(JOINED_GRACE_MS + MINUTE_MS);
    expect((await mvm.connect(earlier)).snapshot.self.status).toBe('waiting');
  });

  test('is welcome again once every removal is undone', async () => {
    const { mvm, meeting, host } = await call();
    const [early, late, ...removed] = await Promise.all([1, 2, 3, 4].map(() => mvm.enter(meeting)));
    for (const guest of [early, late]) await guest.send('participant.leave');
    for (const guest of removed) await host.send('participant.remove', naming(guest));
    await host.send('participant.restore', naming(removed[0]));
    expect((await mvm.connect(early)).snapshot.self.status).toBe('waiting');
    await host.send('participant.restore', naming(removed[1]));
    expect((await mvm.connect(late)).snapshot.self.status).toBe('joined');
  });

  test('can be let in by a host who is no longer in the call', async () => {
    const { mvm, meeting, host } = await call();
    const guest = await mvm.enter(meeting);
    await guest.send('participant.leave');
    await host.send('participant.remove', naming(await mvm.enter(meeting)));
    await host.send('participant.leave');
    const back = await mvm.connect(guest);
    await meeting.asHost('editMeeting', { autoAdmit: true });
    expect((await back.heard('meeting.snapshot')).at(-1).self.status).toBe('joined');
  });

  test('is not troubled when a stranger is only declined', async () => {
    const { mvm, meeting, host } = await call({ autoAdmit: false });
    const guest = await mvm.enter(meeting);
    await host.send('participant.admit', naming(guest));
    await guest.send('participant.leave');
    await host.send('participant.remove', naming(await mvm.enter(meeting)));
    expect((await mvm.connect(guest)).snapshot.self.status).toBe('joined');
  });
});

test('a guest who was there at a removal comes and goes as before, with the host away', async () => {
  const { mvm, meeting, host } = await call();
  const guest = await mvm.enter(meeting);
  await host.send('participant.remove', naming(await mvm.enter(meeting)));
  await host.send('participant.leave');
  await mvm.clock.advance(1);
  // Joining starts the wait for a connection, and none comes.
  await guest.send('participant.leave');
  expect((await mvm.join(meeting, { seatToken: guest.token })).participant.status).toBe('joined');
  await mvm.clock.advance(JOINED_GRACE_MS + MINUTE_MS);
  expect(recordOf(await meeting.asHost('listParticipants'), guest).status).toBe('left');
  expect((await mvm.connect(guest)).snapshot.self.status).toBe('joined');
});

describe('the seats of one device', () => {
  test('are not all lost when the host declines one', async () => {
    const { mvm, meeting, host, standing } = await call({ autoAdmit: false });
    const guest = await mvm.enter(meeting);
    await host.send('participant.admit', naming(guest));
    const projector = await mvm.enter(meeting, { otherSeatTokens: [guest.token] });
    await host.send('participant.remove', naming(projector));
    expect([await standing(guest), await standing(projector)]).toEqual(['allowed', 'removed']);
    const reloaded = await mvm.join(meeting, { seatToken: guest.token, otherSeatTokens: [projector.token] });
    expect(reloaded.participant).toMatchObject({ id: guest.participant.id, status: 'joined' });
  });

  test.each([0, 1, 2])('are removed and allowed back together, whichever is named: %i', async (named) => {
    const { mvm, meeting, host, standing } = await call();
    const seats = [await mvm.enter(meeting)];
    while (seats.length < 3) seats.push(await mvm.enter(meeting, { otherSeatTokens: [seats.at(-1).token] }));
    const other = await mvm.enter(meeting);
    await host.send('participant.remove', naming(seats[named]));

    for (const seat of seats) {
      await seat.closed;
      expect(await mvm.call('chatHistory', seat)).toEqual(refused('removed'));
      expect(await mvm.tryJoin(meeting, { otherSeatTokens: [seat.token] })).toEqual(refused('removed'));
    }
    expect(await standing(other)).toBe('allowed');
    await host.send('participant.restore', naming(seats[1]));
    expect(await standing(...seats)).toBe('allowed');
  });

  test('never include the host’s, or another meeting’s', async () => {
    const { mvm, meeting, host, standing } = await call();
    const elsewhere = await mvm.join(await mvm.meeting());
    const projector = await mvm.enter(meeting, { otherSeatTokens: [host.token, elsewhere.token, 'stale'] });
    expect(await host.send('participant.remove', naming(projector))).toEqual({ ok: true });
    expect(await host.send('participant.update', { micOn: true })).toEqual({ ok: true });
    expect(await standing(elsewhere)).toBe('allowed');
    const next = await mvm.tryJoin(await mvm.meeting(), { seatToken: projector.token });
    expect(next.body.participant.status).toBe('joined');
  });
});

describe('allowing back', () => {
  test.each(['declined', 'removed'])('lets someone %s in without waiting, however much later', async (how) => {
    const { mvm, meeting, host, standing } = await call({ autoAdmit: how === 'removed' });
    const guest = await mvm.enter(meeting);
    await host.send('participant.remove', naming(guest));
    for (let ms = 0; ms < 2 * SEAT_TOKEN_MS; ms += 20 * MINUTE_MS) await mvm.clock.advance(20 * MINUTE_MS);
    expect(await standing(guest)).toBe('removed');

    const reloaded = await mvm.connect(host);
    const { participants, declined = [] } = reloaded.snapshot;
    expect(recordOf(how === 'declined' ? declined : participants, guest).status).toBe('removed');
    for (let tap = 0; tap < 2; tap++)
      expect(await reloaded.send('participant.restore', naming(guest))).toEqual({ ok: true });
    expect(recordOf(await reloaded.heard('participant.update'), guest).status).toBe('left');
    expect(await standing(guest)).toBe('allowed');

    const back = await mvm.enter(meeting, { seatToken: guest.token });
    expect(back.snapshot.self).toMatchObject({ id: guest.participant.id, status: 'joined' });
    expect(back.snapshot).not.toHaveProperty('declined');
    expect((await mvm.join(meeting)).participant.status).toBe('waiting');

    await reloaded.send('participant.remove', naming(guest));
    expect(await standing(guest)).toBe('removed');
    await meeting.asHost('endMeeting');
    expect(await standing(guest)).toBe('gone');
  });
});
