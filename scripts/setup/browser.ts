import { existsSync } from 'node:fs';
import { Problem } from '@mvm/captions';
import { chromium } from '@playwright/test';
import which from 'which';
import { canUseApt, installFromDebian } from './debian.ts';
import { succeeds, tool } from './run.ts';

const NAMES = ['chromium', 'google-chrome-stable', 'google-chrome', 'chromium-browser'];

/** A Chromium on PATH, else the one that Playwright fetched. */
export function findBrowser(): string | undefined {
  const candidates = [...NAMES.map((name) => which.sync(name, { nothrow: true })), chromium.executablePath()];
  return candidates.find((path): path is string => path !== null && existsSync(path));
}

export async function obtainBrowser(): Promise<string> {
  if (!findBrowser()) {
    console.error('Installing Chromium for the browser tests.');
    await succeeds(tool('playwright'), ['install', 'chromium', '--no-shell', ...(canUseApt() ? ['--with-deps'] : [])]);
  }
  if (!findBrowser() && canUseApt()) await installFromDebian('chromium', 'fonts-noto-cjk');
  const browser = findBrowser();
  if (browser) return browser;
  throw new Problem(
    'The tests need Chromium. Run "npx playwright install --with-deps chromium" or "sudo apt-get install chromium".',
  );
}
