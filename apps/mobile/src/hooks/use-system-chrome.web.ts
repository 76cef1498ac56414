import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import '@/config/page.css';
import { useTheme } from './use-theme';

/** Tells the browser our theme and language, for its scroll bars, date pickers, glyph shapes and screen readers. */
export function useSystemChrome(): void {
  const { scheme, colors } = useTheme();
  const { language } = useTranslation().i18n;

  useEffect(() => {
    const page = document.documentElement;
    page.lang = language;
    page.style.colorScheme = scheme;
    page.style.backgroundColor = colors.background;
    page.style.setProperty('--focus', colors.primary);
  }, [colors, language, scheme]);
}
