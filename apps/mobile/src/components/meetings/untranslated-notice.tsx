import { LANGUAGES, type LanguageCode } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useUntranslated } from '@/features/meetings/use-untranslated';

/** Names the languages as the picker above it does. It blocks nothing, as the translator may come before the meeting. */
export function UntranslatedNotice({ languages }: { languages: LanguageCode[] }) {
  const { t } = useTranslation();
  const lines = useUntranslated(languages).map(({ from, to }) =>
    from
      ? t('meetingForm.untranslatedPair', { from: LANGUAGES[from].nativeName, to: LANGUAGES[to].nativeName })
      : t('meetingForm.untranslatedInto', { to: LANGUAGES[to].nativeName }),
  );
  if (lines.length === 0) return null;
  const message = [t('meetingForm.untranslated'), ...lines, t('meetingForm.untranslatedOutcome')].join('\n');
  return <Banner status="muted" message={message} />;
}
