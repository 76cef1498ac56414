import { useEffect, type ReactNode } from 'react';
import { deafUntil, STRAY, type Tap } from './last-tap';

let last: Tap | undefined;
let shield: HTMLElement | undefined;

/** Covers the place with an element, which unlike a check in our buttons also stops links, fields and scrims. */
export function shieldLastTap(): void {
  if (!last) return;
  shield?.remove();
  const cover = (shield = document.createElement('div'));
  cover.style.cssText = `position:fixed;z-index:2147483647;touch-action:manipulation;user-select:none;
    left:${last.x - STRAY}px;top:${last.y - STRAY}px;width:${2 * STRAY}px;height:${2 * STRAY}px`;
  // The focus stays where the new screen put it.
  cover.onmousedown = (event) => event.preventDefault();
  document.body.append(cover);
  const now = performance.now();
  setTimeout(() => cover.remove(), deafUntil(last, now) - now);
}

export function TapWatcher({ children }: { children: ReactNode }) {
  useEffect(() => {
    const note = ({ target, clientX: x, clientY: y }: PointerEvent) => {
      if (target !== shield) last = { x, y, at: performance.now() };
    };
    window.addEventListener('pointerup', note, true);
    return () => window.removeEventListener('pointerup', note, true);
  }, []);
  return children;
}
