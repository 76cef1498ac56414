import { describe, expect, test } from 'vitest';
import { ERASED_AT_ONCE } from '../meetings/meetings.ts';
import { HOUR_MS, MINUTE_MS } from '../platform/clock.ts';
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
  const stored = await mvm.readStored();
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

test('a session that expires during a call leaves its host in the call', async () => {
  const mvm = await start();
  const meeting = await mvm.meeting({ start: false });
  await mvm.clock.advance(SESSION_MS - MINUTE_MS);
  const host = await mvm.enterAsHost(meeting);
  await mvm.clock.advance(HOUR_MS);
  await mvm.clock.advance(MINUTE_MS);
  expect(await host.send('participant.update', { micOn: true })).toMatchObject({ ok: true });
});

describe('changing the password', () => {
  const newPassword = 'a better password';
  const change = (mvm, token, body?) =>
    mvm.call('changePassword', { token, body: { password: PASSWORD, newPassword, ...body } });

  test('ends the other sessions and their calls, and keeps this one’s', async () => {
    const mvm = await start();
    const meeting = await mvm.meeting();
    const { displayName: username } = await meeting.asHost('me');
    const laptop = (await signIn(mvm, username)).body;
    const body = { title: 'Another', languages: ['en'], autoAdmit: true };
    const here = await mvm.enter(await mvm.ok('createMeeting', { ...laptop, body }), { token: laptop.token });
    const elsewhere = await mvm.enterAsHost(meeting);

    expect((await change(mvm, laptop.token)).status).toBe(204);
    await elsewhere.closed;
    await expect(mvm.connect(elsewhere)).rejects.toMatchObject({ code: 'unauthorized' });
    expect(await mvm.call('me', { token: meeting.hostToken })).toEqual(refused('unauthorized'));
    await mvm.ok('me', laptop);
    expect(await here.send('participant.update', { micOn: true })).toMatchObject({ ok: true });
    expect(await signIn(mvm, username)).toEqual(refused('wrong_credentials'));
    expect((await signIn(mvm, username, newPassword)).status).toBe(200);
  });

  test('leaves no session to sign-ins with the old one that were under way', async () => {
    const mvm = await start();
    const { token } = await mvm.signUp('aiko');
    let changed = false;
    const tokens = [];
    async function keepSigningIn() {
      while (!changed) tokens.push((await signIn(mvm, 'aiko')).body.token);
    }
    await Promise.all([keepSigningIn(), keepSigningIn(), change(mvm, token).then(() => (changed = true))]);
    for (const token of tokens) expect(await mvm.call('me', { token })).toEqual(refused('unauthorized'));
  });

  test('needs the current one, and shares its limit on guesses with sign-in and deleting', async () => {
    const mvm = await start();
    const { token } = await mvm.signUp('aiko');
    expect(await change(mvm, token, { newPassword: 'short' })).toEqual(refused('invalid_request'));
    const deleteAccount = (password) => mvm.call('deleteAccount', { token, body: { password } });
    for (let i = 0; i < WRONG_PASSWORDS_PER_MINUTE; i += 2) {
      expect(await change(mvm, token, { password: 'wrong' })).toEqual(refused('wrong_password'));
      expect(await deleteAccount('wrong')).toEqual(refused('wrong_password'));
    }
    for (const answer of [await change(mvm, token), await deleteAccount(PASSWORD), await signIn(mvm, 'aiko')]) {
      expect(answer).toEqual(refused('rate_limited'));
    }
    await mvm.ok('me', { token });
  });
});

test('deleting an account ends its meetings for everyone, leaves no byte of it, and frees its name', async () => {
  const mvm = await start();
  const other = await mvm.meeting();
  const { token } = await mvm.signUp('planted-host');
  const body = { title: 'planted-title', languages: ['en'], autoAdmit: true };
  const [live, scheduled] = await Promise.all([1, 2].map(() => mvm.ok('createMeeting', { token, body })));
  await mvm.ok('startMeeting', { token, id: live.id });
  await mvm.ok('requestLanguage', { token, body: { language: 'planted-language' } });
  const people = [
    await mvm.enter(live, { token }),
    await mvm.enter(live, { displayName: 'planted-guest' }),
    await mvm.enter(scheduled, { displayName: 'planted-waiter' }),
  ];
  const bystander = await mvm.enter(other, { token });
  mvm.captioner.say(people[1].participant, 'planted-speech');

  await mvm.ok('deleteAccount', { token, body: { password: PASSWORD } });
  for (const person of people) {
    await person.closed;
    expect((await person.heard('meeting.update')).at(-1)).toMatchObject({ state: 'ended' });
  }
  expect(await mvm.readStored()).not.toContain('planted');
  expect(await mvm.call('me', { token })).toEqual(refused('unauthorized'));
  expect(await mvm.tryJoin(live)).toEqual(refused('meeting_not_found'));
  expect(await bystander.send('participant.update', { micOn: true })).toMatchObject({ ok: true });
  expect(await mvm.ok('listMeetings', await mvm.signUp('planted-host'))).toEqual([]);
  expect(mvm.logs.join('')).not.toContain('failed');
});

test('an account with more meetings than one write erases leaves none, also when asked twice at once', async () => {
  const mvm = await start();
  const { token } = await mvm.signUp();
  const body = { title: 'Weekly sync', languages: ['en'], autoAdmit: true };
  const meetings = [];
  while (meetings.length <= ERASED_AT_ONCE) meetings.push(await mvm.ok('createMeeting', { token, body }));
  meetings.sort((a, b) => (a.id < b.id ? -1 : 1));
  const waiters = [await mvm.enter(meetings[1]), await mvm.enter(meetings.at(-1))];

  const answers = await Promise.all(
    [1, 2].map(() => mvm.call('deleteAccount', { token, body: { password: PASSWORD } })),
  );
  expect(answers.map(({ status }) => status)).toContain(204);
  for (const waiter of waiters) {
    await waiter.closed;
    expect(await waiter.heard('meeting.update')).toMatchObject([{ state: 'ended' }]);
  }
  expect(mvm.logs.join('')).not.toContain('failed');
});
