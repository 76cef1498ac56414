import { randomUUID } from 'node:crypto';
import { ROUTES } from '@mvm/protocol';
import { EVENT_SCHEMAS } from '@mvm/protocol/schemas';
import { expect, test } from 'vitest';
import { SEAT_TOKEN_MS } from './participants/seat-tokens.ts';
import { PASSWORD } from './testing/client.ts';
import { testServers } from './testing/test-server.ts';

const start = testServers();

const ANYONE = { otherwise: 'ok' };
const ACCOUNTS = { hostAccount: 'ok', otherAccount: 'ok', otherwise: 'unauthorized' };
const OWNER = { hostAccount: 'ok', otherAccount: 'meeting_not_found', otherwise: 'unauthorized' };
const SEATS = { host: 'ok', attendee: 'ok', removed: 'removed', otherwise: 'unauthorized' };
const IN_CALL = { ...SEATS, waiting: 'forbidden', left: 'forbidden', otherHost: 'forbidden', otherGuest: 'forbidden' };
const MEMBERS = { ...IN_CALL, left: 'ok', hostAccount: 'ok', otherAccount: 'meeting_not_found' };
// Connecting gives someone who left their seat back, and another meeting's people reach only their own.
const SEATED = { ...SEATS, waiting: 'ok', left: 'ok', otherHost: 'ok', otherGuest: 'ok' };
const HOST = { ...IN_CALL, attendee: 'forbidden', otherHost: 'participant_not_found' };
// The line is the attendee's.
const SPEAKER = { ...IN_CALL, host: 'forbidden', otherHost: 'meeting_not_started' };

/** The answer that each caller gets in a live meeting. A route or event that is missing here fails its test. */
const RULES = {
  signUp: ANYONE,
  signIn: ANYONE,
  signOut: ACCOUNTS,
  me: ACCOUNTS,
  listMeetings: ACCOUNTS,
  createMeeting: ACCOUNTS,
  getMeeting: OWNER,
  editMeeting: OWNER,
  deleteMeeting: { ...OWNER, hostAccount: 'meeting_is_live' },
  startMeeting: OWNER,
  endMeeting: OWNER,
  getTerms: OWNER,
  setTerms: OWNER,
  previewMeeting: ANYONE,
  joinMeeting: ANYONE,
  mediaToken: IN_CALL,
  listParticipants: MEMBERS,
  captionHistory: MEMBERS,
  requestLanguage: ACCOUNTS,
  reportError: ANYONE,
  'participant.update': SEATED,
  'participant.leave': SEATED,
  'participant.admit': HOST,
  'participant.remove': HOST,
  'caption.correct': SPEAKER,
  'caption.withdraw': SPEAKER,
};

/** A live meeting, with a token for each kind of caller. */
async function scene() {
  const mvm = await start();
  const [meeting, other] = await Promise.all([mvm.meeting({ start: false }), mvm.meeting({ start: false })]);
  const expired = await mvm.join(meeting);
  await mvm.clock.advance(SEAT_TOKEN_MS);
  await meeting.asHost('startMeeting');

  const host = await mvm.enterAsHost(meeting);
  const [attendee, removed, left] = await Promise.all([mvm.join(meeting), mvm.join(meeting), mvm.enter(meeting)]);
  await host.send('participant.remove', { participantId: removed.participant.id });
  await left.send('participant.leave');
  await meeting.asHost('editMeeting', { autoAdmit: false });
  const [waiting, target] = await Promise.all([mvm.join(meeting), mvm.join(meeting)]);

  const line = mvm.captioner.say(attendee.participant, 'Hello');
  const { token: signedOut } = await mvm.ok('signIn', {
    body: { username: (await meeting.asHost('me')).displayName, password: PASSWORD },
  });
  const signedOutSeat = await mvm.join(meeting, { token: signedOut });
  await mvm.ok('signOut', { token: signedOut });

  const tokens = {
    signedOut,
    signedOutSeat: signedOutSeat.token,
    nobody: undefined,
    madeUp: 'made-up',
    expired: expired.token,
    otherAccount: other.hostToken,
    otherHost: (await mvm.join(other, { token: other.hostToken })).token,
    otherGuest: (await mvm.join(other)).token,
    waiting: waiting.token,
    removed: removed.token,
    left: left.token,
    attendee: attendee.token,
    host: host.token,
    hostAccount: meeting.hostToken,
  };
  return { mvm, meeting, target, line, tokens };
}

async function expectRule(name, tokens, attempt) {
  const answers = {};
  for (const [caller, token] of Object.entries(tokens)) answers[caller] = await attempt(token);
  const rule = RULES[name];
  expect(answers).toEqual(
    Object.fromEntries(Object.keys(tokens).map((caller) => [caller, rule[caller] ?? rule.otherwise])),
  );
}

test.each(Object.keys(ROUTES))('the route %s answers each caller by its rule', async (name) => {
  const { mvm, meeting, tokens } = await scene();
  const { displayName: username } = await meeting.asHost('me');
  const body = () =>
    ({
      signUp: { username: randomUUID().slice(0, 8), password: PASSWORD },
      signIn: { username, password: PASSWORD },
      createMeeting: { title: 'New', languages: ['en'], autoAdmit: true },
      editMeeting: { title: 'Renamed' },
      setTerms: { terms: [] },
      previewMeeting: { code: meeting.code },
      joinMeeting: { code: meeting.code, displayName: 'Ben', captionLanguage: 'en' },
      requestLanguage: { language: 'Tagalog' },
      reportError: { id: 'a', kind: 'network', code: 'lost', message: '', at: meeting.createdAt, appVersion: '1' },
    })[name];
  await expectRule(name, tokens, async (token) => {
    const answer = await mvm.call(name, { token, id: meeting.id, body: body() });
    return answer.status < 300 ? 'ok' : answer.body.code;
  });
});

test.each(Object.keys(EVENT_SCHEMAS))('the event %s answers each caller by its rule', async (name) => {
  const { mvm, target, line, tokens } = await scene();
  await expectRule(name, tokens, async (token) => {
    const answer = await mvm.connect({ token }).then(
      ({ send }) => send(name, { participantId: target.participant.id, lineId: line.id, text: 'Hi' }),
      (refusal) => refusal,
    );
    return answer.ok ? 'ok' : answer.code;
  });
});
