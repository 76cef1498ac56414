import { execFile } from 'node:child_process';
import { readFile, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { download, messageOf } from '@mvm/captions';
import { extract } from 'tar';
import which from 'which';

export const LIVEKIT_VERSION = '1.13.5';
export const PROGRAM_NAME = 'livekit-server';

const RELEASE_URL = `https://github.com/livekit/livekit/releases/download/v${LIVEKIT_VERSION}`;
const GO_PACKAGE = `github.com/livekit/livekit-server/cmd/server@v${LIVEKIT_VERSION}`;
/** It compiles sooner so. */
const NO_DEBUG_INFO = ['-gcflags=all=-dwarf=false', '-ldflags=-w'];
/** The makers publish no archive for macOS. */
const RELEASE_TARGETS: Partial<Record<string, string>> = { 'linux-x64': 'linux_amd64', 'linux-arm64': 'linux_arm64' };

/** `download` names the cause in its first sentence. Its remedy would be one too many here. */
function outOfReach(error: unknown): never {
  throw new Error(`${messageOf(error).split('. ')[0] ?? ''}, so its release is out of reach`);
}

async function publishedChecksum(releaseUrl: string, archiveName: string, folder: string): Promise<string> {
  const list = await download(`${releaseUrl}/checksums.txt`, join(folder, 'checksums.txt')).catch(outOfReach);
  const rows = (await readFile(list, 'utf8')).split('\n').map((line) => line.trim().split(/\s+/));
  const checksum = rows.find(([, name]) => name === archiveName)?.[0];
  if (!checksum) throw new Error(`its release lists no ${archiveName}`);
  return checksum;
}

/** Takes the program from the makers' release archive, checked against their checksum file. */
export async function fetchRelease(
  path: string,
  { releaseUrl = RELEASE_URL, system = `${process.platform}-${process.arch}` } = {},
): Promise<void> {
  const target = RELEASE_TARGETS[system];
  if (!target) throw new Error(`it has no release archive for ${system}`);
  const name = `livekit_${LIVEKIT_VERSION}_${target}.tar.gz`;
  const folder = dirname(path);
  const sha256 = await publishedChecksum(releaseUrl, name, folder);
  const file = await download(`${releaseUrl}/${name}`, join(folder, name), { sha256 });
  await extract({ file, cwd: folder, strict: true }, [PROGRAM_NAME]);
  await rename(join(folder, PROGRAM_NAME), path);
}

/** Compiles the program with Go, which checks the source against its own checksum database. */
export async function buildFromSource(path: string): Promise<void> {
  const go = await which('go', { nothrow: true });
  if (!go) throw new Error('Go is not installed');
  console.error(`Building LiveKit ${LIVEKIT_VERSION} with Go. This takes a minute or two, once.`);
  const folder = dirname(path);
  const env = { ...process.env, GOBIN: folder };
  await promisify(execFile)(go, ['install', ...NO_DEBUG_INFO, GO_PACKAGE], { cwd: folder, env }).catch(
    (error: unknown) => {
      throw new Error(`Go failed with "${String(error).trim().split('\n').at(-1) ?? ''}"`);
    },
  );
  await rename(join(folder, 'server'), path);
}
