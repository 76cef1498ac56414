import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choice, Text } from '@/components/ui';
import type { Repetition } from '@/features/meetings/use-meeting-form';

const REPETITIONS: Repetition[] = ['never', 'day', 'week'];

export function RepeatsField({ timeZone }: { timeZone: string }) {
  const { t } = useTranslation();
  const [{ value }, , { setValue }] = useField<Repetition>('repeats');
  const label = t('meetingForm.repeats');
  return (
    <View className="gap-2">
      <Text variant="label">{label}</Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {REPETITIONS.map((every) => (
          <Choice
            key={every}
            fills
            label={t(`meetingForm.repeats.${every}`)}
            chosen={every === value}
            onPress={() => void setValue(every)}
          />
        ))}
      </View>
      {value !== 'never' && (
        <Text variant="note" color="muted">
          {t('meetingForm.repeatsHint', { zone: timeZone.replaceAll('_', ' ') })}
        </Text>
      )}
    </View>
  );
}
