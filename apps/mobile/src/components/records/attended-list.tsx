import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text, Touchable } from '@/components/ui';
import type { Attended } from '@/features/records/attended';
import { useRecord } from '@/features/records/use-record';
import { dateLocale } from '@/utils/date-locale';
import { formatStart } from '@/utils/format-time';

function AttendedRow({ id, title, joinedAt }: Attended) {
  const { t, i18n } = useTranslation('records');
  const navigation = useNavigation();
  const record = useRecord(id);
  if (record.name === 'gone') return null;
  return (
    <Touchable onPress={() => navigation.navigate('Records', { id, kind: 'record' })}>
      <Card className="flex-row items-center gap-3">
        <View className="flex-1 gap-1">
          <Text variant="strong" numberOfLines={2}>
            {record.name === 'kept' ? record.meeting.title : title}
          </Text>
          <Text variant="original" color="muted">
            {formatStart(joinedAt, dateLocale(i18n.language))}
          </Text>
          <Text variant="label" color="primary">
            {t('attended.open')}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Card>
    </Touchable>
  );
}

export function AttendedList({ meetings }: { meetings: Attended[] }) {
  const { t } = useTranslation('records');
  return (
    <View className="gap-3 pt-3">
      <Text role="heading" aria-level={2} variant="label" color="muted">
        {t('attended.title')}
      </Text>
      {meetings.map((meeting) => (
        <AttendedRow key={meeting.id} {...meeting} />
      ))}
    </View>
  );
}
