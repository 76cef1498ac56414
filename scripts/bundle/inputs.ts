import { join } from 'node:path';
import { hashFiles } from '../setup/hash-files.ts';
import { ROOT } from '../setup/run.ts';

export const SERVER_SOURCES = ['apps/server', 'packages'];

/** Where the checkout keeps the bundle of its sources as they are now. */
export const bundleFolder = (): string =>
  join(ROOT, 'dist', 'builds', hashFiles(ROOT, [...SERVER_SOURCES, 'scripts', 'package.json', 'package-lock.json']));
