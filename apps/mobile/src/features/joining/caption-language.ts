import type { LanguageCode } from '@mvm/protocol';
import { remember, usePreferences } from '@/state/preferences';
import { deviceLanguages } from '@/utils/device-languages';

function knownLanguages(): LanguageCode[] {
  const { interfaceLanguage } = usePreferences.getState();
  return [...(interfaceLanguage ? [interfaceLanguage] : []), ...deviceLanguages()];
}

/** The language that this person most likely speaks. Unlike their last caption language, no meeting has narrowed it. */
export const ownLanguage = (): LanguageCode => knownLanguages()[0] ?? 'en';

/** The one among a meeting's languages that this person most likely reads. */
export function suggestCaptionLanguage(offered: readonly LanguageCode[]): LanguageCode {
  const { captionLanguage: picked, pickedAmong = [] } = usePreferences.getState();
  const known = knownLanguages().find((code) => offered.includes(code));
  // A pick outranks one of their own languages only if that one was on offer then too.
  const stands = !known || pickedAmong.includes(known);
  const likely: (LanguageCode | undefined)[] = [stands ? picked : undefined, known, 'en', ...offered];
  return likely.find((code) => code && offered.includes(code)) ?? 'en';
}

export const rememberCaptionLanguage = (captionLanguage: LanguageCode, offered: readonly LanguageCode[]): void =>
  remember({ captionLanguage, pickedAmong: [...offered] });

/** This person's language, if it is known and the meeting lacks it. */
export function missingLanguage(offered: readonly LanguageCode[]): LanguageCode | undefined {
  const [own] = knownLanguages();
  return own && !offered.includes(own) ? own : undefined;
}
