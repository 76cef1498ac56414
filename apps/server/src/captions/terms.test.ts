import { LENGTHS, MAX_TERMS, RETENTION_MS } from '@mvm/protocol';
import { expect, test } from 'vitest';
import { refused } from '../testing/client.ts';
import { testServers } from '../testing/test-server.ts';

const start = testServers();
const terms = [{ text: 'Planted-term', translations: { ja: 'アクメ' } }];

test('terms reach the captioner at the start, at once while live, and after a restart', async () => {
  const mvm = await start();
  const meeting = await mvm.meeting({ start: false });
  expect(await meeting.asHost('getTerms')).toEqual({ terms: [] });
  await meeting.asHost('setTerms', { terms });
  await meeting.asHost('startMeeting');
  expect(mvm.captioner.jobs.get(meeting.id).terms).toEqual(terms);

  const tidied = [{ text: 'Ng Wei', translations: {} }];
  expect(await meeting.asHost('setTerms', { terms: [{ text: ' Ng\nWei ', translations: {} }] })).toEqual({
    terms: tidied,
  });
  expect(mvm.captioner.jobs.get(meeting.id).terms).toEqual(tidied);
  expect((await mvm.restart()).captioner.jobs.get(meeting.id).terms).toEqual(tidied);
});

test('the longest list is taken, and a longer one leaves it as it was', async () => {
  const mvm = await start();
  const { id, hostToken: token, asHost } = await mvm.meeting();
  const text = '語'.repeat(LENGTHS.term.max);
  const full = Array(MAX_TERMS).fill({ text, translations: { en: text, ja: text, zh: text } });
  await asHost('setTerms', { terms: full });
  for (const tooMuch of [[...full, ...terms], [{ text: `${text}!`, translations: {} }]]) {
    expect(await mvm.call('setTerms', { id, token, body: { terms: tooMuch } })).toEqual(refused('invalid_request'));
  }
  expect(await asHost('getTerms')).toEqual({ terms: full });
});

test('terms outlast the transcript, and go when their meeting is deleted', async () => {
  const mvm = await start();
  const [deleted, ended] = [await mvm.meeting({ start: false }), await mvm.meeting()];
  for (const meeting of [deleted, ended]) await meeting.asHost('setTerms', { terms });
  await deleted.asHost('deleteMeeting');
  await ended.asHost('endMeeting');
  expect(await mvm.call('setTerms', { id: ended.id, token: ended.hostToken, body: { terms } })).toEqual(
    refused('meeting_ended'),
  );
  await mvm.clock.advance(RETENTION_MS);
  expect(await ended.asHost('getTerms')).toEqual({ terms });
  await ended.asHost('deleteMeeting');
  expect(await mvm.readStored()).not.toMatch('Planted-term');
});
