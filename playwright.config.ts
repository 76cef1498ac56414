import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'e2e',
  ...(process.env.INSTALLED_MVM && { testMatch: 'package.installed.ts' }),
  // The models slow down manyfold when two servers compete for cores.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
