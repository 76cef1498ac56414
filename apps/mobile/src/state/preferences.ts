import type { LanguageCode } from '@mvm/protocol';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Scheme } from '@/config/theme';
import { deviceStorage } from '@/services/storage';

export interface CallChoices {
  off: ('microphone' | 'camera')[];
  /** What the host has been asked to add. */
  wantedLanguage?: LanguageCode;
}

/** Kept on this device only. What is absent follows the device, or the build. */
export interface Preferences {
  /** As a guest. */
  displayName?: string;
  /** By the account's id. */
  accountNames?: Record<string, string | undefined>;
  /** The last one picked, and the languages that it was picked from. */
  captionLanguage?: LanguageCode;
  pickedAmong?: LanguageCode[];
  /** Chosen from a long list, the latest first. */
  recentLanguages?: LanguageCode[];
  interfaceLanguage?: LanguageCode;
  theme?: Scheme;
  server?: string;
  /** In the last few meetings, the latest first. */
  calls?: [place: string, choices: CallChoices][];
}

export const usePreferences = create<Preferences>()(
  persist(() => ({}), { name: 'mvm.preferences', storage: createJSONStorage(() => deviceStorage) }),
);

export const remember = (choices: Preferences): void => void usePreferences.setState(choices);
