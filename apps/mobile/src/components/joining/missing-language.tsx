import { LANGUAGES, MAX_MEETING_LANGUAGES, type LanguageCode } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { missingLanguage } from '@/features/joining/caption-language';
import { usePreferences } from '@/state/preferences';

export function MissingLanguage({ offered }: { offered: readonly LanguageCode[] }) {
  const { t } = useTranslation();
  // It may be changed on this very screen, to a language that the meeting has.
  usePreferences(({ interfaceLanguage }) => interfaceLanguage);
  const missing = missingLanguage(offered);
  if (!missing) return null;
  const key = offered.length < MAX_MEETING_LANGUAGES ? 'join.lacksLanguage' : 'join.lacksLanguageFull';
  return <Banner icon="language-outline" message={t(key, { language: LANGUAGES[missing].nativeName })} />;
}
