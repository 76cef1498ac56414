import { execFile, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chown, realpath, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { type Engine, freePort, HOST, startEngine } from './engine.ts';
import { programOf } from './programs.ts';

const NOBODY = 65534;

/** PostgreSQL refuses to run as root, and its programs may lie in root's home. Gives what to put before a command. */
export async function asAnotherUser(folder: string): Promise<[string, ...string[]]> {
  if (process.getuid?.() !== 0) return ['env'];
  const mapping = [`--map-user=${NOBODY}`, `--map-group=${NOBODY}`];
  if (spawnSync('unshare', [...mapping, 'true']).status === 0) return ['unshare', ...mapping];
  await chown(folder, NOBODY, NOBODY);
  const keepAccess = ['--securebits=+no_setuid_fixup', '--inh-caps=+dac_override', '--ambient-caps=+dac_override'];
  return ['setpriv', `--reuid=${NOBODY}`, `--regid=${NOBODY}`, '--clear-groups', ...keepAccess];
}

export async function queryOnce(url: string, text: string): Promise<unknown[]> {
  const client = new pg.Client(url);
  await client.connect();
  const { rows } = await client.query<object>(text).finally(() => client.end());
  return rows;
}

/** Makes an empty database beside the one at `url`, and gives its URL. */
export async function newDatabase(url: string): Promise<string> {
  const name = randomUUID();
  await queryOnce(url, `create database "${name}"`);
  return new URL(name, url).href;
}

/** Its URL names an empty database. `durable` syncs each commit to the disk, which only benchmarks need. */
export function startPostgres({ durable = false } = {}): Promise<Engine> {
  return startEngine(async (folder) => {
    const postgres = await realpath(programOf('postgresql'));
    const password = randomUUID();
    await writeFile(join(folder, 'password'), password);
    const [runner, ...asUser] = await asAnotherUser(folder);
    const setUp = ['-Ddata', '-Umvm', '--pwfile=password', '--auth=scram-sha-256', '--encoding=UTF8', '--no-sync'];
    await promisify(execFile)(runner, [...asUser, join(dirname(postgres), 'initdb'), '--locale=C', ...setUp], {
      cwd: folder,
    });

    const port = await freePort();
    const url = `postgres://mvm:${password}@${HOST}:${port}/postgres`;
    const settings = {
      listen_addresses: HOST,
      port,
      unix_socket_directories: '',
      max_connections: 400,
      fsync: durable,
    };
    const flags = Object.entries(settings).map(([name, value]) => `--${name}=${String(value)}`);
    return {
      url,
      command: [runner, ...asUser, postgres, '-Ddata', ...flags],
      // Unlike KILL, it gives back the shared memory.
      signal: 'QUIT',
      probe: () => queryOnce(url, 'select 1'),
    };
  });
}
