import type { LanguageCode } from '@mvm/protocol';
import { usePreferences } from '@/state/preferences';
import { deviceLanguages } from '@/utils/device-languages';

/** The one among a meeting's languages that this person most likely reads. */
export function suggestCaptionLanguage(offered: LanguageCode[]): LanguageCode {
  const { captionLanguage, interfaceLanguage } = usePreferences.getState();
  const likely = [captionLanguage, interfaceLanguage, ...deviceLanguages(), ...offered];
  return likely.find((code) => code && offered.includes(code)) ?? 'en';
}
