import { setImmediate as settled } from 'node:timers/promises';
import { afterEach, expect, it, vi } from 'vitest';
import { keepScreenOn } from './use-screen-on.web';

/** As the Screen Wake Lock specification has it: hiding the page releases every lock, and a hidden page is refused. */
function browser() {
  const page = Object.assign(new EventTarget(), { hidden: false, refuses: false });
  const locks = [];
  async function request() {
    if (page.hidden || page.refuses) throw new DOMException('', 'NotAllowedError');
    const lock = { released: false, release: async () => void (lock.released = true) };
    locks.push(lock);
    return lock;
  }
  vi.stubGlobal('document', page);
  vi.stubGlobal('navigator', { wakeLock: { request } });
  return {
    page,
    tap: () => page.dispatchEvent(new Event('pointerup')),
    setHidden(hidden: boolean) {
      page.hidden = hidden;
      if (hidden) for (const lock of locks) lock.released = true;
      page.dispatchEvent(new Event('visibilitychange'));
    },
    held: () => settled().then(() => locks.filter(({ released }) => !released).length),
  };
}

afterEach(() => void vi.unstubAllGlobals());

it('takes the lock again after each app switch, and never holds two', async () => {
  const { held, setHidden, tap } = browser();
  const stop = keepScreenOn();
  for (let turn = 0; turn < 2; turn++) {
    tap();
    expect(await held()).toBe(1);
    setHidden(true);
    expect(await held()).toBe(0);
    setHidden(false);
    expect(await held()).toBe(1);
  }
  stop();
  tap();
  expect(await held()).toBe(0);
});

it('asks again at the next tap when it was refused', async () => {
  const { held, page, tap } = browser();
  page.refuses = true;
  keepScreenOn();
  expect(await held()).toBe(0);
  page.refuses = false;
  tap();
  expect(await held()).toBe(1);
});

it('gives up a lock that arrives after the meeting was left', async () => {
  const { held } = browser();
  keepScreenOn()();
  expect(await held()).toBe(0);
});
