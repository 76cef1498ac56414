import type { Meeting } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { Form, SubmitButton } from '@/components/form';
import { HostFormError } from '@/components/meetings/host-form-error';
import { StartTimeField } from '@/components/meetings/start-time-field';
import { WithMeeting } from '@/components/meetings/with-meeting';
import { Screen, Text } from '@/components/ui';
import { useMeetAgainForm } from '@/features/meetings/use-meet-again-form';
import { useGoBack } from '@/hooks';
import type { ScreenProps } from './navigation/routes';

export function MeetAgainScreen({ route, navigation }: ScreenProps<'MeetAgain'>) {
  const { t } = useTranslation();
  return (
    <WithMeeting id={route.params.id} title={t('again.title')}>
      {(meeting) => <MeetAgain meeting={meeting} onSaved={({ id }) => navigation.popTo('MeetingDetail', { id })} />}
    </WithMeeting>
  );
}

function MeetAgain({ meeting, onSaved }: { meeting: Meeting; onSaved: (next: Meeting) => void }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const form = useMeetAgainForm(meeting.id, onSaved);
  return (
    <Form value={form}>
      <Screen
        title={t('again.title')}
        onBack={goBack}
        footer={
          <>
            <HostFormError />
            <SubmitButton label={t('again.schedule')} />
          </>
        }
      >
        <Text role="heading" aria-level={2} variant="subtitle">
          {meeting.title}
        </Text>
        <Text color="muted">{t('again.intro')}</Text>
        <StartTimeField />
      </Screen>
    </Form>
  );
}
