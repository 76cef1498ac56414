import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { cachePath } from '@mvm/captions';
import which from 'which';

/** The names that each engine's program may have, by its package on conda-forge. */
const PROGRAMS = {
  postgresql: ['postgres'],
  'valkey-server': ['valkey-server', 'redis-server'],
  seaweedfs: ['weed'],
};

export type EngineName = keyof typeof PROGRAMS;

/** Debian keeps PostgreSQL's programs off PATH, in a folder for each version. */
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

export const installFolder = (name: string): string => cachePath('test-engines', name);

function findProgram(engine: EngineName): string | undefined {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const debian = versions.map((version) => join(DEBIAN_POSTGRES, version, 'bin'));
  const path = [join(installFolder(engine), 'bin'), process.env.PATH, ...debian].join(delimiter);
  return PROGRAMS[engine].map((name) => which.sync(name, { path, nothrow: true })).find((found) => found !== null);
}

export function programOf(engine: EngineName): string {
  const program = findProgram(engine);
  if (!program) throw new Error(`This needs ${engine}. "npm run test-engines" installs it.`);
  return program;
}

export const missingEngines = (): EngineName[] =>
  (Object.keys(PROGRAMS) as EngineName[]).filter((engine) => !findProgram(engine));

export const hasEngines = (): boolean => missingEngines().length === 0;
