import { lazy, useEffect, type ComponentType } from 'react';
import type { CallEntry } from '@/state/call-entry';

type Call = ComponentType<{ entry: CallEntry; onExit: () => void; onBack: () => void }>;

let loaded: Call | undefined;

/** The call's one lazy boundary. Metro moves whatever two lazy chunks share into the first page, so don't add another. */
async function loadCall(): Promise<{ default: Call }> {
  const module = await import('@/app/call');
  loaded = module.default;
  return module;
}

/** A `lazy` remembers a failure for good, and suspends even when its code has come, so each visit asks anew. */
export const callComponent = (): Call => loaded ?? lazy(loadCall);

/** Fetches the call's code while the person types. If that fails, entering the call tries again and says so. */
export function usePreloadCall(): void {
  useEffect(() => void loadCall().catch(() => undefined), []);
}
