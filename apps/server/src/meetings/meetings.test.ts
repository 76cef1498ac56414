import { EMPTY_MEETING_MS, formatCode } from '@mvm/protocol';
import { describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../platform/clock.ts';
import { refused } from '../testing/client.ts';
import { testServers } from '../testing/test-server.ts';
import { wrongCode } from '../testing/wrong-code.ts';
import { WRONG_CODES_PER_MINUTE } from './code-lookup.ts';

const start = testServers();
const settings = { title: 'Weekly sync', languages: ['en', 'ja', 'zh'], autoAdmit: true };
const stateOf = async (mvm, { id, hostToken: token }) => (await mvm.ok('getMeeting', { id, token })).state;

test('a new meeting is scheduled, with a code and a link', async () => {
  const mvm = await start();
  const { token } = await mvm.signUp();
  const meeting = await mvm.ok('createMeeting', { token, body: settings });
  expect(meeting).toMatchObject({ ...settings, state: 'scheduled', code: expect.stringMatching(/^[0-9A-Z]{9}$/) });
  expect(meeting.link).toBe(`http://localhost:${mvm.server.port}/j/${meeting.code}`);
  expect(await mvm.ok('listMeetings', { token })).toEqual([meeting]);
});

test('links carry the public address', async () => {
  const mvm = await start({ publicUrl: 'https://meet.example.com/' });
  const { link, code } = await mvm.meeting();
  expect(link).toBe(`https://meet.example.com/j/${code}`);
});

test('an edit changes what it names, and one that breaks a limit changes nothing', async () => {
  const mvm = await start();
  const { id, hostToken: token, asHost } = await mvm.meeting({ start: false, startAt: '2130-01-01T09:00:00+09:00' });
  const edit = (body) => mvm.call('editMeeting', { id, token, body });
  const edited = (await edit({ title: 'Renamed' })).body;
  expect(edited).toMatchObject({ title: 'Renamed', languages: ['en', 'ja'], startAt: '2130-01-01T09:00:00+09:00' });
  expect(await edit({ title: 'Lost', languages: ['en', 'ja', 'zh', 'ko'] })).toEqual(refused('too_many_languages'));
  for (const body of [
    { title: ' ' },
    { title: 'x'.repeat(81) },
    { languages: [] },
    { languages: ['xx'] },
    { startAt: 'soon' },
  ]) {
    expect(await edit(body)).toEqual(refused('invalid_request'));
  }
  expect((await edit({ state: 'live', hostUserId: 'me' })).body).toEqual(edited);
  expect(await asHost('getMeeting')).toEqual(edited);
  expect((await edit({ startAt: null })).body.startAt).toBeNull();
});

test('the list has upcoming meetings first', async () => {
  const mvm = await start();
  const { token } = await mvm.signUp();
  const inHours = (hours) => new Date(mvm.clock.now() + hours * HOUR_MS).toISOString();
  async function add(title, startAt, ...moves) {
    const { id } = await mvm.ok('createMeeting', { token, body: { ...settings, title, startAt } });
    for (const move of moves) await mvm.ok(move, { token, id });
  }
  await add('ended', inHours(1), 'startMeeting', 'endMeeting');
  await add('missed', inHours(-0.5));
  await add('later', inHours(9));
  await add('any time', null);
  await add('soon', inHours(2));
  await add('live', null, 'startMeeting');
  const titles = (await mvm.ok('listMeetings', { token })).map(({ title }) => title);
  expect(titles).toEqual(['live', 'soon', 'later', 'any time', 'missed', 'ended']);
});

test('a meeting goes from scheduled to live to ended, and never back', async () => {
  const mvm = await start();
  const meeting = await mvm.meeting({ start: false });
  const call = (name, body?) => mvm.call(name, { id: meeting.id, token: meeting.hostToken, body });
  expect(await call('endMeeting')).toEqual(refused('meeting_not_started'));

  const live = await call('startMeeting');
  await mvm.clock.advance(MINUTE_MS);
  expect(await call('startMeeting')).toEqual(live);
  expect(await call('deleteMeeting')).toEqual(refused('meeting_is_live'));

  const ended = await call('endMeeting');
  expect(Date.parse(ended.body.endedAt) - Date.parse(ended.body.startedAt)).toBe(MINUTE_MS);
  expect(await call('endMeeting')).toEqual(ended);
  expect(await call('startMeeting')).toEqual(refused('meeting_ended'));
  expect(await call('editMeeting', { title: 'Late' })).toEqual(refused('meeting_ended'));
  expect(await mvm.tryJoin(meeting)).toEqual(refused('meeting_ended'));
  expect(await mvm.call('previewMeeting', { body: { code: meeting.code } })).toEqual(refused('meeting_ended'));

  await meeting.asHost('deleteMeeting');
  expect(await meeting.asHost('listMeetings')).toEqual([]);
});

describe('a code', () => {
  test('is found in what was pasted, and shows only the preview', async () => {
    const mvm = await start();
    const { code, link, title, languages } = await mvm.meeting();
    const preview = (code) => mvm.call('previewMeeting', { body: { code } });
    for (const pasted of [formatCode(code).toLowerCase(), `Join us:\n${link}/?from=mail`]) {
      expect((await preview(pasted)).body).toEqual({
        code,
        title,
        languages,
        startAt: null,
        autoAdmit: true,
        state: 'live',
      });
    }
    expect(await preview('hello')).toEqual(refused('meeting_not_found'));
    expect(await preview(`${link} ${mvm.url}/j/ABCDEFGHJ`)).toEqual(refused('several_codes'));
  });

  test('lets in 300 guests from one address, but is closed to someone who keeps guessing', async () => {
    const mvm = await start();
    const meeting = await mvm.meeting();
    const guests = await Promise.all(Array.from({ length: 300 }, () => mvm.join(meeting)));
    expect(new Set(guests.map(({ participant }) => participant.id)).size).toBe(300);

    for (let i = 0; i < WRONG_CODES_PER_MINUTE; i++) {
      expect(await mvm.tryJoin({ code: wrongCode(i) })).toEqual(refused('meeting_not_found'));
    }
    expect(await mvm.tryJoin(meeting)).toEqual(refused('rate_limited'));
    expect(await mvm.call('previewMeeting', { body: { code: meeting.code } })).toEqual(refused('rate_limited'));
  });
});

describe('an empty meeting', () => {
  test('is scheduled again 10 minutes after a start that nobody joined, and whoever waits outside stays', async () => {
    const mvm = await start();
    const meeting = await mvm.meeting({ autoAdmit: false });
    const guest = await mvm.enter(meeting);
    await mvm.clock.advance(EMPTY_MEETING_MS - MINUTE_MS);
    expect(await stateOf(mvm, meeting)).toBe('live');
    await mvm.clock.advance(MINUTE_MS);
    expect(await stateOf(mvm, meeting)).toBe('scheduled');
    expect(await guest.heard('meeting.update')).toMatchObject([{ state: 'scheduled', startedAt: null }]);
    await meeting.asHost('editMeeting', { autoAdmit: true });
    await meeting.asHost('startMeeting');
    expect(await guest.heard('participant.update')).toMatchObject([{ status: 'joined' }]);
  });

  test('ends 10 minutes after the last person leaves, across a restart', async () => {
    let mvm = await start();
    const meeting = await mvm.meeting();
    const guest = await mvm.enter(meeting);
    await mvm.clock.advance(2 * EMPTY_MEETING_MS);
    await guest.send('participant.leave');
    mvm = await mvm.restart(EMPTY_MEETING_MS - MINUTE_MS);
    expect(await stateOf(mvm, meeting)).toBe('live');
    await mvm.clock.advance(MINUTE_MS);
    expect(await stateOf(mvm, meeting)).toBe('ended');
  });
});
