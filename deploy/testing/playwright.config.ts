import { defineConfig } from '@playwright/test';
import base from '../../playwright.config.ts';

export default defineConfig({ ...base, testDir: '.', outputDir: '../../test-results/deploy', timeout: 360_000 });
