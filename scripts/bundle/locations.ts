import { readFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import type { Plugin } from 'esbuild';
import { ROOT } from '../setup/run.ts';
import { LIBRARY_FILES } from './library-files.ts';

/** Where things will be when the bundle runs, relative to its folder. */
export interface Locations {
  /** The project's own files. */
  root: string;
  /** Those of `LIBRARY_FILES`. */
  libraries: string;
}

const NODE_MODULES = join(ROOT, 'node_modules');
/** node-llama-cpp tries a binary by forking this file, so it stays a file of its own, under its own name. */
export const LLAMA_PROBE = join(NODE_MODULES, 'node-llama-cpp/dist/bindings/utils/testBindingBinary.js');
/** The module's own address, and the name of a child process if that is what it leads to. */
const OWN_URL = /(?:'(?:[\w./-]+\/)?([\w-]+-process)\.ts',\s*)?import\.meta\.url/g;

const urlOf = (path: string) => `new URL(${JSON.stringify(path)}, import.meta.url).href`;

/** Lets each module find the files beside its source, although its code has moved into the bundle. */
export const keepLocations = ({ root, libraries }: Locations): Plugin => ({
  name: 'keep-locations',
  setup(build) {
    build.onLoad({ filter: /\.ts$/ }, async ({ path }) => ({
      loader: 'ts',
      contents: (await readFile(path, 'utf8')).replace(OWN_URL, (_, child?: string) =>
        child ? `'${child}.js', import.meta.url` : urlOf(join(root, relative(ROOT, path))),
      ),
    }));

    const filter = new RegExp(`/node_modules/(${Object.keys(LIBRARY_FILES).join('|')})/(dist/.*|[^/]*)\\.js$`);
    build.onLoad({ filter }, async ({ path }) => {
      if (path === LLAMA_PROBE) return undefined;
      const source = await readFile(path, 'utf8');
      const moved = join(libraries, relative(NODE_MODULES, path));
      if (source.includes('import.meta.url')) return { contents: source.replaceAll('import.meta.url', urlOf(moved)) };
      const folder = `require('node:path').join(__dirname, ${JSON.stringify(dirname(moved))})`;
      return {
        contents: source.replaceAll('require(`../', 'require(__dirname + `/../').replaceAll('__dirname', folder),
      };
    });

    build.onResolve({ filter: /\/testBindingBinary\.js$/ }, ({ kind }) =>
      kind === 'entry-point' ? undefined : { path: './testBindingBinary.js', external: true },
    );
  },
});
