import { findCode } from '@mvm/protocol';
import { purposeOf } from './reading-link';

export const APP_PREFIX = 'mvm://';

/** Rewrites `https://HOST/j/CODE` in the app's own scheme, keeping the server and the purpose that it names. */
export function toAppLink(url: string): string {
  const search = findCode(url);
  if (url.startsWith(APP_PREFIX) || search.found !== 'one' || !search.server) return url;
  const purpose = purposeOf(url);
  return `${APP_PREFIX}j/${search.code}?server=${encodeURIComponent(search.server)}${purpose ? `&for=${purpose}` : ''}`;
}
