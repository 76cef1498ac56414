import { LANGUAGE_CODES, MAX_MEETING_LANGUAGES, type LanguageCode } from '@mvm/protocol';
import { useNavigation } from '@react-navigation/native';
import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '@/components/form';
import { Banner, LanguagePicker } from '@/components/ui';

export function SpokenLanguagesField() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ value }, { touched, error }, { setValue }] = useField<LanguageCode[]>('languages');
  const [blocked, setBlocked] = useState(false);

  function toggle(language: LanguageCode) {
    const next = value.includes(language) ? value.filter((code) => code !== language) : [...value, language];
    const tooMany = next.length > MAX_MEETING_LANGUAGES;
    setBlocked(tooMany);
    if (!tooMany) void setValue(next);
  }

  return (
    <View className="gap-2">
      <LanguagePicker
        label={t('meetingForm.languages')}
        hint={blocked ? undefined : t('meetingForm.languagesHint', { max: MAX_MEETING_LANGUAGES })}
        languages={LANGUAGE_CODES}
        value={value}
        onPick={toggle}
      />
      {blocked && (
        <Banner
          message={t('error.too_many_languages')}
          action={{
            role: 'link',
            label: t('languageRequest.title'),
            onPress: () => navigation.navigate('RequestLanguage'),
          }}
        />
      )}
      {touched && error !== undefined && <FieldError message={error} />}
    </View>
  );
}
