import { expect, test } from 'vitest';
import { testServers } from '../testing/test-server.ts';

const start = testServers();
const own = async (guest) =>
  (await guest.heard('participant.update')).findLast(({ id }) => id === guest.participant.id);

async function call() {
  const mvm = await start();
  const meeting = await mvm.meeting();
  const host = await mvm.enterAsHost(meeting);
  return { mvm, meeting, host, guests: [await mvm.enter(meeting), await mvm.enter(meeting), await mvm.enter(meeting)] };
}

test('a host who was away finds the requests, and adding one moves all who asked for it', async () => {
  const { mvm, meeting, host, guests } = await call();
  const [first, second, third] = guests;
  await host.send('participant.leave');
  await first.send('language.ask', { language: 'pt' });
  await second.send('language.ask', { language: 'PT-br' });
  await third.send('language.ask', { language: 'vi' });

  const back = await mvm.connect(host);
  const asked = back.snapshot.participants.flatMap(({ asksFor }) => asksFor ?? []);
  expect(asked.sort()).toEqual(['pt', 'pt', 'vi']);
  for (let tap = 0; tap < 2; tap++) expect(await back.send('language.add', { language: 'pt' })).toEqual({ ok: true });
  expect((await meeting.asHost('getMeeting')).languages).toEqual(['en', 'ja', 'pt']);
  for (const guest of [first, second])
    expect(await own(guest)).toEqual({ ...guest.participant, captionLanguage: 'pt' });
  expect(await own(third)).toMatchObject({ captionLanguage: 'en', asksFor: 'vi' });

  expect(await back.send('language.add', { language: 'vi' })).toMatchObject({ code: 'too_many_languages' });
  expect(await first.send('language.ask', { language: 'th' })).toMatchObject({ code: 'too_many_languages' });
  await third.send('language.ask', { language: 'pt' });
  expect(await own(third)).toEqual({ ...third.participant, captionLanguage: 'pt' });
});

test('a declined language can be asked for by nobody, though the host may still add it', async () => {
  const { mvm, meeting, host, guests } = await call();
  await guests[0].send('language.ask', { language: 'ko' });
  await host.send('language.decline', { language: 'ko' });
  expect(await own(guests[0])).not.toHaveProperty('asksFor');

  await host.send('participant.leave');
  const back = await mvm.enterAsHost(meeting);
  for (const guest of guests)
    expect(await guest.send('language.ask', { language: 'ko' })).toMatchObject({ code: 'forbidden' });
  expect(await guests[0].send('language.ask', { language: 'de' })).toEqual({ ok: true });
  await back.send('language.add', { language: 'ko' });
  expect((await meeting.asHost('getMeeting')).languages).toContain('ko');
});

test('a request goes when it is taken back, or its asker leaves', async () => {
  const { mvm, host, guests } = await call();
  for (const guest of guests) await guest.send('language.ask', { language: 'ko' });
  await guests[0].send('language.ask', { language: null });
  await guests[1].send('participant.leave');
  const { participants } = (await mvm.connect(host)).snapshot;
  expect(participants.filter(({ asksFor }) => asksFor).map(({ id }) => id)).toEqual([guests[2].participant.id]);
});

test('a language that the translators don’t declare is neither asked for nor added', async () => {
  const { mvm, host, guests } = await call();
  mvm.captioner.declared = ['en', 'ja', 'ko'];
  expect(await guests[0].send('language.ask', { language: 'sv' })).toMatchObject({ code: 'invalid_request' });
  expect(await host.send('language.add', { language: 'sv' })).toMatchObject({ code: 'invalid_request' });
});
