import { LANGUAGES, type LanguageCode } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { languageName } from '@/features/languages/language-name';

/** For a sentence in the interface's language. The language's own name follows, for a guest who can't read that. */
export function useLanguageName(language: LanguageCode, { withOwn = false } = {}): string {
  const { i18n } = useTranslation();
  const { nativeName } = LANGUAGES[language];
  const name = languageName(language, i18n.language) ?? nativeName;
  return withOwn && name.toLowerCase() !== nativeName.toLowerCase() ? `${name} (${nativeName})` : name;
}
