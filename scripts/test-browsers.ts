// A guest's path in Firefox and WebKit, and the built app against the oldest browsers. Arguments go to Playwright.
import { Problem } from '@mvm/captions';
import which from 'which';
import { runToExit } from '../apps/server/src/cli/exit.ts';
import { canUseApt, installFromDebian } from './setup/debian.ts';
import { prepareTests } from './setup/prepare-tests.ts';
import { runTests } from './setup/run-tests.ts';

/** Debian's package for each program. */
const PACKAGES = {
  'firefox-esr': 'firefox-esr',
  pulseaudio: 'pulseaudio',
  parec: 'pulseaudio-utils',
  WebKitWebDriver: 'webkit2gtk-driver',
  Xvfb: 'xvfb',
  xdotool: 'xdotool',
};

const missingPackages = () =>
  Object.entries(PACKAGES).flatMap(([program, name]) => (which.sync(program, { nothrow: true }) ? [] : name));

await runToExit(async () => {
  if (missingPackages().length > 0 && canUseApt()) {
    console.error(`Installing ${missingPackages().join(', ')}.`);
    await installFromDebian(...missingPackages());
  }
  const missing = missingPackages().join(' ');
  if (missing) throw new Problem(`These tests need Debian's browsers. Run "sudo apt-get install ${missing}".`);

  await runTests('playwright', ['test', '--config', 'e2e/browsers', ...process.argv.slice(2)], await prepareTests());
});
