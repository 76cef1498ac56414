import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FieldError } from '@/components/form';
import { DateTimeInput } from '@/components/form/date-time-input';
import { IconButton, Text } from '@/components/ui';
import { useLargeText } from '@/hooks';

export function StartTimeField() {
  const { t } = useTranslation();
  const [{ value }, { touched, error }, { setValue }] = useField<string>('startAt');
  const stacked = useLargeText();
  const label = t('meetingForm.startAt');

  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View className={`gap-2 ${stacked ? 'items-end' : 'flex-row items-center'}`}>
        <View className={`flex-row ${stacked ? 'w-full' : 'flex-1'}`}>
          <DateTimeInput label={label} value={value} onChange={(next) => void setValue(next)} />
        </View>
        {value !== '' && (
          <IconButton icon="close" label={t('meetingForm.clearStart')} onPress={() => void setValue('')} />
        )}
      </View>
      {touched && error !== undefined && <FieldError message={error} />}
    </View>
  );
}
