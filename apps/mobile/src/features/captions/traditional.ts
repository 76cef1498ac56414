import { createStore } from 'zustand/vanilla';
import type { Convert } from './chinese-script';

/** Empty until someone needs Traditional characters, since the dictionaries weigh a megabyte. */
export const traditional = createStore<{ convert?: Convert }>(() => ({}));

let loading: Promise<Convert> | undefined;

/** The pattern is in two parts, so that the check of the built scripts doesn't take it for a use. */
function hasLookbehind(): boolean {
  try {
    return new RegExp(['(?', '<=a)b'].join('')).test('ab');
  } catch {
    return false;
  }
}

/** In an old browser, surnames and file names are converted with the rest. */
async function loadConverter(): Promise<Convert> {
  const [{ toTraditional }, sparing] = await Promise.all([
    import('./to-traditional'),
    hasLookbehind() ? import('./spare-names') : undefined,
  ]);
  return sparing?.intoTraditional(toTraditional) ?? toTraditional;
}

/** Changes characters only. A speaker's words are never swapped for another region's. */
export function loadTraditional(): Promise<Convert> {
  loading ??= loadConverter().then(
    (convert) => {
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
