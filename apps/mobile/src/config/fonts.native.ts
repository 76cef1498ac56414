/** Built into the app by expo-font's config plugin, so there is nothing to load. */
export const FONT_FAMILY = 'Inter';
