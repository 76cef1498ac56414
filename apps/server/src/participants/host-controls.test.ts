import { expect, test } from 'vitest';
import { testServers } from '../testing/test-server.ts';
import { JOINED_GRACE_MS } from './presence.ts';

const start = testServers();

async function meetingOfThree() {
  const mvm = await start();
  const meeting = await mvm.meeting();
  const host = await mvm.enterAsHost(meeting);
  const aiko = await mvm.enter(meeting);
  const ben = await mvm.enter(meeting, { displayName: 'Ben' });
  const about = ({ participant }) => ({ participantId: participant.id });
  const roster = () => meeting.asHost('listParticipants');
  /** The presenter's name, and everyone's role. */
  async function control() {
    const [{ presenterParticipantId }, people] = await Promise.all([meeting.asHost('getMeeting'), roster()]);
    const roles = Object.fromEntries(people.map(({ displayName, role }) => [displayName, role]));
    return { presenter: people.find(({ id }) => id === presenterParticipantId).displayName, ...roles };
  }
  return { mvm, meeting, host, aiko, ben, about, roster, control };
}

const WITH_HOST = { presenter: 'Host', Host: 'host', Aiko: 'attendee', Ben: 'attendee' };

test('control passes from one to the next and back, and everyone is told once', async () => {
  const { host, aiko, ben, about, control } = await meetingOfThree();
  await host.send('presenter.set', about(aiko));
  await host.send('presenter.set', about(aiko));
  expect(await control()).toEqual({ ...WITH_HOST, presenter: 'Aiko', Aiko: 'presenter' });
  expect(await aiko.send('presenter.set', about(ben))).toMatchObject({ code: 'forbidden' });
  await host.send('presenter.set', about(ben));
  expect(await control()).toEqual({ ...WITH_HOST, presenter: 'Ben', Ben: 'presenter' });
  await host.send('presenter.set', about(host));
  expect(await control()).toEqual(WITH_HOST);
  expect(await ben.heard('presenter.set')).toEqual([aiko, ben, host].map(({ participant }) => participant.id));
});

test.each([
  ['leaves', ({ aiko }) => aiko.send('participant.leave')],
  ['is removed', ({ host, aiko, about }) => host.send('participant.remove', about(aiko))],
  ['stays away', ({ aiko }) => aiko.socket.close()],
])('control returns to the host when the presenter %s, and can’t be given to them', async (_, act) => {
  const scene = await meetingOfThree();
  const { mvm, host, aiko, ben, about, control } = scene;
  await host.send('presenter.set', about(aiko));
  await act(scene);
  await expect.poll(() => mvm.clock.advance(JOINED_GRACE_MS).then(control)).toEqual(WITH_HOST);
  expect((await ben.heard('presenter.set')).at(-1)).toBe(host.participant.id);
  expect(await host.send('presenter.set', about(aiko))).toMatchObject({ code: 'participant_not_found' });
});

test('a presenter keeps control through a reload, and when the host leaves', async () => {
  const { mvm, meeting, host, aiko, about, control } = await meetingOfThree();
  await host.send('presenter.set', about(aiko));
  await mvm.enter(meeting, { seatToken: aiko.token });
  await host.send('participant.leave');
  expect(await control()).toEqual({ ...WITH_HOST, presenter: 'Aiko', Aiko: 'presenter' });
});

test('the host mutes one or all, and only those who were on are told', async () => {
  const { host, aiko, ben, about, roster } = await meetingOfThree();
  const speaking = async () => (await roster()).flatMap(({ micOn, displayName }) => (micOn ? displayName : [])).sort();
  for (const person of [host, aiko, ben]) await person.send('participant.update', { micOn: true });
  expect(await aiko.send('participant.mute', about(ben))).toMatchObject({ code: 'forbidden' });

  await host.send('participant.mute', about(aiko));
  expect(await speaking()).toEqual(['Ben', 'Host']);
  await host.send('participant.mute');
  expect(await speaking()).toEqual(['Host']);

  await aiko.send('participant.update', { micOn: true });
  expect(await speaking()).toEqual(['Aiko', 'Host']);
  await aiko.send('participant.update', { micOn: false });
  const told = await Promise.all([host, aiko, ben].map(({ heard }) => heard('participant.muted')));
  expect(told.map(({ length }) => length)).toEqual([0, 1, 1]);
});

test('someone whose link was down when the host muted them is told on their return, once', async () => {
  const mvm = await start();
  const meeting = await mvm.meeting();
  const [host, guest] = await Promise.all([mvm.enterAsHost(meeting), mvm.enter(meeting)]);
  await guest.send('participant.update', { micOn: true });
  guest.socket.close();
  await host.send('participant.mute');
  expect(await (await mvm.connect(guest)).heard('participant.muted')).toHaveLength(1);
  expect(await (await mvm.connect(guest)).heard('participant.muted')).toHaveLength(0);
});
