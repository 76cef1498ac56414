/** Not from expo-localization, which also works out each locale's number formats, while the Join form waits. */
export const deviceTags = (): readonly string[] => navigator.languages;
