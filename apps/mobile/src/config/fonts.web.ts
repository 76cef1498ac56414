import regular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import semibold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import bold from '@fontsource/inter/files/inter-latin-700-normal.woff2';

export const FONT_FAMILY = 'Inter, system-ui, sans-serif';

// `swap` draws text in the system's font at once, so nobody waits for these.
for (const [weight, url] of Object.entries({ 400: regular, 600: semibold, 700: bold })) {
  document.fonts.add(new FontFace('Inter', `url(${url})`, { weight, display: 'swap' }));
}
