import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import { Builder, Key } from 'selenium-webdriver';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import type { Desk } from './desk.ts';
import type { Driver } from './guest.ts';

/** WebKitGTK's own small browser, in a window of a phone's shape, on a display that only this network can reach. */
export async function openWebKit({ env, start, atEnd }: Desk): Promise<Driver> {
  const display = start('Xvfb', ['-displayfd', '1', '-nolisten', 'unix', '-screen', '0', '1280x1024x24']);
  const [number] = await once(display.stdout, 'data');
  Object.assign(env, { DISPLAY: `:${String(number).trim()}`, WEBKIT_DISABLE_COMPOSITING_MODE: '1', NO_AT_BRIDGE: '1' });

  const port = await findFreePort('127.0.0.1');
  const address = `http://127.0.0.1:${port}`;
  start('WebKitWebDriver', [`--port=${port}`, '--host=127.0.0.1']).stdout.resume();
  await expect(() => fetch(`${address}/status`)).toPass({ timeout: 60_000 });
  const browser = await new Builder().usingServer(address).withCapabilities({ browserName: 'MiniBrowser' }).build();
  atEnd(() => browser.quit());
  // WebDriver's own resizing waits for a window manager, and there is none.
  const resize = 'search --sync --onlyvisible --class MiniBrowser windowsize 390 844'.split(' ');
  await promisify(execFile)('xdotool', resize, { env, timeout: 60_000 });
  await expect.poll(() => browser.executeScript('return innerWidth')).toBeLessThan(500);

  return {
    goto: (url) => browser.get(url),
    evaluate: (script, argument) => browser.executeScript(script, argument),
    click: (point) =>
      browser
        .actions()
        .move({ ...point, duration: 0 })
        .click()
        .perform(),
    type: (keys) => browser.switchTo().activeElement().sendKeys(keys.replaceAll('\n', Key.RETURN)),
    screenshot: async () => Buffer.from(await browser.takeScreenshot(), 'base64'),
  };
}
