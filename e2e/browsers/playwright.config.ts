import { defineConfig } from '@playwright/test';
import usual from '../../playwright.config.ts';

export default defineConfig({
  testMatch: '*.browser.ts',
  outputDir: '../../test-results/browsers',
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 60_000 },
  forbidOnly: usual.forbidOnly,
  reporter: usual.reporter,
  use: usual.use,
});
