import { expect, test } from 'vitest';
import { testServers } from '../testing/test-server.ts';
import { AWAY_MS } from './presence.ts';

const start = testServers();
const about = ({ participant }) => ({ participantId: participant.id });

async function lecture() {
  const mvm = await start();
  const meeting = await mvm.meeting();
  const host = await mvm.enterAsHost(meeting);
  const aiko = await mvm.enter(meeting);
  const ben = await mvm.enter(meeting, { displayName: 'Ben' });
  /** The names of those whose record has this field set. */
  const who = async (field, server = mvm) =>
    (await server.ok('listParticipants', host)).flatMap((person) => (person[field] ? person.displayName : [])).sort();
  return { mvm, meeting, host, aiko, ben, who };
}

test('a hand keeps its place until it is lowered by its owner, the host or leaving', async () => {
  const { mvm, meeting, host, aiko, ben, who } = await lecture();
  await aiko.send('hand.set', { raised: true });
  const [{ handRaisedAt }] = (await ben.heard('participant.update')).slice(-1);
  await mvm.clock.advance(1000);
  await aiko.send('hand.set', { raised: true });
  const back = await mvm.enter(meeting, { seatToken: aiko.token });
  expect(back.snapshot.self.handRaisedAt).toBe(handRaisedAt);

  const raiseAll = () => Promise.all([back, ben].map(({ send }) => send('hand.set', { raised: true })));
  for (const [lower, left] of [
    [() => ben.send('hand.set', { raised: false }), ['Aiko']],
    [() => host.send('hand.lower', about(aiko)), ['Ben']],
    [() => host.send('hand.lower'), []],
    [() => ben.send('participant.leave'), ['Aiko']],
  ]) {
    await raiseAll();
    expect(await who('handRaisedAt')).toEqual(['Aiko', 'Ben']);
    await lower();
    expect(await who('handRaisedAt')).toEqual(left);
  }
});

test('a raised hand sends the others one record, as a mute does', async () => {
  const { aiko, ben } = await lecture();
  await ben.heard('participant.update');
  ben.events.length = 0;
  await aiko.send('hand.set', { raised: true });
  await aiko.send('hand.set', { raised: true });
  await ben.heard('participant.update');
  expect(ben.events.map(({ name }) => name)).toEqual(['participant.update']);
});

test('muted listeners stay so through a rejoin and a restart, until the host ends it', async () => {
  const { mvm, meeting, host, aiko, ben, who } = await lecture();
  for (const person of [host, aiko]) await person.send('participant.update', { micOn: true });
  await host.send('listeners.mute', { muted: true });
  expect(await aiko.heard('participant.muted')).toHaveLength(1);
  expect(await ben.heard('meeting.update')).toMatchObject([{ listenersMuted: true }]);

  const restarted = await mvm.restart();
  const back = await restarted.enter(meeting, { seatToken: ben.token, displayName: 'Ben' });
  await back.send('participant.update', { micOn: true, camOn: true });
  expect(await back.heard('participant.muted')).toHaveLength(1);
  expect([await who('micOn', restarted), await who('camOn', restarted)]).toEqual([['Host'], ['Ben']]);

  await (await restarted.connect(host)).send('listeners.mute', { muted: false });
  await back.send('participant.update', { micOn: true });
  expect(await who('micOn', restarted)).toEqual(['Ben', 'Host']);
});

test('the presenter may speak, and so may one whom the host allows, each for as long as that lasts', async () => {
  const { host, aiko, ben, who } = await lecture();
  await host.send('listeners.mute', { muted: true });
  await aiko.send('hand.set', { raised: true });
  await host.send('listeners.allow', { ...about(aiko), allowed: true });
  await host.send('presenter.set', about(ben));
  for (const person of [aiko, ben]) await person.send('participant.update', { micOn: true });
  expect([await who('micOn'), await who('handRaisedAt')]).toEqual([['Aiko', 'Ben'], []]);

  await host.send('presenter.set', about(host));
  expect(await who('micOn')).toEqual(['Aiko']);
  await host.send('listeners.allow', { ...about(aiko), allowed: false });
  expect(await who('micOn')).toEqual([]);

  await host.send('listeners.allow', { ...about(aiko), allowed: true });
  for (const muted of [false, true]) await host.send('listeners.mute', { muted });
  expect(await who('allowedToSpeak')).toEqual([]);
});

test('a presenter who has dropped is away until they are back, and a listener is not', async () => {
  const { mvm, host, aiko, who } = await lecture();
  for (const { socket } of [aiko, host]) socket.close();
  await expect.poll(() => mvm.clock.advance(AWAY_MS).then(() => who('away'))).toEqual(['Host']);
  await mvm.connect(host);
  expect(await who('away')).toEqual([]);
});

test('a seat’s further languages are translated as they are spoken, while it and the meeting have them', async () => {
  const { mvm, meeting, aiko } = await lecture();
  const read = () => mvm.captioner.jobs.get(meeting.id).readLanguages;
  await meeting.asHost('editMeeting', { languages: ['en', 'ja', 'zh'] });
  await aiko.send('participant.update', { alsoReads: ['zh-CN', 'ja', 'ko'] });
  expect(read()).toEqual(['en', 'ja', 'zh']);
  await meeting.asHost('editMeeting', { languages: ['en', 'ja'] });
  expect(read()).toEqual(['en', 'ja']);
  await aiko.send('participant.update', { alsoReads: [] });
  expect(read()).toEqual(['en']);
  await aiko.send('participant.update', { alsoReads: ['ja'] });
  await mvm.enter(meeting, { seatToken: aiko.token });
  expect(read()).toEqual(['en']);
});
