import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import type { Desk } from './desk.ts';

/** The little that both BiDi and classic WebDriver must do, so that one path runs in either. */
export interface Driver {
  goto(url: string): Promise<unknown>;
  evaluate<Argument, Result>(script: (argument: Argument) => Result, argument?: Argument): Promise<Awaited<Result>>;
  click(point: { x: number; y: number }): Promise<unknown>;
  /** A line break is the Enter key. */
  type(keys: string): Promise<unknown>;
  screenshot(): Promise<Buffer>;
}

/** Runs in the page. The middle of the control, once it rests with nothing over it. */
async function placeOf([selector, name]: string[]) {
  for (const element of document.querySelectorAll<HTMLElement>(selector)) {
    // An icon is a character for private use.
    const label = element.getAttribute('aria-label') ?? element.innerText.replace(/\p{Co}/gu, '').trim();
    if (
      !label.startsWith(name) ||
      element.matches('[aria-disabled=true], [aria-readonly=true]') ||
      !element.offsetParent
    )
      continue;
    element.scrollIntoView({ block: 'nearest' });
    const before = JSON.stringify(element.getBoundingClientRect());
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const box = element.getBoundingClientRect();
    const [x, y] = [Math.round(box.x + box.width / 2), Math.round(box.y + box.height / 2)];
    if (JSON.stringify(box) !== before || !element.contains(document.elementFromPoint(x, y))) continue;
    globalThis.aim = { element, hit: true, done: false };
    return { x, y };
  }
  return null;
}

/** Runs in the page. A control may move before the click arrives. Such a click is noted, and kept from what is there now. */
function watchAim() {
  function check(event: Event) {
    const { aim } = globalThis;
    if (!aim) return;
    if (!aim.done) aim.hit &&= aim.element.contains(event.target);
    if (event.type === 'pointerup') aim.done = true;
    if (aim.hit) return;
    event.stopImmediatePropagation();
    event.preventDefault();
  }
  for (const type of ['pointerdown', 'mousedown', 'pointerup', 'mouseup', 'click']) addEventListener(type, check, true);
}

const FIELD = 'input, textarea, [role=textbox]';

/** Runs in the page. */
function focusedText(selector: string) {
  const field = document.activeElement.closest<HTMLInputElement>(selector);
  return field && (field.value ?? field.innerText);
}

export type Guest = ReturnType<typeof guestAt>;

/** Someone who uses the page with a real pointer and real keys. Names may be cut short. */
export function guestAt(driver: Driver, desk: Desk) {
  /** Into the test's results, for a person to look at. */
  const picture = async (name: string) => writeFile(test.info().outputPath(`${name}.png`), await driver.screenshot());
  desk.atEnd(() => picture('last'));

  async function click(selector: string, name: string) {
    do {
      let place;
      await expect.poll(async () => (place = await driver.evaluate(placeOf, [selector, name])), name).not.toBeNull();
      await driver.click(place);
      await expect.poll(() => driver.evaluate(() => globalThis.aim.done), name).toBe(true);
    } while (!(await driver.evaluate(() => globalThis.aim.hit)));
  }

  return {
    evaluate: driver.evaluate,
    async open(url: string) {
      await driver.goto(url);
      await driver.evaluate(watchAim);
      await driver.evaluate(() => {
        const faults = (globalThis.faults = []);
        addEventListener('error', ({ error }) => error && faults.push(`${error}\n${error.stack}`));
        addEventListener('unhandledrejection', ({ reason }) => faults.push(`${reason}\n${reason?.stack}`));
        addEventListener('securitypolicyviolation', ({ blockedURI }) => faults.push(`Blocked: ${blockedURI}`));
      });
    },
    faults: () => driver.evaluate(() => globalThis.faults),
    press: (name: string) => click('button, [role=button], [role=radio], a', name),
    async type(name: string, keys: string) {
      // WebKit queues keys and clicks apart, so either could overtake the other.
      const lastLine = keys.split('\n').at(-1);
      await click(FIELD, name);
      await expect.poll(() => driver.evaluate(focusedText, FIELD)).not.toBeNull();
      await driver.type(keys);
      if (lastLine) await expect.poll(() => driver.evaluate(focusedText, FIELD)).toContain(lastLine);
    },
    async sees(text: string | RegExp, within = 'body') {
      const read = (selector: string) => document.querySelector<HTMLElement>(selector)?.innerText ?? '';
      await expect.poll(() => driver.evaluate(read, within)).toMatch(text);
    },
    async expectSaved(ending: string, text: RegExp) {
      async function saved() {
        const name = (await readdir(desk.downloads)).find((file) => file.endsWith(ending));
        return name ? readFile(join(desk.downloads, name), 'utf8') : '';
      }
      await expect(async () => expect(await saved()).toMatch(text)).toPass({ timeout: 60_000 });
    },
    picture,
  };
}
