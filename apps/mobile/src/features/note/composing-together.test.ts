import fc from 'fast-check';
import { baseKeymap } from 'prosemirror-commands';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { noteLines, noteText } from '@mvm/protocol/transcript';
import { meet } from './testing/people';

vi.mock('@/services/api', async () => ({ ...(await import('@/services/api/errors')), request: vi.fn() }));
vi.mock('@/services/storage', () => import('./testing/storage'));
beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const COMMIT = Symbol('commit');
const typed = (text) => [...text].flatMap((letter) => [letter, COMMIT]);
const growing = (reading) => [...reading].map((_, index) => reading.slice(0, index + 1));

/** What each keyboard shows, key by key. No two have a character in common. */
const KEYBOARDS = [
  { text: 'more words here', keys: typed('more words here') },
  {
    text: '納期は四月です',
    keys: [...growing('のうきは'), '農機は', '納期は', COMMIT, ...growing('しがつです'), '四月です', COMMIT],
  },
  {
    text: '预算百万',
    keys: [...growing('YUSUAM'), 'YUSUA', 'YUSUAN', '预算', COMMIT, ...growing('BW'), '百万', COMMIT],
  },
  { text: '회의록', keys: ['ㅎ', '호', '회', '횡', '회', COMMIT, '으', '의', '읠', '의', COMMIT, '로', '록', COMMIT] },
];

const who = fc.nat(2);
const move = (weight, kind, details = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), who, ...details }),
});
const scripts = fc.array(
  fc.oneof(
    move(12, 'key'),
    move(8, 'deliver', { wire: fc.nat(4), count: fc.integer({ min: 1, max: 4 }) }),
    move(8, 'deliverAll'),
    move(5, 'wait'),
    move(1, 'drop'),
    move(3, 'connect'),
  ),
  { maxLength: 250, size: 'max' },
);

/** Three people type at once. Each first taps where `tap` says, at whatever moment the script gives them. */
async function play(start, typists, script, tap) {
  const { server, people, settle } = await meet('Aiko', 'Ben', 'Chen');
  if (start) people[0].type(start);
  await settle();
  const left = typists.map(({ keyboard, startsLine }, index) => [
    (person) => tap(person, index),
    ...(startsLine ? [(person) => person.run(baseKeymap.Enter)] : []),
    ...keyboard.keys.map((key) => (person) => (key === COMMIT ? person.commit() : person.compose(key))),
  ]);

  for (const { kind, who, wire, count } of script) {
    const person = people[who];
    if (kind === 'key') left[who].shift()?.(person);
    if (kind === 'deliver') person.wires[wire].deliver(count);
    if (kind === 'deliverAll') for (const each of person.wires.toReversed()) each.deliver();
    if (kind === 'wait') await vi.advanceTimersByTimeAsync(100);
    if (kind === 'drop' || kind === 'connect') person.line[kind]();
    if (kind === 'connect') await vi.dynamicImportSettled();
  }
  for (const [index, person] of people.entries()) {
    for (const key of left[index]) key(person);
    person.line.connect();
  }
  await settle();
  const saved = noteText(noteLines(server.note.contentJson)).slice(0, -1);
  expect(people.map(({ text }) => text)).toEqual([saved, saved, saved]);
  return saved;
}

const typists = fc
  .tuple(fc.shuffledSubarray(KEYBOARDS, { minLength: 3, maxLength: 3 }), fc.infiniteStream(fc.boolean()))
  .map(([keyboards, lines]) => keyboards.map((keyboard) => ({ keyboard, startsLine: lines.next().value })));
const RUNS = { seed: 20270111, numRuns: 60 };
const TIMEOUT_MS = 120_000;

test(
  'of three people who type and compose at the end of the note, each one’s text stays in one piece',
  async () => {
    const property = fc.asyncProperty(fc.constantFrom('', '#1'), typists, scripts, async (start, three, script) => {
      const saved = await play(start, three, script, (person) => person.select());
      const texts = three.map(({ keyboard }) => keyboard.text);
      expect(texts.reduce((rest, text) => rest.replace(text, ''), saved).replaceAll('\n', '')).toBe(start);
      expect(saved.split('\n')).toHaveLength(1 + three.filter(({ startsLine }) => startsLine).length);
    });
    await fc.assert(property, RUNS);
  },
  TIMEOUT_MS,
);

test(
  'wherever they tap, even inside another’s reading, each one’s characters arrive once and in order',
  async () => {
    const places = fc.array(fc.oneof(fc.nat(12), fc.constant(Infinity)), { minLength: 3, maxLength: 3 });
    const property = fc.asyncProperty(places, typists, scripts, async (at, three, script) => {
      const saved = await play('#1', three, script, (person, index) => person.select(at[index]));
      const texts = ['#1', ...three.map(({ keyboard }) => keyboard.text)];
      expect(texts.map((text) => [...saved].filter((letter) => text.includes(letter)).join(''))).toEqual(texts);
      expect(saved.replaceAll('\n', '')).toHaveLength(texts.join('').length);
    });
    await fc.assert(property, RUNS);
  },
  TIMEOUT_MS,
);
