import { checkModels, messageOf } from '@mvm/captions';
import { obtainLiveKit } from '../media/livekit/obtain.ts';
import { startLiveKit } from '../media/livekit/start.ts';
import type { Settings } from '../platform/settings.ts';
import { EXIT_FAILURE } from './exit.ts';
import { checkNode } from './node-version.ts';
import { checkDataFolder, checkPorts } from './preflight.ts';
import { planReach } from './reach.ts';
import { type BuildWeb, prepareWebBuild } from './web-build.ts';

const NAME_COLUMNS = 12;

function report({ name, ok, detail }: { name: string; ok: boolean; detail: string }): void {
  console.log(`${ok ? 'ok  ' : 'FAIL'}  ${name.padEnd(NAME_COLUMNS)} ${detail}`);
  if (!ok) process.exitCode = EXIT_FAILURE;
}

/** Tries each thing that `serve` needs, fetching what it would, and goes on past any that fails. */
export async function doctor(settings: Settings, buildWeb?: BuildWeb): Promise<void> {
  const checks: Record<string, () => Promise<string> | string> = {
    'Node.js': checkNode,
    'Data folder': () => checkDataFolder(settings.dataDir).then(() => settings.dataDir),
    Port: async () => {
      const reach = await planReach(settings);
      await checkPorts(reach);
      return `${reach.host}:${reach.port} is free${reach.media ? `, and so is ${reach.media.port} for media` : ''}`;
    },
    LiveKit: async () => {
      const program = await obtainLiveKit();
      await (await startLiveKit({ program })).stop();
      return program;
    },
    'Web app': () => prepareWebBuild(buildWeb),
  };
  for (const [name, check] of Object.entries(checks)) {
    try {
      report({ name, ok: true, detail: await check() });
    } catch (error) {
      report({ name, ok: false, detail: messageOf(error) });
    }
  }
  const { recognizer, translator, threads } = settings;
  for (const result of await checkModels({ recognizer, translator, threads })) report(result);
}
