import type { LanguageCode } from '@mvm/protocol';
import { remember, usePreferences } from '@/state/preferences';
import { deviceLanguages } from '@/utils/device-languages';

/** Two meetings' worth. */
const MOST_RECENT = 6;

const recent = () => usePreferences.getState().recentLanguages ?? [];

export const rememberLanguage = (code: LanguageCode): void =>
  remember({ recentLanguages: [...new Set([code, ...recent()])].slice(0, MOST_RECENT) });

/** Those lately chosen on this device, the latest first, and then those that it is set to. */
export const likelyLanguages = (): LanguageCode[] => [...recent(), ...deviceLanguages()];
