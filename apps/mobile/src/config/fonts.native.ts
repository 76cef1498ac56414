import type { TextStyle } from 'react-native';
import { create } from 'zustand';
import { i18n } from './i18n';

type Font = Pick<TextStyle, 'fontFamily' | 'includeFontPadding'>;

const INTER: Font = { fontFamily: 'Inter' };
// Android would pad a field to the height of Noto's tallest glyph, which is nearly three rows.
const noto = (region: string): Font => ({ fontFamily: `Noto Sans ${region}`, includeFontPadding: false });

/** These share characters but draw them differently, and React Native can't tell the system a text's language. */
const BY_LANGUAGE: Partial<Record<string, Font>> = {
  ja: noto('JP'),
  zh: noto('SC'),
  'zh-Hans': noto('SC'),
  'zh-Hant': noto('TC'),
};

// Lighter than `useTranslation`, as every text asks.
const useInterfaceLanguage = create(() => i18n.language);
i18n.on('languageChanged', (language) => useInterfaceLanguage.setState(language));

/** One of the fonts that `plugins/with-fonts.ts` builds in, for text in this language or else the interface's. */
export const useFont = (language?: string): Font =>
  useInterfaceLanguage((usual) => BY_LANGUAGE[language ?? usual] ?? INTER);
