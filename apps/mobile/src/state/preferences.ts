import type { LanguageCode } from '@mvm/protocol';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Scheme } from '@/config/theme';
import { deviceStorage } from '@/services/storage';

/** Kept on this device only. What is absent follows the device, or the build. */
export interface Preferences {
  displayName?: string;
  captionLanguage?: LanguageCode;
  interfaceLanguage?: LanguageCode;
  theme?: Scheme;
  server?: string;
}

export const usePreferences = create<Preferences>()(
  persist(() => ({}), { name: 'mvm.preferences', storage: createJSONStorage(() => deviceStorage) }),
);

export const remember = (choices: Preferences): void => void usePreferences.setState(choices);
