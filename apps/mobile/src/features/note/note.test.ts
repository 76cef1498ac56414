import { RETENTION_MS } from '@mvm/protocol';
import { EMPTY_NOTE_JSON, MAX_NOTE_BYTES, noteSchema } from '@mvm/protocol/note';
import { baseKeymap } from 'prosemirror-commands';
import { AddMarkStep, RemoveMarkStep } from 'prosemirror-transform';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { deviceStorage } from '@/services/storage';
import { ACTIONS, KEYS } from './editor/commands';
import { DRAFTS_KEY, dropExpiredDrafts } from './kept-drafts';
import { noteLines, noteText } from '@mvm/protocol/transcript';
import { NoteServer } from './testing/network';
import { meet, Person } from './testing/people';

vi.mock('@/services/api', async () => ({ ...(await import('@/services/api/errors')), request: vi.fn() }));
vi.mock('@/services/storage', () => import('./testing/storage'));
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function scene() {
  const { server, people, settle } = await meet('Aiko', 'Ben');
  const [aiko, ben] = people;
  const saved = () => noteText(noteLines(server.note.contentJson)).trimEnd();
  return { server, aiko, ben, settle, saved };
}

test('only the one whose unsent steps were rebased is told of it', async () => {
  const { aiko, ben, settle } = await scene();
  aiko.type('one');
  await settle();
  expect(ben.state).toMatchObject({ edited: { participantId: 'Aiko' }, rebasedAtMs: undefined });

  aiko.type(' two');
  ben.select(0);
  ben.type('zero ');
  await settle();
  expect([aiko.text, ben.text]).toEqual(['zero one two', 'zero one two']);
  expect(aiko.state).toMatchObject({ edited: { participantId: 'Ben' }, rebasedAtMs: undefined });
  expect(ben.state.rebasedAtMs).toEqual(expect.any(Number));
});

test('typing survives going offline and closing the editor', async () => {
  const { aiko, ben, settle, saved } = await scene();
  aiko.line.drop();
  for (const letter of 'x'.repeat(250)) aiko.type(letter);
  aiko.close();
  for (const letter of 'y'.repeat(12)) ben.type(letter);
  await settle();
  expect(aiko.state.isSaved).toBe(false);

  aiko.line.connect();
  await settle();
  expect(saved()).toBe('y'.repeat(12) + 'x'.repeat(250));
});

test.each(['before', 'after'])('a save that arrives %s its sender’s catch-up is applied once', async (when) => {
  const { aiko, settle, saved } = await scene();
  aiko.type('once');
  aiko.line.drop();
  if (when === 'before') aiko.line.up.deliver();
  aiko.line.connect();
  await vi.dynamicImportSettled();
  aiko.line.http.deliver();
  await vi.advanceTimersByTimeAsync(0);
  await settle();
  expect([saved(), aiko.text]).toEqual(['once', 'once']);
  expect(aiko.state).toMatchObject({ isSaved: true, rebasedAtMs: undefined });
});

test.each([
  ['never left', false],
  ['was saved unnoticed', true],
])('typing that %s is in the note once after a reload, and then leaves the device', async (_, arrives) => {
  const { aiko, ben, settle, saved } = await scene();
  if (!arrives) aiko.line.drop();
  aiko.type('on a');
  aiko.line.drop();
  aiko.type(' train');
  await settle();
  ben.select(0);
  ben.type('Written ');
  await settle();

  aiko.reload();
  aiko.line.connect();
  await settle();
  expect([saved(), deviceStorage.getItem(DRAFTS_KEY)]).toEqual(['Written on a train', null]);
});

test('two tabs that both have the same unsaved typing save it once', async () => {
  const { server, aiko, ben, settle, saved } = await scene();
  aiko.line.drop();
  aiko.type('mine');
  ben.type('Yours, ');
  await settle();

  const tab = new Person('Aiko’s other tab', server);
  tab.line.connect();
  for (let round = 0; round < 5; round++) {
    await settle();
    for (const wire of tab.wires) wire.deliver();
  }
  expect(saved()).toBe('Yours, mine');
  aiko.line.connect();
  await settle();
  expect([saved(), aiko.text, deviceStorage.getItem(DRAFTS_KEY)]).toEqual(['Yours, mine', 'Yours, mine', null]);
});

test('typing that is never saved leaves the device when the meeting’s records would', async () => {
  const { aiko, settle } = await scene();
  aiko.line.drop();
  aiko.type('secret');
  await settle();
  expect(deviceStorage.getItem(DRAFTS_KEY)).toContain('secret');

  await vi.advanceTimersByTimeAsync(RETENTION_MS);
  dropExpiredDrafts();
  await settle();
  expect(deviceStorage.getItem(DRAFTS_KEY)).toBeNull();
});

test.each(['typist', 'other'])(
  'typing stays on its line when another starts the next, if the %s is offline',
  async (who) => {
    const { aiko, ben, settle, saved } = await scene();
    ben.type('Agenda');
    await settle();
    const { line } = who === 'typist' ? aiko : ben;
    line.drop();
    aiko.select();
    aiko.type(' for Monday');
    ben.run(baseKeymap.Enter);
    ben.type('Budget');
    await settle();
    line.connect();
    await settle();
    expect(saved()).toBe('Agenda for Monday\nBudget');
  },
);

test('a conversion at the end of the note is whole after someone deletes everything', async () => {
  const { aiko, ben, settle, saved } = await scene();
  aiko.type('Old');
  await settle();
  aiko.line.drop();
  aiko.run(baseKeymap['Mod-a']);
  aiko.run(KEYS.Backspace);
  for (const reading of ['よ', 'よさ']) ben.compose(reading);
  await settle();
  aiko.line.connect();
  await settle();
  ben.compose('予算');
  ben.commit();
  await settle();
  expect(saved()).toBe('予算');
});

test('a held key stays within the connection’s allowance', async () => {
  const { server, aiko, settle, saved } = await scene();
  for (let ms = 0; ms < 6000; ms += 10) {
    aiko.type('a');
    for (const wire of aiko.wires) wire.deliver();
    await vi.advanceTimersByTimeAsync(10);
  }
  await settle();
  expect(server.saves.length).toBeLessThanOrEqual(81);
  expect(saved()).toBe('a'.repeat(600));
});

test.each(['typist', 'deleter'])(
  'typing in a line that is deleted meanwhile is kept, if the %s is offline',
  async (who) => {
    const { aiko, ben, settle, saved } = await scene();
    aiko.run(baseKeymap.Enter);
    aiko.type('Agenda');
    await settle();

    const { line } = who === 'typist' ? aiko : ben;
    line.drop();
    aiko.select(0);
    for (const word of ['Weekly', ' ', 'sync']) aiko.type(word);
    ben.select(3);
    ben.run(baseKeymap.Backspace);
    await settle();
    line.connect();
    await settle();
    expect(saved()).toBe('Weekly sync\nAgenda');
  },
);

test('a change to the line of a conversion waits for its end, while the conversion itself is saved', async () => {
  const { aiko, ben, settle, saved } = await scene();
  aiko.type('議題');
  aiko.run(baseKeymap.Enter);
  await settle();
  aiko.surface.composing = true;
  aiko.type('よさん');
  ben.select(3);
  ben.type('！');
  await settle();
  expect(aiko.text).toBe('議題！\nよさん');

  ben.select(6);
  ben.type('1. ');
  await settle();
  aiko.editor.dispatch(aiko.editor.state.tr.insertText('予算', 6, 9));
  await settle();
  expect(aiko.text).toBe('議題！\n予算');
  expect(saved()).toBe('議題！\n1. 予算');

  aiko.surface.composing = false;
  await settle();
  expect(aiko.text).toBe('議題！\n1. 予算');
});

test('undo takes back only one’s own typing', async () => {
  const { aiko, ben, settle, saved } = await scene();
  aiko.type('mine');
  ben.type('yours');
  await settle();
  aiko.run(ACTIONS.undo);
  await settle();
  expect(saved()).toBe('yours');
});

test('a paste that would overfill the note is refused at once, and nothing is sent', async () => {
  const { server, aiko, settle } = await scene();
  aiko.type('x'.repeat(MAX_NOTE_BYTES));
  await settle();
  expect(aiko.refusals).toEqual(['note_too_large']);
  expect([aiko.text, server.saves]).toEqual(['', []]);

  aiko.type('x'.repeat(150_000));
  aiko.select(0, Infinity);
  aiko.type('語'.repeat(100_000));
  expect(aiko.refusals).toHaveLength(2);
});

test('when two pastes overfill the note, the later is kept on its device until there is room', async () => {
  const { server, aiko, ben, settle, saved } = await scene();
  aiko.type('a'.repeat(150_000));
  ben.type('b'.repeat(150_000));
  await settle();
  expect(ben.state).toMatchObject({ isSaved: false, refusal: 'note_too_large' });
  expect(ben.text).toHaveLength(300_000);
  expect(server.saves).toHaveLength(3);

  ben.select(1, 150_000);
  ben.run(KEYS.Backspace);
  await settle();
  expect(ben.state).toMatchObject({ isSaved: true, refusal: undefined });
  expect(saved()).toBe(`a${'b'.repeat(150_000)}`);
});

test('refused typing is saved once it is allowed, or can be discarded', async () => {
  const { server, aiko, ben, settle, saved } = await scene();
  server.refusal = 'presenters_only';
  aiko.type('kept');
  ben.type('discarded');
  for (const wire of [...aiko.wires, ...ben.wires]) wire.deliver();
  await vi.advanceTimersByTimeAsync(0);
  expect(aiko.state.refusal).toBe('presenters_only');

  ben.note.discardUnsaved();
  server.refusal = undefined;
  await settle();
  expect([saved(), ben.text]).toEqual(['kept', 'kept']);
  expect([aiko.state.refusal, ben.state.refusal]).toEqual([undefined, undefined]);
});

test('a step sent under someone else’s id does not pass for theirs', async () => {
  const { server, aiko, ben, settle } = await scene();
  aiko.type('a');
  await settle();
  aiko.type('b');
  const step = { stepType: 'replace', from: 1, to: 1, slice: { content: [{ type: 'text', text: 'x' }] } };
  server.save(ben.line, { version: 1, clientId: server.steps[0].clientId, steps: [step] });
  await settle();
  expect([aiko.text, ben.text]).toEqual(['xab', 'xab']);
});

test('a note that is ahead of a restored server starts again from the server’s', async () => {
  const { server, aiko, settle, saved } = await scene();
  aiko.type('lost with the server');
  await settle();
  aiko.line.drop();
  Object.assign(server, { note: new NoteServer().note, steps: [], lines: [aiko.line] });
  aiko.line.connect();
  await settle();
  aiko.type('afresh');
  await settle();
  expect([saved(), aiko.text]).toEqual(['afresh', 'afresh']);
});

test.each([
  ['after', Infinity, 'One!\nTwo\nThree!\nFour mine'],
  ['within', 9, 'One!\nTwo\nThree! mine\nFour'],
])('someone whose missed steps are gone keeps what they typed %s the others’ changes', async (_, place, merged) => {
  const { server, aiko, ben, settle, saved } = await scene();
  for (const [index, line] of ['One', 'Two', 'Three', 'Four'].entries()) {
    if (index > 0) aiko.run(baseKeymap.Enter);
    aiko.type(line);
  }
  await settle();
  aiko.line.drop();
  aiko.select(place);
  aiko.type(' mine');
  for (const end of [16, 4]) {
    ben.select(end);
    ben.type('!');
  }
  await settle();
  server.oldest = server.note.version;

  aiko.line.connect();
  await settle();
  expect([saved(), aiko.text, ben.text]).toEqual([merged, merged, merged]);
  expect(aiko.state).toMatchObject({ isSaved: true, rebasedAtMs: expect.any(Number) });
});

test('steps that are much work are spread over several saves', async () => {
  const { server, aiko, settle, saved } = await scene();
  const lines = Array.from({ length: 2000 }, () => noteSchema.node('paragraph', null, noteSchema.text('x')));
  aiko.editor.dispatch(aiko.editor.state.tr.insert(0, lines));
  await settle();
  const { tr } = aiko.editor.state;
  for (const Step of [AddMarkStep, RemoveMarkStep, AddMarkStep]) tr.step(new Step(0, 6000, noteSchema.mark('bold')));
  aiko.editor.dispatch(tr.insertText('y', 1));
  await settle();
  expect(server.saves.map(({ steps }) => steps.length)).toEqual([1, 1, 1, 1, 1]);
  expect([saved().slice(0, 4), aiko.state.isSaved]).toEqual(['yx\nx', true]);
});

test('unsaved text is known to be waiting, and can be had without the server', async () => {
  const { aiko, settle } = await scene();
  aiko.type('saved');
  await settle();
  expect([aiko.state.waitingSinceMs, aiko.note.unsavedJson()]).toEqual([undefined, undefined]);

  aiko.line.drop();
  const typedAtMs = Date.now();
  aiko.type(' and');
  await settle();
  aiko.type(' not');
  aiko.close();
  expect(aiko.state.waitingSinceMs).toBe(typedAtMs);
  expect(noteText(noteLines(aiko.note.unsavedJson()))).toBe('saved and not\n');
});

test('a note is saved as plain text, with its lists', () => {
  const node = (type, ...content) =>
    noteSchema.node(
      type,
      null,
      content.map((child) => (typeof child === 'string' ? noteSchema.text(child) : child)),
    );
  const item = (text, ...more) => node('listItem', node('paragraph', text), ...more);
  const doc = node(
    'doc',
    node('heading', '<script>議題</script>'),
    node('orderedList', item('Budget', node('bulletList', item('Q1'))), item('Dates', node('paragraph', 'soon'))),
    node('bulletList', node('listItem', node('paragraph', 'one', node('lineBreak'), 'two'))),
  );
  expect(noteText(noteLines(JSON.stringify(doc)))).toBe(
    '<script>議題</script>\n1. Budget\n  • Q1\n2. Dates\n  soon\n• one\n  two\n',
  );
  expect(noteLines(EMPTY_NOTE_JSON)).toEqual([]);
});
