import { lazy, useEffect, type ComponentType } from 'react';
import { i18n } from '@/config/i18n';
import type { CallEntry } from '@/state/call-entry';
import type * as Screens from './lazy-screens';

type Call = ComponentType<{ entry: CallEntry; onExit: () => void; onBack: () => void }>;

export type LazyScreens = typeof Screens;

let loaded: LazyScreens | undefined;

export const loadedScreens = (): LazyScreens | undefined => loaded;

/** The app's one lazy boundary. Metro moves whatever two lazy chunks share into the first page, so don't add another. */
export async function loadCall(): Promise<LazyScreens> {
  const [module] = await Promise.all([
    import('./lazy-screens'),
    i18n.loadNamespaces(['call', 'captions', 'chat', 'controls', 'files', 'languages', 'note', 'records', 'terms']),
  ]);
  loaded = module;
  return module;
}

/** A `lazy` remembers a failure for good, and suspends even when its code has come, so each visit asks anew. */
export const callComponent = (): Call => loaded?.default ?? lazy(loadCall);

/**
 * Fetches the call's code while the person types, once the screen has what it needs itself. If that fails, entering the
 * call tries again and says so.
 */
export function usePreloadCall(ready = true): void {
  useEffect(() => {
    if (!ready) return;
    // After the next frame, so that it never holds up the screen's first paint.
    const frame = requestAnimationFrame(() => setTimeout(() => void loadCall().catch(() => undefined)));
    return () => cancelAnimationFrame(frame);
  }, [ready]);
}
