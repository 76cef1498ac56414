import { existsSync } from 'node:fs';
import { cached, cachePath, messageOf, Problem } from '@mvm/captions';
import which from 'which';
import { buildFromSource, fetchRelease, LIVEKIT_VERSION, PROGRAM_NAME } from './sources.ts';

const REMEDY =
  process.platform === 'darwin'
    ? 'Run "brew install livekit".'
    : 'Put livekit-server from https://github.com/livekit/livekit/releases on PATH, or install Go and try again.';

export interface ObtainOptions {
  /** Where the fetched program is kept. */
  path?: string;
  /** The ways to make it, tried in order. */
  sources?: ((path: string) => Promise<void>)[];
}

const keptPath = () => cachePath('livekit', LIVEKIT_VERSION, PROGRAM_NAME);

/** The `livekit-server` on PATH, else the one fetched before. */
export async function findLiveKit(path = keptPath()): Promise<string | undefined> {
  return (await which('livekit-server', { nothrow: true })) ?? (existsSync(path) ? path : undefined);
}

/** The path of a `livekit-server`, which is fetched once per user if there is none. */
export async function obtainLiveKit(options: ObtainOptions = {}): Promise<string> {
  const { path = keptPath(), sources = [fetchRelease, buildFromSource] } = options;
  const found = await findLiveKit(path);
  if (found) return found;

  return cached(path, async (tempPath) => {
    const failures = [];
    for (const source of sources) {
      try {
        return await source(tempPath);
      } catch (error) {
        failures.push(messageOf(error));
      }
    }
    throw new Problem(`Can't get LiveKit, the media server (${failures.join('; ')}). ${REMEDY}`);
  });
}
