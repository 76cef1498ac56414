import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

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
          exclude: ['**/node_modules/**', '**/*.models.test.ts'],
          testTimeout: 30_000,
          hookTimeout: 30_000,
        },
      },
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
