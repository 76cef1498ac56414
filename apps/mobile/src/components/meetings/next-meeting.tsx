import type { Meeting } from '@mvm/protocol';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '@/components/ui';
import { useMeetings } from '@/features/meetings/meetings';
import { meetingAt } from '@/features/meetings/order';
import { useOnline } from '@/hooks';
import { dateLocale } from '@/utils/date-locale';
import { formatStart } from '@/utils/format-time';

/** An ended meeting's main action: Meet again, or the way to the meeting that has its link already. */
export function NextMeeting({ after: { id, code } }: { after: Meeting }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const next = meetingAt(useMeetings().data ?? [], code);

  if (!next || next.state === 'ended') {
    const again = () => navigation.navigate('MeetAgain', { id: next?.id ?? id });
    return <Button icon="repeat" label={t('again.title')} disabled={!online} onPress={again} />;
  }
  return (
    <>
      {next.startAt && (
        <Text variant="note" color="muted" className="text-center">
          {t('meeting.next', { time: formatStart(next.startAt, dateLocale(i18n.language)) })}
        </Text>
      )}
      <Button label={t('again.openNext')} onPress={() => navigation.navigate('MeetingDetail', { id: next.id })} />
    </>
  );
}
