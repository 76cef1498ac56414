import { useTranslation } from 'react-i18next';
import { MeetingSummary } from '@/components/meetings/meeting-summary';
import { WithMeeting } from '@/components/meetings/with-meeting';

export function TermsScreen({ meetingId }: { meetingId: string }) {
  const { t } = useTranslation();
  return (
    <WithMeeting id={meetingId} title={t('detail.terms')}>
      {(meeting) => <MeetingSummary meeting={meeting} />}
    </WithMeeting>
  );
}
