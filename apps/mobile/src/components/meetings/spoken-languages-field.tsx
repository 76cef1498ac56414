import { LANGUAGE_CODES, MAX_MEETING_LANGUAGES, type LanguageCode } from '@mvm/protocol';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '@/components/form';
import { LanguagePicker } from '@/components/ui';
import { UntranslatedNotice } from './untranslated-notice';

/** `onLimit` hears, at each tap, whether the tap was blocked for adding one language too many. */
export function SpokenLanguagesField({ onLimit }: { onLimit: (blocked: boolean) => void }) {
  const { t } = useTranslation();
  const [{ value }, { touched, error }, { setValue }] = useField<LanguageCode[]>('languages');

  function toggle(language: LanguageCode) {
    const next = value.includes(language) ? value.filter((code) => code !== language) : [...value, language];
    const blocked = next.length > MAX_MEETING_LANGUAGES;
    onLimit(blocked);
    if (!blocked) void setValue(next);
  }

  return (
    <View className="gap-2">
      <LanguagePicker
        label={t('meetingForm.languages')}
        hint={t('meetingForm.languagesHint', { max: MAX_MEETING_LANGUAGES })}
        languages={LANGUAGE_CODES}
        value={value}
        onPick={toggle}
      />
      <UntranslatedNotice languages={value} />
      {touched && error !== undefined && <FieldError message={error} />}
    </View>
  );
}
