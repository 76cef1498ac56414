import { randomUUID } from 'node:crypto';
import { ROUTES } from '@mvm/protocol';
import { EVENT_SCHEMAS } from '@mvm/protocol/schemas';
import { expect, test } from 'vitest';
import { castIn, STATES } from './testing/cast.ts';
import { fileForm, PASSWORD, typing } from './testing/client.ts';
import { databaseOf } from './testing/stores.ts';
import { testServers } from './testing/test-server.ts';

const start = testServers();

const NO_CREDENTIAL = ['nobody', 'madeUp', 'expiredSeat', 'signedOut', 'signedOutSeat'];
const OUTSIDERS = ['otherAccount', 'otherHost', 'otherGuest'];
const OTHER_SEATS = ['otherHost', 'otherGuest'];
const ACCOUNTS = ['otherAccount', 'hostAccount'];
const OWNER = ['hostAccount'];
const IN_CALL = ['attendee', 'presenter', 'host'];
const READERS = [...IN_CALL, ...OWNER];
/** Connecting gives a seat back: `left` is then an attendee, and `gaveUp` waits again. */
const CONNECTED = [...IN_CALL, 'left'];
const SEATED = [...CONNECTED, 'waiting', 'gaveUp'];
const ANYONE = [...NO_CREDENTIAL, ...OUTSIDERS, ...SEATED, 'declined', 'removed', ...OWNER];

const during = (states, callers) => Object.fromEntries(states.map((state) => [state, callers]));
const always = (callers) => during(STATES, callers);
const whileLive = (callers) => during(['live', 'limited'], callers);
const untilTheEnd = (callers) => during(['scheduled', 'live', 'limited'], callers);
/** After 24 hours there is nothing to read, which only the host's account may still find out. */
const whileKept = (callers) => ({ ...always(callers), expired: OWNER });

/**
 * Who is served, in each state of the meeting. Everyone else is refused, and a route or event that is missing fails.
 * `elsewhere` are another meeting's people, who are served there and must change nothing here.
 */
const RULES = {
  signUp: always(ANYONE),
  signIn: always(ANYONE),
  signOut: always(ACCOUNTS),
  me: always(ACCOUNTS),
  changePassword: always(ACCOUNTS),
  deleteAccount: always(ACCOUNTS),
  requestLanguage: always(ACCOUNTS),
  reportError: always(ANYONE),
  checkSeats: always(ANYONE),
  listLanguages: always(ANYONE),

  listMeetings: always(ACCOUNTS),
  createMeeting: always(ACCOUNTS),
  checkLanguages: always(ACCOUNTS),
  getMeeting: always(OWNER),
  editMeeting: untilTheEnd(OWNER),
  deleteMeeting: during(['scheduled', 'ended', 'expired'], OWNER),
  startMeeting: untilTheEnd(OWNER),
  endMeeting: during(['live', 'limited', 'ended', 'expired'], OWNER),
  meetAgain: during(['ended', 'expired'], OWNER),
  getTerms: always(OWNER),
  setTerms: untilTheEnd(OWNER),
  previewMeeting: untilTheEnd(ANYONE),
  joinMeeting: untilTheEnd(ANYONE),

  mediaToken: whileLive(IN_CALL),
  mediaGate: { ...whileLive(IN_CALL), elsewhere: OTHER_SEATS },
  // Someone who left reads only what came before, which the note does not keep apart.
  listParticipants: whileKept([...READERS, 'left']),
  getRecord: whileKept([...READERS, 'left']),
  createDownload: whileKept([...READERS, 'left']),
  captionHistory: whileKept([...READERS, 'left']),
  chatHistory: whileKept([...READERS, 'left']),
  listFiles: whileKept([...READERS, 'left']),
  openFile: { ...whileKept([...READERS, 'left']), expired: [] },
  // The file is the host's.
  removeFile: { ...always(['host', ...OWNER]), expired: [] },
  getNote: whileKept(READERS),
  uploadFile: { ...untilTheEnd(READERS), limited: ['presenter', 'host', ...OWNER] },

  'participant.update': { ...untilTheEnd(SEATED), elsewhere: OTHER_SEATS },
  'participant.leave': { ...untilTheEnd(SEATED), elsewhere: OTHER_SEATS },
  'participant.admit': whileLive(['host']),
  'participant.remove': untilTheEnd(['host']),
  'participant.restore': untilTheEnd(['host']),
  'participant.mute': whileLive(['host']),
  'hand.set': { ...whileLive(CONNECTED), scheduled: ['host'], elsewhere: OTHER_SEATS },
  'hand.lower': whileLive(['host']),
  'listeners.mute': { ...untilTheEnd(['host']), elsewhere: ['otherHost'] },
  'listeners.allow': whileLive(['host']),
  'language.ask': { ...whileLive(CONNECTED), scheduled: ['host'], elsewhere: OTHER_SEATS },
  'language.add': { ...untilTheEnd(['host']), elsewhere: ['otherHost'] },
  'language.decline': { ...untilTheEnd(['host']), elsewhere: ['otherHost'] },
  'presenter.set': whileLive(['host']),
  'presenter.show': whileLive(['presenter']),
  'chat.send': { ...whileLive(CONNECTED), elsewhere: OTHER_SEATS },
  'note.save': { live: CONNECTED, limited: ['presenter', 'host'], elsewhere: OTHER_SEATS },
  // The line is the attendee's.
  'caption.correct': whileLive(['attendee']),
  'caption.withdraw': whileLive(['attendee']),
};

/** Each row shares one cast, in an order in which nothing spoils what follows. All else shares the first. */
const SPOILERS = [
  ['joinMeeting', 'changePassword', 'startMeeting', 'signOut'],
  ['endMeeting', 'deleteAccount'],
  ['meetAgain', 'deleteMeeting'],
  ['presenter.set', 'participant.admit', 'participant.leave'],
  ['removeFile', 'participant.restore', 'participant.remove'],
];

function inputOf(name, { meeting, username, file, line, callers: { attendee, waiting, declined } }, noteVersion) {
  const [someone, atTheDoor] = [attendee ?? waiting, waiting].map((seat) => ({ participantId: seat.participant.id }));
  return {
    signUp: { username: randomUUID().slice(0, 18), password: PASSWORD },
    signIn: { username, password: PASSWORD },
    changePassword: { password: PASSWORD, newPassword: PASSWORD },
    deleteAccount: { password: PASSWORD },
    createMeeting: { title: 'New', languages: ['en'], autoAdmit: true },
    checkLanguages: { languages: ['en', 'ja'] },
    editMeeting: { title: 'Renamed' },
    setTerms: { terms: [{ text: 'Term', translations: {} }] },
    previewMeeting: { code: meeting.code },
    joinMeeting: { code: meeting.code, displayName: 'Ben', captionLanguage: 'en' },
    checkSeats: { seatTokens: [] },
    createDownload: { kind: 'txt', language: 'en' },
    uploadFile: fileForm(),
    requestLanguage: { language: 'Tagalog' },
    reportError: { id: 'a', kind: 'network', code: 'lost', message: '', at: meeting.createdAt, appVersion: '1' },
    'participant.update': { micOn: true },
    'participant.admit': atTheDoor,
    'participant.remove': atTheDoor,
    'participant.restore': { participantId: declined.participant.id },
    'participant.mute': someone,
    'language.ask': { language: null },
    'language.add': { language: 'en' },
    'language.decline': { language: 'ko' },
    'hand.set': { raised: true },
    'hand.lower': someone,
    'listeners.mute': { muted: false },
    'listeners.allow': { ...someone, allowed: true },
    'presenter.set': someone,
    'presenter.show': { file: { fileId: file.id, page: 1 } },
    'chat.send': { id: randomUUID(), text: 'Hi' },
    'note.save': { version: noteVersion, clientId: 'a', steps: [typing('Hi')] },
    'caption.correct': { lineId: line.id ?? 'none', text: 'Hi' },
    'caption.withdraw': { lineId: line.id ?? 'none' },
  }[name];
}

/** Returns a function that tries a route, an event or the gate as one caller, and gives `ok` or the refusal's code. */
function attempts(mvm, cast, connections) {
  return async (name, caller) => {
    const { token, mediaToken, id } = cast.callers[caller];
    if (name === 'mediaGate') {
      const response = await fetch(`${mvm.url}/rtc/validate?access_token=${mediaToken ?? token ?? ''}`);
      return response.ok ? 'ok' : (await response.json()).code;
    }
    if (name in ROUTES) {
      const call = { token, id: cast.meeting.id, fileId: cast.file.id, body: inputOf(name, cast) };
      const { status, body } = await mvm.call(name, call);
      // The next caller needs a file too.
      if (name === 'removeFile' && status < 300) cast.file = cast.spareFile;
      return status < 300 ? 'ok' : body.code;
    }
    const { send, code } = connections[caller];
    const note = send && name === 'note.save' && (await mvm.call('getNote', { token, id })).body;
    const answer = send ? await send(name, inputOf(name, cast, note?.version ?? 0)) : { code };
    return answer.ok ? 'ok' : answer.code;
  };
}

/** Gives a function that reads every stored row of one meeting. */
async function rowReader(mvm) {
  const db = await databaseOf(mvm);
  const tables = (await db.introspection.getTables()).filter(({ columns }) =>
    columns.some(({ name }) => name === 'meetingId'),
  );
  const read = async (table, column, id) =>
    new Set(await db.selectFrom(table).selectAll().where(column, '=', id).execute());
  return ({ id }) =>
    Promise.all([read('meetings', 'id', id), ...tables.map(({ name }) => read(name, 'meetingId', id))]);
}

const ACCESS_REFUSAL = /^(unauthorized|forbidden|removed|presenters_only|meeting_\w+|\w+_not_found)$/;

function expectedOf(name, state, caller) {
  const { [state]: served = [], elsewhere = [] } = RULES[name];
  if (served.includes(caller) || elsewhere.includes(caller)) return 'ok';
  if (RULES[name].scheduled === ANYONE) return 'meeting_ended';
  if (NO_CREDENTIAL.includes(caller)) return 'unauthorized';
  // Another host learns nothing of the meeting, not even its state.
  return expect.stringMatching(caller === 'otherAccount' ? /^(unauthorized|meeting_not_found)$/ : ACCESS_REFUSAL);
}

const NAMES = [...Object.keys(ROUTES), 'mediaGate', ...Object.keys(EVENT_SCHEMAS)];

test('every route and event has a rule', () => {
  expect(Object.keys(RULES).sort()).toEqual(NAMES.toSorted());
});

test.each(STATES)(
  'when a meeting is %s, each caller is served by the rules, and no refusal changes it',
  { timeout: 300_000 },
  async (state) => {
    const mvm = await start();
    const rowsOf = await rowReader(mvm);

    for (const names of [NAMES.filter((name) => !SPOILERS.flat().includes(name)), ...SPOILERS]) {
      const cast = await castIn(mvm, state);
      // This also waits until the caption is stored.
      await cast.meeting.asHost('captionHistory');
      const callers = Object.keys(cast.callers);
      const connections = {};
      const attempt = attempts(mvm, cast, connections);

      for (const name of names) {
        for (const caller of name in EVENT_SCHEMAS ? callers : []) {
          connections[caller] ??= await mvm.connect(cast.callers[caller]).catch((refusal) => refusal);
        }
        const isServed = (caller) => RULES[name][state]?.includes(caller);
        const answers = {};
        const before = await rowsOf(cast.meeting);
        for (const caller of callers.filter((each) => !isServed(each))) answers[caller] = await attempt(name, caller);
        expect.soft(await rowsOf(cast.meeting), name).toEqual(before);
        for (const caller of callers.filter(isServed)) answers[caller] = await attempt(name, caller);
        const expected = Object.fromEntries(callers.map((caller) => [caller, expectedOf(name, state, caller)]));
        expect.soft(answers, name).toEqual(expected);
      }
    }
  },
);

test('a link’s meetings are closed to each other’s people', { timeout: 300_000 }, async () => {
  const mvm = await start();
  const rowsOf = await rowReader(mvm);
  const old = await castIn(mvm, 'ended');
  const token = old.meeting.hostToken;
  const next = await old.meeting.asHost('meetAgain');
  await mvm.ok('editMeeting', { token, id: next.id, body: { autoAdmit: true } });
  await mvm.ok('startMeeting', { token, id: next.id });
  const [newHost, newGuest] = [await mvm.join(next, { token }), await mvm.join(next)];
  const newFile = await mvm.ok('uploadFile', { ...newHost, body: fileForm() });
  const seatRoutes = Object.keys(ROUTES).filter((name) => ['seat', 'member'].includes(ROUTES[name].caller));

  async function expectClosed(meeting, file, seats) {
    const before = await rowsOf(meeting);
    for (const [caller, seat] of Object.entries(seats)) {
      for (const name of seatRoutes) {
        const call = { token: seat.token, id: meeting.id, fileId: file.id, body: inputOf(name, old) };
        expect.soft((await mvm.call(name, call)).body?.code, `${name} as ${caller}`).toMatch(ACCESS_REFUSAL);
      }
    }
    expect(await rowsOf(meeting)).toEqual(before);
  }
  const { hostAccount, ...oldSeats } = old.callers;
  await expectClosed(next, newFile, oldSeats);
  await expectClosed(old.meeting, old.file, { newHost, newGuest });

  expect(await mvm.ok('listFiles', newGuest)).toEqual([newFile]);
  expect((await mvm.ok('captionHistory', newGuest)).lines).toEqual([]);
  expect(await mvm.ok('listParticipants', newGuest)).toHaveLength(2);
  expect((await mvm.call('openFile', { ...newGuest, fileId: old.file.id })).body.code).toBe('file_not_found');

  // An old seat still reads its own meeting, and is a stranger at the new one's door.
  const { attendee, host } = old.callers;
  expect((await mvm.ok('captionHistory', attendee)).lines).toMatchObject([{ sourceText: 'Hello' }]);
  await expect(mvm.connect(attendee)).rejects.toMatchObject({ code: 'meeting_ended' });
  await mvm.ok('editMeeting', { token, id: next.id, body: { autoAdmit: false } });
  for (const seat of [attendee, host]) {
    const { participant } = await mvm.join(next, { seatToken: seat.token });
    expect(participant).toMatchObject({ meetingId: next.id, role: 'attendee', status: 'waiting' });
  }
});
