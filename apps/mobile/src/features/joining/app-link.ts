import { findCode } from '@mvm/protocol';

export const APP_PREFIX = 'mvm://';

/** Rewrites `https://HOST/j/CODE` in the app's own scheme, keeping the server that it names. */
export function toAppLink(url: string): string {
  const search = findCode(url);
  if (url.startsWith(APP_PREFIX) || search.found !== 'one' || !search.server) return url;
  return `${APP_PREFIX}j/${search.code}?server=${encodeURIComponent(search.server)}`;
}
