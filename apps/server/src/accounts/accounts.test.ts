import { expect, test } from 'vitest';
import { PASSWORD, refused } from '../testing/client.ts';
import { testServers } from '../testing/test-server.ts';
import { SESSION_MS } from './accounts.ts';
import { SIGN_UPS_PER_MINUTE, WRONG_PASSWORDS_PER_MINUTE } from './routes.ts';

const start = testServers();
const signIn = (mvm, username, password = PASSWORD) => mvm.call('signIn', { body: { username, password } });

test('a username is the same in any case or width', async () => {
  const mvm = await start();
  const { user } = await mvm.signUp('Aiko');
  expect((await signIn(mvm, ' ａｉｋｏ')).body.user).toEqual(user);
  expect(await mvm.call('signUp', { body: { username: 'AIKO', password: PASSWORD } })).toEqual(
    refused('username_taken'),
  );
});

test('a wrong password and an unknown name get the same answer', async () => {
  const mvm = await start();
  await mvm.signUp('aiko');
  expect(await signIn(mvm, 'aiko', 'wrong')).toEqual(refused('wrong_credentials'));
  expect(await signIn(mvm, 'nobody')).toEqual(refused('wrong_credentials'));
});

test('signing out ends that session alone, and the others expire', async () => {
  const mvm = await start();
  const phone = await mvm.signUp('aiko');
  const laptop = (await signIn(mvm, 'aiko')).body;
  await mvm.ok('signOut', phone);
  expect(await mvm.call('me', phone)).toEqual(refused('unauthorized'));
  expect(await mvm.ok('me', laptop)).toEqual(phone.user);
  await mvm.clock.advance(SESSION_MS);
  expect(await mvm.call('me', laptop)).toEqual(refused('unauthorized'));
});

test('passwords and tokens are stored only as hashes', async () => {
  const mvm = await start();
  const meeting = await mvm.meeting();
  const guest = await mvm.join(meeting);
  const stored = mvm.storedBytes();
  expect(stored).toContain('$argon2id$');
  for (const secret of [PASSWORD, meeting.hostToken, guest.token]) expect(stored).not.toContain(secret);
});

test('guessing a password is cut short, even all at once, while right ones and other hosts are not counted', async () => {
  const mvm = await start();
  await Promise.all([mvm.signUp('aiko'), mvm.signUp('ben')]);
  const guesses = await Promise.all(Array.from({ length: 25 }, () => signIn(mvm, 'aiko', 'wrong')));
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(WRONG_PASSWORDS_PER_MINUTE);
  expect(await signIn(mvm, 'AIKO')).toEqual(refused('rate_limited'));
  for (let i = 0; i <= WRONG_PASSWORDS_PER_MINUTE; i++) expect((await signIn(mvm, 'ben')).status).toBe(200);
});

test('sign-ups from one address are limited', async () => {
  const mvm = await start();
  const signUp = (_, i) => mvm.call('signUp', { body: { username: `host${i}`, password: PASSWORD } });
  const answers = await Promise.all(Array.from({ length: SIGN_UPS_PER_MINUTE + 1 }, signUp));
  expect(answers.filter(({ status }) => status !== 200)).toEqual([refused('rate_limited')]);
});
