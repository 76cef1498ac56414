import { defineConfig } from '@playwright/test';
import base from '../../playwright.config.ts';

export default defineConfig({
  ...base,
  projects: undefined,
  workers: 1,
  testDir: '.',
  outputDir: '../../test-results/deploy',
  timeout: 360_000,
});
