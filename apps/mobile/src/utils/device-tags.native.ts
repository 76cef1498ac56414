import { getLocales } from 'expo-localization';

export const deviceTags = (): readonly string[] => getLocales().map(({ languageTag }) => languageTag);
