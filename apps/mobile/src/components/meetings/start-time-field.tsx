import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '@/components/form';
import { DateTimeInput } from '@/components/form/date-time-input';
import { IconButton, Text } from '@/components/ui';

export function StartTimeField() {
  const { t } = useTranslation();
  const [{ value }, { touched, error }, { setValue }] = useField<string>('startAt');
  const label = t('meetingForm.startAt');

  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View className="flex-row items-center gap-2">
        <DateTimeInput label={label} value={value} onChange={(next) => void setValue(next)} />
        {value !== '' && (
          <IconButton icon="close" label={t('meetingForm.clearStart')} onPress={() => void setValue('')} />
        )}
      </View>
      {touched && error !== undefined && <FieldError message={error} />}
    </View>
  );
}
