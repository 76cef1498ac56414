import type { LanguageCode } from '@mvm/protocol';
import { usePreferences } from '@/state/preferences';
import { deviceLanguages } from '@/utils/device-languages';

/** The one among a meeting's languages that this person most likely reads. */
export function suggestCaptionLanguage(offered: LanguageCode[]): LanguageCode {
  const { captionLanguage, interfaceLanguage } = usePreferences.getState();
  const likely = [captionLanguage, interfaceLanguage, ...deviceLanguages(), ...offered];
  return likely.find((code) => code && offered.includes(code)) ?? 'en';
}

/** The language that this person most likely speaks. Unlike their last caption language, no meeting has narrowed it. */
export const ownLanguage = (): LanguageCode =>
  usePreferences.getState().interfaceLanguage ?? deviceLanguages()[0] ?? 'en';
