import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

/** The tests that start a server, once more on the engines of many machines, and those that need these engines. */
const ON_ENGINES = {
  test: {
    name: 'engines',
    include: ['apps/server/**/*.engines.test.ts', ...testsThatUseStores()],
    globalSetup: 'apps/server/src/testing/engines/global-setup.ts',
    expect: { poll: { timeout: 20_000 } },
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
};

function testsThatUseStores(): string[] {
  const folder = fileURLToPath(new URL('apps/server/src/', import.meta.url));
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.test.ts') && !path.endsWith('.models.test.ts'))
    .filter((path) => /(testServers|emptyStores)\(/.test(readFileSync(folder + path, 'utf8')))
    .map((path) => `apps/server/src/${path}`);
}

export default defineConfig({
  test: {
    projects: [
      {
        resolve: {
          alias: { '@/': fileURLToPath(new URL('apps/mobile/src/', import.meta.url)) },
          // Of a pair of files, the phone's, as for the type checker.
          extensions: ['.ts', '.tsx', '.native.ts', '.mjs', '.js', '.json'],
        },
        test: {
          name: 'logic',
          include: ['{packages,apps,bench,scripts}/**/*.test.ts'],
          exclude: ['**/node_modules/**', '**/*.{models,engines}.test.ts'],
          expect: { poll: { timeout: 20_000 } },
          testTimeout: 30_000,
          hookTimeout: 30_000,
        },
      },
      ON_ENGINES,
      {
        // Models slow down manyfold when they compete for cores, so these run last, one file at a time.
        test: {
          name: 'models',
          include: ['{packages,apps,bench}/**/*.models.test.ts'],
          fileParallelism: false,
          sequence: { groupOrder: 1 },
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
