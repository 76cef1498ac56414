import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { createProgram } from './program.ts';

const ROOT = new URL('../../../../', import.meta.url);
const VARIABLE = /\b(?:MVM|HF|XDG)_[A-Z\d_]+/g;
const read = (path) => readFileSync(new URL(path, ROOT), 'utf8');

const rows = read('docs/running.md').match(/^\|.*/gm);
/** What the manual's tables have a row for. */
const subjects = rows.map((row) => row.split('|')[1]).join();
const { commands } = createProgram();
const options = commands.flatMap((command) => command.options);

/** Those that have no flag. */
const variablesReadIn = (folder) =>
  readdirSync(new URL(folder, ROOT), { recursive: true })
    .filter((path) => path.endsWith('.ts') && !/\.test\.|testing\//.test(path))
    .flatMap((path) => read(folder + path).match(new RegExp(`(?<=env\\.)${VARIABLE.source}`, 'g')) ?? []);

test('docs/running.md has a row for every setting, and for no other', () => {
  const settings = [
    ...options.flatMap(({ description }) => description.match(VARIABLE) ?? []),
    ...['apps/server/src/', 'packages/captions/src/'].flatMap(variablesReadIn),
  ];
  expect(settings).toEqual(expect.arrayContaining(['MVM_PORT', 'MVM_TRANSLATOR_KEY']));
  expect(new Set(subjects.match(VARIABLE))).toEqual(new Set(settings));
});

test('docs/running.md has a row for every command, and for no other', () => {
  expect(new Set(subjects.match(/(?<=`mvm )[\w-]+/g))).toEqual(new Set(commands.map((command) => command.name())));
});

test("docs/running.md tells of every flag that isn't a setting's", () => {
  const flags = options.filter(({ description }) => !description.match(VARIABLE)).map(({ long }) => long);
  expect(rows.join().match(/--[a-z][\w-]*/g)).toEqual(expect.arrayContaining(flags));
});
