import { MUTE_NEWCOMERS_ABOVE } from '@mvm/protocol';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { followNotices } from './notices';
import { aParticipant } from './testing/records';
import { ScriptedServer } from './testing/scripted-server';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function joinAs(role, { people }) {
  const server = new ScriptedServer();
  server.self = aParticipant({ role });
  server.others = Array.from({ length: people - 1 }, (_, index) => aParticipant({ id: `other-${index}` }));
  server.others.push(aParticipant({ id: 'gone', status: 'left' }));
  const microphone = { on: true, mute: () => [microphone.on, (microphone.on = false)][0] };
  const notices = followNotices(server.call, microphone);
  void server.call.join();
  await vi.advanceTimersByTimeAsync(1000);
  return { server, microphone, notices };
}

it.each([
  ['attendee', MUTE_NEWCOMERS_ABOVE, undefined],
  ['attendee', MUTE_NEWCOMERS_ABOVE + 1, 'joinedMuted'],
  ['host', MUTE_NEWCOMERS_ABOVE + 1, undefined],
])('an arriving %s who makes it %i people is told: %s', async (role, people, notice) => {
  const { microphone, notices } = await joinAs(role, { people });
  expect([notices.getState().notice, microphone.on]).toEqual([notice, !notice]);
});

it('a dropped connection does not mute a speaker in a large meeting', async () => {
  const { server, microphone } = await joinAs('attendee', { people: 25 });
  microphone.on = true;
  server.cut();
  server.online = true;
  await vi.advanceTimersByTimeAsync(5000);
  expect([server.handshakeTimes.length, microphone.on]).toEqual([2, true]);
});

it('a host who waited for the start may send once it comes, though no new snapshot does', async () => {
  const server = new ScriptedServer();
  server.self = aParticipant({ role: 'host' });
  server.change({ state: 'scheduled' });
  const notices = followNotices(server.call, { mute: () => false });
  void server.call.join();
  await vi.advanceTimersByTimeAsync(1000);
  server.call.setCaptionLanguage('en');
  server.change({ state: 'live' });
  expect(notices.getState().arrived).toBe(true);
});

it('a listener is muted when the host keeps them so, and is told when they may speak', async () => {
  const { server, microphone, notices } = await joinAs('attendee', { people: 3 });
  server.change({ listenersMuted: true });
  expect([notices.getState().notice, microphone.on]).toEqual(['keptMuted', false]);
  server.emit('participant.update', { ...server.self, allowedToSpeak: true });
  expect([notices.getState().notice, microphone.on]).toEqual(['maySpeak', false]);
});
