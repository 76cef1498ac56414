import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { deviceStorage } from '@/services/storage';
import { deviceTags } from '@/utils/device-tags';
import { scriptOfTags, type ChineseScript } from './chinese-script';
import type { TextSize } from './strip-layout';

/** How this device's owner likes to read captions. */
export interface CaptionPreferences {
  textSize: TextSize;
  showOriginal: boolean;
  /** What the strip has been dragged to. */
  stripRows?: number;
  /** While absent, it follows the device. */
  chineseScript?: ChineseScript;
}

export const useCaptionPreferences = create<CaptionPreferences>()(
  persist((): CaptionPreferences => ({ textSize: 'medium', showOriginal: true }), {
    name: 'mvm.captions',
    storage: createJSONStorage(() => deviceStorage),
  }),
);

export const rememberForCaptions = (choices: Partial<CaptionPreferences>): void =>
  void useCaptionPreferences.setState(choices);

const DEVICE_SCRIPT = scriptOfTags(deviceTags());

export const useChineseScript = (): ChineseScript =>
  useCaptionPreferences(({ chineseScript }) => chineseScript) ?? DEVICE_SCRIPT;
