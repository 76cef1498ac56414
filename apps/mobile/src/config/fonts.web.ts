import cyrillic400 from '@fontsource/inter/files/inter-cyrillic-400-normal.woff2';
import cyrillic600 from '@fontsource/inter/files/inter-cyrillic-600-normal.woff2';
import cyrillic700 from '@fontsource/inter/files/inter-cyrillic-700-normal.woff2';
import cyrillicExt400 from '@fontsource/inter/files/inter-cyrillic-ext-400-normal.woff2';
import cyrillicExt600 from '@fontsource/inter/files/inter-cyrillic-ext-600-normal.woff2';
import cyrillicExt700 from '@fontsource/inter/files/inter-cyrillic-ext-700-normal.woff2';
import latin400 from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import latin600 from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import latin700 from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import latinExt400 from '@fontsource/inter/files/inter-latin-ext-400-normal.woff2';
import latinExt600 from '@fontsource/inter/files/inter-latin-ext-600-normal.woff2';
import latinExt700 from '@fontsource/inter/files/inter-latin-ext-700-normal.woff2';
import vietnamese400 from '@fontsource/inter/files/inter-vietnamese-400-normal.woff2';
import vietnamese600 from '@fontsource/inter/files/inter-vietnamese-600-normal.woff2';
import vietnamese700 from '@fontsource/inter/files/inter-vietnamese-700-normal.woff2';
import RANGES from '@fontsource/inter/unicode.json';

const FONT = { fontFamily: 'Inter, system-ui, sans-serif' };

/** A browser finds a font for any other script by itself, from the text's `lang`. */
export const useFont = () => FONT;

/** Latin and Cyrillic whole, so that no word mixes two faces. Where ranges overlap, the later one is used. */
const PARTS = [
  [RANGES['cyrillic-ext'], { 400: cyrillicExt400, 600: cyrillicExt600, 700: cyrillicExt700 }],
  [RANGES.cyrillic, { 400: cyrillic400, 600: cyrillic600, 700: cyrillic700 }],
  [RANGES['latin-ext'], { 400: latinExt400, 600: latinExt600, 700: latinExt700 }],
  [RANGES.vietnamese, { 400: vietnamese400, 600: vietnamese600, 700: vietnamese700 }],
  [RANGES.latin, { 400: latin400, 600: latin600, 700: latin700 }],
] as const;

// A part is fetched only once a text needs it. `swap` draws that in the system's font meanwhile.
for (const [unicodeRange, files] of PARTS) {
  for (const [weight, url] of Object.entries(files)) {
    document.fonts.add(new FontFace('Inter', `url(${url})`, { weight, unicodeRange, display: 'swap' }));
  }
}
