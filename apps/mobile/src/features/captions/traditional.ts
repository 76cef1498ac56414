import { createStore } from 'zustand/vanilla';
import type { Convert } from './chinese-script';

/** Empty until someone needs Traditional characters, since the dictionaries weigh a megabyte. */
export const traditional = createStore<{ convert?: Convert }>(() => ({}));

let loading: Promise<Convert> | undefined;

/** Changes characters only. A speaker's words are never swapped for another region's. */
export function loadTraditional(): Promise<Convert> {
  loading ??= import('./to-traditional').then(
    ({ toTraditional: convert }) => {
      traditional.setState({ convert });
      return convert;
    },
    (error: unknown) => {
      loading = undefined;
      throw error;
    },
  );
  return loading;
}
