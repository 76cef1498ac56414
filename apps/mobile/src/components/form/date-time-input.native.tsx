import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { dateLocale } from '@/utils/date-locale';
import { formatStart } from '@/utils/format-time';
import type { DateTimeInputProps } from './date-time-props';
import { useInputStyle } from './use-input-style';

function nextHour(): Date {
  const date = new Date();
  date.setHours(date.getHours() + 1, 0, 0, 0);
  return date;
}

export function DateTimeInput({ label, value, onChange }: DateTimeInputProps) {
  const { t, i18n } = useTranslation();
  const box = useInputStyle();
  const report = (_: unknown, date: Date) => onChange(date.toISOString());

  if (Platform.OS === 'ios' && value) {
    return (
      <View className="min-h-12 flex-1 items-start justify-center">
        <DateTimePicker
          accessibilityLabel={label}
          mode="datetime"
          locale={dateLocale(i18n.language)}
          value={new Date(value)}
          onValueChange={report}
        />
      </View>
    );
  }

  const pick = () => {
    const start = value ? new Date(value) : nextHour();
    if (Platform.OS === 'ios') {
      onChange(start.toISOString());
      return;
    }
    // Android has one dialog for the day and another for the time.
    DateTimePickerAndroid.open({
      mode: 'date',
      value: start,
      onValueChange: (_, day) => DateTimePickerAndroid.open({ mode: 'time', value: day, onValueChange: report }),
    });
  };
  const shown = value ? formatStart(value, dateLocale(i18n.language)) : t('meetingForm.pickStart');

  return (
    <Touchable aria-label={label} aria-valuetext={shown} onPress={pick} className="flex-1 justify-center" style={box}>
      <Text color={value ? 'text' : 'muted'}>{shown}</Text>
    </Touchable>
  );
}
