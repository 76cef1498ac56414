import { languageOfTag, type LanguageCode } from '@mvm/protocol';
import { getLocales } from 'expo-localization';

/** The supported languages that the device is set to, the most wanted first. */
export const deviceLanguages = (): LanguageCode[] =>
  getLocales().flatMap(({ languageTag }) => languageOfTag(languageTag) ?? []);
