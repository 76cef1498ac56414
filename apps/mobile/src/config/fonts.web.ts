import regular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import semibold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import bold from '@fontsource/inter/files/inter-latin-700-normal.woff2';

const FONT = { fontFamily: 'Inter, system-ui, sans-serif' };

/** A browser finds a font for Japanese or Chinese by itself, from the text's `lang`. */
export const useFont = () => FONT;

// `swap` draws text in the system's font at once, so nobody waits for these.
for (const [weight, url] of Object.entries({ 400: regular, 600: semibold, 700: bold })) {
  document.fonts.add(new FontFace('Inter', `url(${url})`, { weight, display: 'swap' }));
}
