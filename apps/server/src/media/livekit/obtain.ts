import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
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
  /** The ways to make it, tried in order. Each may leave other files beside it, which are then discarded. */
  sources?: ((path: string) => Promise<void>)[];
}

/** An older one refuses settings that it doesn't know, and before 1.12 its TURN relayed to any address. */
async function isNewEnough(program: string): Promise<boolean> {
  const printed = await promisify(execFile)(program, ['--version']).catch(() => undefined);
  const version = /\d+\.\d+\.\d+/.exec(printed?.stdout ?? '')?.[0] ?? '0';
  return version.localeCompare(LIVEKIT_VERSION, 'en', { numeric: true }) >= 0;
}

/** The `livekit-server` on PATH if it is new enough, else one that is fetched once per user. */
export async function obtainLiveKit(options: ObtainOptions = {}): Promise<string> {
  const { path = cachePath('livekit', LIVEKIT_VERSION, PROGRAM_NAME), sources = [fetchRelease, buildFromSource] } =
    options;
  const found = await which(PROGRAM_NAME, { nothrow: true });
  if (found && (await isNewEnough(found))) return found;

  return cached(path, async (tempPath) => {
    const failures = [];
    for (const source of sources) {
      try {
        await source(tempPath);
        return;
      } catch (error) {
        failures.push(messageOf(error));
      }
    }
    throw new Problem(`Can't get LiveKit, the media server (${failures.join('; ')}). ${REMEDY}`);
  });
}
