import { MAX_MEETING_LANGUAGES, type LanguageCode } from '@mvm/protocol';
import { useNavigation } from '@react-navigation/native';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '@/components/form';
import { Button, LanguagePicker } from '@/components/ui';
import { useOfferedLanguages } from '@/features/languages/use-offered-languages';
import { UntranslatedNotice } from './untranslated-notice';

/** `onLimit` hears, at each tap, whether the tap was blocked for adding one language too many. */
export function SpokenLanguagesField({ onLimit }: { onLimit: (blocked: boolean) => void }) {
  const { t } = useTranslation();
  const [{ value }, { touched, error, initialValue = [] }, { setValue }] = useField<LanguageCode[]>('languages');
  const offered = useOfferedLanguages([...initialValue, ...value]);
  const navigation = useNavigation();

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
        languages={offered}
        value={value}
        onPick={toggle}
        whenMissing={
          <Button
            compact
            variant="outline"
            label={t('languageRequest.title')}
            onPress={() => navigation.navigate('RequestLanguage')}
          />
        }
      />
      <UntranslatedNotice languages={value} />
      {touched && error !== undefined && <FieldError message={error} />}
    </View>
  );
}
