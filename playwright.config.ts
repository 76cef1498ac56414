import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

/** In the title of a test that needs real speech or translation. */
const NEEDS_MODELS = /@models/;
/** These run many processes or networks, or break them. */
const SYSTEM = ['faults/*.spec.ts', '{chat-offline,lan,live-captions,many-machines,metrics}.spec.ts'];

export default defineConfig<object, { hasModels: boolean }>({
  testDir: 'e2e',
  projects: process.env.INSTALLED_MVM
    ? [{ name: 'installed', testMatch: 'package.installed.ts' }]
    : [
        { name: 'pages', testIgnore: SYSTEM, grepInvert: NEEDS_MODELS, fullyParallel: true, use: { hasModels: false } },
        // The models slow down manyfold when two servers compete for cores.
        { name: 'models', testIgnore: SYSTEM, grep: NEEDS_MODELS, workers: 1 },
        { name: 'system', testMatch: SYSTEM, workers: 1 },
      ],
  workers: Math.max(1, availableParallelism() - 1),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
