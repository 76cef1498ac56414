import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';
import { PNG } from 'pngjs';
import { Builder } from 'selenium-webdriver';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import type { Desk } from './desk.ts';
import type { Driver } from './guest.ts';

/** In pixels. The browser's toolbar allows no narrower window. */
const [WIDTH, HEIGHT] = [480, 880];

/** From the display's memory, an XWD file, since WebDriver's own screenshot of a still page can wait for ever. */
async function windowIn(frameBuffer: string): Promise<Buffer> {
  const xwd = await readFile(frameBuffer);
  const [headerBytes, rowBytes, colours] = [0, 48, 76].map((field) => xwd.readUInt32BE(field));
  const pixels = xwd.subarray(headerBytes + 12 * colours);
  const png = new PNG({ width: WIDTH, height: HEIGHT });
  for (let pixel = 0; pixel < WIDTH * HEIGHT; pixel++) {
    const at = Math.floor(pixel / WIDTH) * rowBytes + 4 * (pixel % WIDTH);
    png.data.set([pixels[at + 2], pixels[at + 1], pixels[at], 255], 4 * pixel);
  }
  return PNG.sync.write(png);
}

/** WebKitGTK's own small browser, in a window of a phone's shape, on a display that only this network can reach. */
export async function openWebKit({ env, start, atEnd }: Desk): Promise<Driver> {
  const display = start('Xvfb', [
    '-displayfd',
    '1',
    '-nolisten',
    'unix',
    '-fbdir',
    env.HOME,
    '-screen',
    '0',
    '1280x1024x24',
  ]);
  const [number] = await once(display.stdout, 'data');
  Object.assign(env, { DISPLAY: `:${String(number).trim()}`, WEBKIT_DISABLE_COMPOSITING_MODE: '1', NO_AT_BRIDGE: '1' });

  const port = await findFreePort('127.0.0.1');
  const address = `http://127.0.0.1:${port}`;
  start('WebKitWebDriver', [`--port=${port}`, '--host=127.0.0.1']).stdout.resume();
  await expect(() => fetch(`${address}/status`)).toPass({ timeout: 60_000 });
  // No command waits for a page load, since the test waits for what it needs.
  const capabilities = { browserName: 'MiniBrowser', pageLoadStrategy: 'none' };
  const browser = await new Builder().usingServer(address).withCapabilities(capabilities).build();
  atEnd(() => browser.quit());

  // With no window manager, WebDriver's own resizing waits for ever. So the pointer and keys are the display's too.
  const xdotool = (...args: unknown[]) => promisify(execFile)('xdotool', args.map(String), { env, timeout: 60_000 });
  await xdotool(
    'search',
    '--sync',
    '--onlyvisible',
    '--class',
    'MiniBrowser',
    'windowsize',
    WIDTH,
    HEIGHT,
    'windowfocus',
  );
  await expect.poll(() => browser.executeScript('return innerWidth')).toBe(WIDTH);
  const toolbarHeight = HEIGHT - (await browser.executeScript('return innerHeight'));

  return {
    async goto(url) {
      await browser.get(url);
      const state = () => browser.executeScript('return location.protocol + document.readyState');
      await expect(async () => expect(await state()).toBe('http:complete')).toPass({ timeout: 60_000 });
    },
    evaluate: (script, argument) => browser.executeScript(script, argument),
    click: ({ x, y }) => xdotool('mousemove', x, y + toolbarHeight, 'click', 1),
    type: (keys) => xdotool('type', keys.replaceAll('\n', '\r')),
    screenshot: () => windowIn(join(env.HOME, 'Xvfb_screen0')),
  };
}
