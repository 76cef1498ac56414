import { mkdir, mkdtemp, rmdir } from 'node:fs/promises';
import { join } from 'node:path';
import { messageOf, Problem } from '@mvm/captions';
import { tryPort } from '../media/livekit/ports.ts';
import type { DatabaseOptions } from '../platform/database/database.ts';
import { drawOnReserve } from '../platform/disk-reserve.ts';
import { EVERY_INTERFACE } from '../platform/network.ts';
import { flagOf, variableOf } from '../platform/settings.ts';
import type { Reach } from './reach.ts';

const PORT_TROUBLE: Partial<Record<string, string>> = {
  EADDRINUSE: 'is in use by another program',
  EACCES: 'needs rights that this user lacks',
};

const codeOf = (error: unknown) => (error as NodeJS.ErrnoException).code ?? messageOf(error);
const settingNames = (name: string) => `${flagOf(name)} or ${variableOf(name)}`;

async function checkPort(setting: string, protocol: 'tcp' | 'udp', host: string, port: number): Promise<void> {
  await tryPort(protocol, host, port).catch((error: unknown) => {
    const trouble = PORT_TROUBLE[codeOf(error)] ?? `can't be opened (${codeOf(error)})`;
    const name = protocol === 'udp' ? 'UDP port' : 'Port';
    throw new Problem(`${name} ${port} ${trouble}. Choose another with ${settingNames(setting)}.`);
  });
}

export async function checkPorts({ host, port, media }: Reach): Promise<void> {
  await checkPort('port', 'tcp', host, port);
  if (!media) return;
  if (media.port === port) {
    throw new Problem(`Port ${port} can't carry media too. Choose another with ${settingNames('mediaPort')}.`);
  }
  await checkPort('mediaPort', 'udp', EVERY_INTERFACE, media.port);
  await checkPort('mediaPort', 'tcp', EVERY_INTERFACE, media.port);
  const { turn } = media;
  if (!turn) return;
  if ([port, media.port].includes(turn.port)) {
    throw new Problem(`Port ${turn.port} can't carry TURN too. Choose another with ${settingNames('turnPort')}.`);
  }
  await checkPort('turnPort', 'tcp', turn.host, turn.port);
}

/** The server takes the lock for good as it starts. */
export async function checkNoOtherServer(stores: DatabaseOptions): Promise<void> {
  const { lockDataFolder } = await import('../platform/data-folder-lock.ts');
  const unlock = lockDataFolder(stores);
  unlock();
}

/** Creates the folder if need be, for its owner alone. */
export async function checkDataFolder(dataDir: string): Promise<void> {
  try {
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    drawOnReserve(dataDir);
    await rmdir(await mkdtemp(join(dataDir, '.check-')));
  } catch (error) {
    throw new Problem(
      `Can't write to the data folder ${dataDir} (${codeOf(error)}). Choose another with ${settingNames('dataDir')}.`,
    );
  }
}
