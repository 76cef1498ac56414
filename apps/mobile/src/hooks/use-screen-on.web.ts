import { useEffect } from 'react';

/** A browser takes the lock back whenever the page is hidden, and Safari may grant one only after a tap. */
const CHANCES = ['visibilitychange', 'pointerup'];

/** Gives the function that lets the screen sleep again. */
export function keepScreenOn(): () => void {
  if (!('wakeLock' in navigator)) return () => undefined;
  let lock: Promise<WakeLockSentinel | undefined> = Promise.resolve(undefined);

  function ask() {
    lock = lock.then((held) =>
      document.hidden || held?.released === false ? held : navigator.wakeLock.request('screen').catch(() => undefined),
    );
  }

  ask();
  for (const event of CHANCES) document.addEventListener(event, ask, { capture: true });
  return () => {
    for (const event of CHANCES) document.removeEventListener(event, ask, { capture: true });
    void lock.then((held) => held?.release());
  };
}

export function useScreenOn(): void {
  useEffect(() => keepScreenOn(), []);
}
