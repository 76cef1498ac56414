import { languageOfTag } from '@mvm/protocol';
import { usePreferences } from '@/state/preferences';
import { deviceTags } from './device-tags';

/** A browser on Linux may report `en-US@posix`, which no format takes. */
const WELL_FORMED = /^[a-z]{2,3}(-[a-z]{4})?(-([a-z]{2}|\d{3}))?(?![a-z\d])/i;

/**
 * How dates are written: as the device writes them, also where the interface lacks its language. Someone who has chosen
 * the interface's language reads dates in that.
 */
export function dateLocale(interfaceTag: string): string {
  const chosen = usePreferences.getState().interfaceLanguage;
  const tag = deviceTags().find((one) => !chosen || languageOfTag(one) === chosen);
  return WELL_FORMED.exec(tag ?? '')?.[0] ?? interfaceTag;
}
