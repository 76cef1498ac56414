import { noteSchema, parseNote } from '@mvm/protocol/note';
import fc from 'fast-check';
import { baseKeymap, chainCommands } from 'prosemirror-commands';
import { Fragment, Slice } from 'prosemirror-model';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ACTIONS, KEYS } from './editor/commands';
import { meet } from './testing/people';

vi.mock('@/services/api', async () => ({ ...(await import('@/services/api/errors')), request: vi.fn() }));
vi.mock('@/services/storage', () => import('./testing/storage'));
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const NAMES = ['Aiko', 'Ben', 'Chen'];
const key = (name) => chainCommands(KEYS[name], ...(baseKeymap[name] ? [baseKeymap[name]] : []));
const { undo, ...FORMATS } = ACTIONS;
const KEEPING = { ...FORMATS, enter: key('Enter'), lineBreak: key('Shift-Enter'), in: key('Mod-]'), out: key('Mod-[') };
const DELETING = { backspace: key('Backspace'), delete: key('Delete'), undo, redo: key('Mod-y') };
const COMMANDS = { ...KEEPING, ...DELETING };

const weighted = (weight, kind, details = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), who: fc.nat(NAMES.length - 1), ...details }),
});

/** Places are percentages of the note. */
const moves = (commands, longestSelection, ...more) =>
  fc.array(
    fc.oneof(
      weighted(8, 'type'),
      weighted(1, 'paste'),
      weighted(5, 'select', { at: fc.nat(100), length: fc.oneof(fc.constant(0), fc.nat(longestSelection)) }),
      weighted(8, 'run', { command: fc.constantFrom(...Object.keys(commands)) }),
      weighted(10, 'deliver', { wire: fc.nat(4), count: fc.integer({ min: 1, max: 6 }) }),
      weighted(4, 'deliverAll'),
      weighted(4, 'wait', { ms: fc.constantFrom(0, 100, 2500) }),
      weighted(1, 'drop'),
      ...more,
      weighted(2, 'connect'),
      weighted(1, 'close'),
      weighted(3, 'open'),
      weighted(1, 'compose', { composing: fc.boolean() }),
    ),
    { maxLength: 200, size: 'max' },
  );

/** Each letter typed is a different one, so that the end shows what became of it. */
async function play(script) {
  const { server, people, settle } = await meet(...NAMES);
  const typed = [];
  const deleted = new Set();
  const letter = () => typed[typed.push(String.fromCodePoint(0x4e00 + typed.length)) - 1];
  const line = () => noteSchema.node('paragraph', null, noteSchema.text(letter() + letter()));

  function edit(person, { kind, at, length, command }) {
    const { doc, tr } = person.editor.state;
    const from = Math.round((doc.content.size * at) / 100);
    if (kind === 'select') person.select(from, from + length);
    if (kind === 'type') person.editor.dispatch(tr.insertText(letter()));
    if (kind === 'paste') person.editor.dispatch(tr.replaceSelection(Slice.maxOpen(Fragment.from([line(), line()]))));
    if (kind === 'run') person.run(COMMANDS[command]);
    for (const seen of doc.textContent) if (!person.text.includes(seen)) deleted.add(seen);
  }

  for (const move of script) {
    const person = people[move.who];
    if (move.kind === 'deliver') person.wires[move.wire].deliver(move.count);
    else if (move.kind === 'deliverAll') for (const wire of person.wires.toReversed()) wire.deliver();
    else if (move.kind === 'wait') await vi.advanceTimersByTimeAsync(move.ms);
    else if (move.kind === 'dropSteps') server.oldest = server.note.version;
    else if (move.kind === 'compose') person.surface.composing = move.composing;
    else if (move.kind === 'drop' || move.kind === 'connect') person.line[move.kind]();
    else if (move.kind === 'close' || move.kind === 'open') person[move.kind]();
    else if (person.editor) edit(person, move);
    if (move.kind === 'connect') await vi.dynamicImportSettled();
  }

  for (const person of people) {
    person.surface.composing = false;
    person.line.connect();
  }
  await settle();
  for (const person of people) {
    person.open();
    expect(person.state).toMatchObject({ isSaved: true, refusal: undefined });
    expect(JSON.stringify(person.editor.state.doc)).toBe(server.note.contentJson);
  }
  return { typed, deleted, letters: [...parseNote(server.note.contentJson).textContent.replaceAll('\n', '')] };
}

const RUNS = { seed: 20270106, numRuns: 150 };
const TIMEOUT_MS = 120_000;

test(
  'through drops and delays, everyone ends with one note, which holds all that nobody deleted',
  async () => {
    const property = fc.asyncProperty(moves(COMMANDS, 12, weighted(1, 'dropSteps')), async (script) => {
      const { typed, deleted, letters } = await play(script);
      expect(typed.filter((letter) => !deleted.has(letter) && !letters.includes(letter))).toEqual([]);
    });
    await fc.assert(property, RUNS);
  },
  TIMEOUT_MS,
);

test(
  'when nobody deletes, the note holds each letter exactly once',
  async () => {
    const property = fc.asyncProperty(moves(KEEPING, 0), async (script) => {
      const { typed, letters } = await play(script);
      expect(letters.sort()).toEqual(typed);
    });
    await fc.assert(property, RUNS);
  },
  TIMEOUT_MS,
);
