import { expect, test } from 'vitest';
import { refused } from '../testing/client.ts';
import { testServers } from '../testing/test-server.ts';
import { ERROR_REPORTS_PER_MINUTE } from './routes.ts';

const start = testServers();
const report = {
  id: 'a',
  kind: 'media',
  code: 'ice_failed',
  message: 'first-message',
  at: '2030-01-01T00:00:00Z',
  appVersion: '1',
};

test('an error report is stored once, without any field that it should not have', async () => {
  const mvm = await start();
  await mvm.ok('reportError', { body: { ...report, displayName: 'planted-name' } });
  await mvm.ok('reportError', { body: { ...report, message: 'second-message' } });
  expect(await mvm.readStored()).toContain('first-message');
  expect(await mvm.readStored()).not.toMatch(/planted-name|second-message/);
});

test('error reports from one address are limited', async () => {
  const mvm = await start();
  for (let i = 0; i < ERROR_REPORTS_PER_MINUTE; i++) await mvm.ok('reportError', { body: report });
  expect(await mvm.call('reportError', { body: report })).toEqual(refused('rate_limited'));
});

test('a host can request a language, with a note of up to 500 characters', async () => {
  const mvm = await start();
  const { token, user } = await mvm.signUp();
  const request = (note) => mvm.call('requestLanguage', { token, body: { language: 'Tagalog', note } });
  expect(await request('x'.repeat(501))).toEqual(refused('invalid_request'));
  expect((await request(' ')).body).toMatchObject({ userId: user.id, language: 'Tagalog', note: null });
  expect(await mvm.readStored()).toContain('Tagalog');
});
