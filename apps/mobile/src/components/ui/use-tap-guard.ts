import { useLayoutEffect } from 'react';
import { shieldLastTap } from './tap-shield';

/**
 * For whatever comes and goes under a finger, so that the second half of a double tap doesn't land on it, or on what it
 * uncovers. Keys and screen readers' actions are never held back.
 */
export function useTapGuard(shown = true): void {
  useLayoutEffect(() => {
    if (!shown) return;
    shieldLastTap();
    return shieldLastTap;
  }, [shown]);
}
