import { messageOf, Problem } from '@mvm/captions';
import { build } from 'esbuild';
import manifest from '../../package.json' with { type: 'json' };
import { sourceFiles } from '../setup/hash-files.ts';
import { ROOT } from '../setup/run.ts';
import { SERVER_SOURCES } from './inputs.ts';
import { keepLocations, LLAMA_PROBE, type Locations } from './locations.ts';

const CHILD_ENTRY = /^(?!.*\/testing\/).*-process\.ts$/;
/** What node-llama-cpp imports only where it is installed. */
const IF_PRESENT = ['@node-llama-cpp/*', '@reflink/reflink', 'electron'];
/** Libraries in CommonJS expect these of Node. */
const COMMON_JS = {
  banner: {
    js: [
      "import { createRequire as __createRequire } from 'node:module';",
      'const require = __createRequire(import.meta.url);',
      "const __bundleFolder = require('node:url').fileURLToPath(new URL('.', import.meta.url));",
    ].join('\n'),
  },
  define: { __dirname: '__bundleFolder' },
};

/**
 * Bundles `entry`, the child processes and their libraries into `folder`, and gives the files that went in. Node takes
 * seconds to find and load them one by one. Only the root's own dependencies are left for npm to install.
 */
export async function bundle(entry: string, folder: string, locations: Locations): Promise<string[]> {
  const { metafile } = await build({
    ...COMMON_JS,
    absWorkingDir: ROOT,
    entryPoints: [
      entry,
      LLAMA_PROBE,
      ...SERVER_SOURCES.flatMap((path) => sourceFiles(ROOT, path)).filter((path) => CHILD_ENTRY.test(path)),
    ],
    entryNames: '[name]',
    outdir: folder,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: manifest.engines.node.replace('>=', 'node'),
    external: [...Object.keys(manifest.dependencies), ...IF_PRESENT],
    // Libraries tell errors and plugins apart by their classes' and functions' names.
    keepNames: true,
    metafile: true,
    logLevel: 'silent',
    plugins: [keepLocations(locations)],
  }).catch((error: unknown) => {
    throw new Problem(messageOf(error));
  });
  return Object.keys(metafile.inputs);
}
