import { RETENTION_MS } from '@mvm/protocol';
import { EMPTY_NOTE_JSON, MAX_NOTE_BYTES, MAX_SAVE_STEPS, parseNote, withinSaveWork } from '@mvm/protocol/note';
import { expect, test } from 'vitest';
import { refused } from '../testing/client.ts';
import { testServers } from '../testing/test-server.ts';
import { TURN_MS } from './save-queue.ts';
import { MAX_HISTORY_BYTES } from './store.ts';

const start = testServers();

const OK = { ok: true };
const no = (code) => ({ ok: false, code, message: expect.any(String) });
const put = (content, from, to = from) => ({ stepType: 'replace', from, to, slice: { content } });
const type = (text, at = 1) => put([{ type: 'text', text }], at);
const erase = (from, to) => ({ stepType: 'replace', from, to });
const save = (person, version, ...steps) =>
  person.send('note.save', { version, clientId: person.participant.id, steps });
const by = (person, ...steps) => steps.map((step) => ({ clientId: person.participant.id, step }));
const textOf = ({ contentJson }) => parseNote(contentJson).textContent;

async function scene(settings?) {
  const mvm = await start();
  const meeting = await mvm.meeting(settings);
  const [host, aiko] = await Promise.all([mvm.enterAsHost(meeting), mvm.enter(meeting)]);
  const read = (after?) => mvm.ok('getNote', { ...host, query: after === undefined ? '' : `?after=${after}` });
  return { mvm, meeting, host, aiko, read };
}

test('a save reaches those who have joined, and is on disk once acknowledged', async () => {
  const { mvm, meeting, host, aiko, read } = await scene();
  await meeting.asHost('editMeeting', { autoAdmit: false });
  const waiting = await mvm.enter(meeting);
  const empty = { meetingId: meeting.id, contentJson: EMPTY_NOTE_JSON, updatedBy: null, updatedAt: null, version: 0 };
  expect(await read()).toEqual(empty);

  const steps = [type('<b>議題</b> 👩‍👧\u0000'), { stepType: 'addMark', mark: { type: 'bold' }, from: 1, to: 4 }];
  expect(await save(aiko, 0, ...steps)).toEqual(OK);
  const edit = { updatedBy: aiko.participant.id, updatedAt: new Date(mvm.clock.now()).toISOString() };
  for (const person of [host, aiko]) {
    expect(await person.heard('note.update')).toEqual([{ version: 0, steps: by(aiko, ...steps), ...edit }]);
  }
  expect(await waiting.heard('note.update')).toEqual([]);
  expect(await save(waiting, 2, type('x'))).toEqual(no('forbidden'));

  const note = await (await mvm.restart()).ok('getNote', { ...host, query: '?after=1' });
  expect(note).toMatchObject({ version: 2, steps: by(aiko, steps[1]), ...edit });
  expect(textOf(note)).toBe('<b>議題</b> 👩‍👧\u0000');
});

test('a stale save gets the steps that it missed, and a repeated one is not applied twice', async () => {
  const { host, aiko, read } = await scene();
  await save(host, 0, type('a'));
  await save(host, 1, type('b', 2), type('c', 3));

  expect(await save(aiko, 1, type('x'))).toEqual(no('note_outdated'));
  expect(await aiko.heard('note.conflict')).toMatchObject([
    { version: 1, steps: by(host, type('b', 2), type('c', 3)), updatedBy: host.participant.id },
  ]);
  expect(await host.heard('note.conflict')).toEqual([]);

  expect(await Promise.all([save(aiko, 3, type('x')), save(aiko, 3, type('x'))])).toEqual([OK, no('note_outdated')]);
  expect(textOf(await read())).toBe('xabc');
});

test('a malformed save is refused, and the note and the connection are kept', async () => {
  const { mvm, aiko, read } = await scene();
  await save(aiko, 0, type('Agenda'));
  const before = await read(0);
  const paragraph = { type: 'paragraph' };
  const lists = (count) =>
    count === 0 ? paragraph : { type: 'bulletList', content: [{ type: 'listItem', content: [lists(count - 1)] }] };

  const malformed = {
    'not a step': ['text'],
    nothing: [null],
    'an unknown kind': [{ stepType: 'constructor' }],
    'an attribute': [{ stepType: 'docAttr', attr: 'onclick', value: 'x' }],
    'past the end': [type('x', 99)],
    'half a position': [type('x', 1.5)],
    backwards: [erase(5, 2)],
    'an unknown node': [put([{ type: 'script' }], 1)],
    'an unknown mark': [put([{ type: 'text', text: 'x', marks: [{ type: 'link' }] }], 1)],
    'a mark twice': [put([{ type: 'text', text: 'x', marks: [{ type: 'bold' }, { type: 'bold' }] }], 1)],
    'an empty list': [put([{ type: 'bulletList' }], 0)],
    'a block in a line': [put([{ type: 'paragraph', content: [paragraph] }], 0)],
    'no block at all': [erase(0, 8)],
    'a slice open too far': [{ ...type('x'), slice: { ...type('x').slice, openStart: 1, openEnd: 1 } }],
    'too deep': [put([lists(11)], 0)],
    'too deep on the way': [put([lists(11)], 0), erase(0, 46)],
    'far too deep': [put([lists(300)], 0)],
    'good, then bad': [type('x'), type('x', 99)],
  };
  for (const [name, steps] of Object.entries(malformed)) {
    expect(await save(aiko, 1, ...steps), name).toEqual(no('invalid_note'));
    await mvm.clock.advance(1000);
  }
  expect(await save(aiko, 2, type('x'))).toEqual(no('invalid_note'));
  expect(await save(aiko, 1)).toEqual(no('invalid_request'));
  expect(await save(aiko, 1, ...Array(MAX_SAVE_STEPS + 1).fill(type('x')))).toEqual(no('invalid_request'));

  expect(await read(0)).toEqual(before);
  expect(await save(aiko, 1, put([lists(10)], 0))).toEqual(OK);
});

test('one paste can fill the note to its last byte, and no further', async () => {
  const { aiko, read } = await scene();
  await save(aiko, 0, type('語'.repeat(1000)));
  const room = MAX_NOTE_BYTES - Buffer.byteLength((await read()).contentJson);

  expect(await save(aiko, 1, type('x'.repeat(room + 1)))).toEqual(no('note_too_large'));
  expect(await save(aiko, 1, type('x'.repeat(room)))).toEqual(OK);
  expect(await save(aiko, 2, type('y'))).toEqual(no('note_too_large'));
  expect(Buffer.byteLength((await read()).contentJson)).toBe(MAX_NOTE_BYTES);
  expect(await save(aiko, 2, type('y'), erase(2, 3))).toEqual(OK);
});

test('large steps are read in pages, and the oldest are dropped once too many are kept, even after a restart', async () => {
  let { mvm, host } = await scene();
  const size = 15_000;
  const rounds = Math.ceil(MAX_HISTORY_BYTES / size);
  const stepsAfter = async (after) => (await mvm.ok('getNote', { ...host, query: `?after=${after}` })).steps;
  for (let round = 0; round < rounds; round++) {
    if (round === 100) {
      expect(await stepsAfter(0)).toHaveLength(31);
      mvm = await mvm.restart();
      host = { ...host, ...(await mvm.connect(host)) };
    }
    expect(await save(host, 2 * round, type('x'.repeat(size)), erase(1, size + 1))).toEqual(OK);
    await mvm.clock.advance(100);
  }

  expect(await stepsAfter(0)).toEqual([]);
  expect(await stepsAfter(rounds / 2)).toHaveLength(31);
  expect(await save(host, 0, type('Stale'))).toEqual(no('note_outdated'));
  expect(await host.heard('note.conflict')).toMatchObject([{ version: 0, steps: [] }]);
  expect(await save(host, 2 * rounds, type('Typing still works'))).toEqual(OK);
}, 180_000);

test('one save’s work is bounded, and so is what one person can make the server do', async () => {
  const { mvm, host, aiko, read } = await scene();
  await save(host, 0, put(Array(2000).fill({ type: 'paragraph', content: [{ type: 'text', text: 'x' }] }), 0));
  const bolding = (stepType) => ({ stepType, mark: { type: 'bold' }, from: 0, to: 6000 });
  const steps = Array.from({ length: MAX_SAVE_STEPS }, (_, index) => bolding(index % 2 ? 'removeMark' : 'addMark'));
  expect(await save(aiko, 1, ...steps)).toEqual(no('too_large'));

  const part = withinSaveWork(parseNote((await read()).contentJson), steps);
  expect(part).toHaveLength(1);
  expect(await save(aiko, 1, ...part)).toEqual(OK);

  const answers = await Promise.all(Array.from({ length: 50 }, () => save(aiko, 2, ...steps)));
  expect(answers.filter(({ code }) => code === 'rate_limited')).toHaveLength(45);
  const back = { ...aiko, ...(await mvm.connect(aiko)) };
  expect(await save(back, 2, type('a'))).toEqual(no('rate_limited'));
  expect(await save(host, 2, type('h'))).toEqual(OK);
  await mvm.clock.advance(1000);
  expect(await save(back, 3, type('a'))).toEqual(OK);
});

test('the note is held for someone who keeps losing to a nearer typist, but only briefly', async () => {
  const { mvm, host: near, aiko: far, read } = await scene();
  async function loseTwice(version) {
    for (const stale of [version, version + 1]) {
      expect(await save(near, stale, type('n'))).toEqual(OK);
      expect(await save(far, stale, type('f'))).toEqual(no('note_outdated'));
    }
  }

  await loseTwice(0);
  expect(await save(near, 2, type('n'))).toEqual(no('note_outdated'));
  expect(await save(far, 2, type('f'))).toEqual(OK);

  await loseTwice(3);
  for (let tries = 0; tries < 2; tries++) expect(await save(near, 5, type('n'))).toEqual(no('note_outdated'));
  await mvm.clock.advance(TURN_MS);
  // Asking for turn after turn does not keep the others out.
  expect(await save(far, 0, type('f'))).toEqual(no('note_outdated'));
  expect(await save(near, 5, type('n'))).toEqual(OK);
  expect(textOf(await read())).toBe('nnnfnn');
});

test('the host can keep editing to the host and the presenter', async () => {
  const { mvm, meeting, host, aiko } = await scene();
  await meeting.asHost('editMeeting', { everyoneContributes: false });
  expect(await save(aiko, 0, type('x'))).toEqual(no('presenters_only'));
  expect(await save(host, 0, type('a'))).toEqual(OK);
  expect(textOf(await mvm.ok('getNote', aiko))).toBe('a');

  await host.send('presenter.set', { participantId: aiko.participant.id });
  expect(await save(aiko, 1, type('b', 2))).toEqual(OK);
});

test('the note is edited only while live, and kept for a day for the host and those who stayed', async () => {
  const { mvm, meeting, host, aiko } = await scene({ start: false });
  expect(await save(host, 0, type('Early'))).toEqual(no('meeting_not_started'));
  await meeting.asHost('startMeeting');
  await save(host, 0, type('Confidential'));

  const gone = await mvm.enter(meeting);
  await gone.send('participant.leave');
  expect(await mvm.call('getNote', gone)).toEqual(refused('forbidden'));

  await meeting.asHost('endMeeting');
  expect(textOf(await mvm.ok('getNote', aiko))).toBe('Confidential');
  expect(textOf(await meeting.asHost('getNote'))).toBe('Confidential');
  expect(await mvm.call('getNote', gone)).toEqual(refused('forbidden'));

  await mvm.clock.advance(RETENTION_MS);
  expect(await meeting.asHost('getNote')).toMatchObject({ contentJson: EMPTY_NOTE_JSON, version: 0 });
  expect(await mvm.readStored()).not.toContain('Confidential');
});
