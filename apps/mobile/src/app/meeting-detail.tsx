import type { Meeting } from '@mvm/protocol';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteDialog } from '@/components/meetings/delete-dialog';
import { FailureBanner } from '@/components/meetings/failure-banner';
import { MeetingSummary } from '@/components/meetings/meeting-summary';
import { NextMeeting } from '@/components/meetings/next-meeting';
import { TermsLink } from '@/components/meetings/terms-link';
import { WithMeeting } from '@/components/meetings/with-meeting';
import { RecordsCard } from '@/components/records/records-card';
import { Banner, BarText, Button, IconButton, Screen } from '@/components/ui';
import { Invitation } from '@/features/invitations';
import { useStartMeeting } from '@/features/meetings/use-start-meeting';
import { useGoBack, useOnline } from '@/hooks';
import type { ScreenProps } from './navigation/routes';

export function MeetingDetailScreen({ route }: ScreenProps<'MeetingDetail'>) {
  const { t } = useTranslation();
  return (
    <WithMeeting id={route.params.id} title={t('detail.title')}>
      {(meeting) => <MeetingDetail key={meeting.id} meeting={meeting} />}
    </WithMeeting>
  );
}

function MeetingDetail({ meeting }: { meeting: Meeting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const offline = !useOnline();
  const start = useStartMeeting(meeting);
  const [deleting, setDeleting] = useState(false);
  const { id, state } = meeting;

  const actions = (
    <>
      {state !== 'ended' && (
        <IconButton
          icon="create-outline"
          label={t('detail.edit')}
          disabled={offline}
          onPress={() => navigation.navigate('EditMeeting', { id })}
        />
      )}
      {state !== 'live' && (
        <IconButton
          icon="trash-outline"
          label={t('detail.delete')}
          disabled={offline}
          onPress={() => setDeleting(true)}
        />
      )}
    </>
  );
  const footer =
    state === 'ended' ? (
      <NextMeeting after={meeting} />
    ) : (
      <>
        <FailureBanner error={start.error} onSignIn={start.reset} />
        <Button
          icon="videocam-outline"
          label={t(state === 'live' ? 'detail.rejoin' : 'detail.start')}
          disabled={offline}
          busy={start.isPending}
          onPress={() => start.mutate()}
        />
      </>
    );

  return (
    <Screen title={t('detail.title')} onBack={goBack} actions={actions} footer={footer}>
      {offline && <Banner status="muted" icon="cloud-offline-outline" message={t('home.offline')} />}
      <MeetingSummary meeting={meeting} />
      {state === 'ended' ? (
        <RecordsCard meeting={meeting} />
      ) : (
        <BarText>
          <Invitation meeting={meeting} />
        </BarText>
      )}
      {state !== 'ended' && <TermsLink meetingId={id} />}
      {deleting && <DeleteDialog meeting={meeting} onClose={() => setDeleting(false)} onDeleted={goBack} />}
    </Screen>
  );
}
