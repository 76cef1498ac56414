import { launch } from 'puppeteer-core';
import which from 'which';
import type { Desk } from './desk.ts';
import type { Driver } from './guest.ts';
import { MICROPHONE } from './sound-card.ts';

/** Debian's own Firefox, over WebDriver BiDi. Playwright drives only its own patched build. */
export async function openFirefox({ env, downloads, atEnd }: Desk): Promise<Driver> {
  const browser = await launch({
    browser: 'firefox',
    executablePath: which.sync('firefox-esr'),
    env,
    timeout: 120_000,
    defaultViewport: { width: 1280, height: 800 },
    extraPrefsFirefox: {
      'browser.download.folderList': 2,
      'browser.download.dir': downloads,
      'media.navigator.permission.disabled': true,
      // A test card for the camera, and the sound card's real microphone.
      'media.navigator.streams.fake': true,
      'media.audio_loopback_dev': MICROPHONE,
      'media.peerconnection.ice.loopback': true,
    },
  });
  atEnd(() => browser.close());
  const page = await browser.newPage();

  return {
    goto: (url) => page.goto(url),
    evaluate: (script, argument) => page.evaluate(script, argument),
    click: ({ x, y }) => page.mouse.click(x, y),
    type: (keys) => page.keyboard.type(keys),
    screenshot: async () => Buffer.from(await page.screenshot()),
  };
}
