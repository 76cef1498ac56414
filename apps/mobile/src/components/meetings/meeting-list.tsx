import { formatCode, type Meeting } from '@mvm/protocol';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePreloadCall } from '@/app/lazy-call';
import { Banner, Card, FirstRows, Icon, Notice, Spinner, Text, Touchable } from '@/components/ui';
import { useMeetings } from '@/features/meetings/meetings';
import { orderMeetings } from '@/features/meetings/order';
import { useErrorText, useOnline } from '@/hooks';
import { useSession } from '@/state/session';
import { MeetingSummary } from './meeting-summary';

export function MeetingList() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const signedIn = useSession() !== undefined;
  const online = useOnline();
  const { data, dataUpdatedAt, error, isLoading, refetch } = useMeetings();
  const { upcoming, ended } = useMemo(() => orderMeetings(data ?? [], dataUpdatedAt), [data, dataUpdatedAt]);
  // Only a retry that was asked for shows its progress.
  const retry = useMutation({ mutationFn: () => refetch() });
  // A host's screens come with the call's code, and a listed meeting must open even after the network has gone.
  usePreloadCall(data !== undefined);

  if (isLoading) return <Spinner />;
  return (
    <>
      {retry.isPending && <Spinner />}
      {error && online && !retry.isPending && (
        <Banner
          status="error"
          message={errorText(error)}
          action={{ label: t('common.retry'), onPress: () => retry.mutate() }}
        />
      )}
      {(!signedIn || data?.length === 0) && (
        <Notice icon="calendar-clear-outline" title={t('home.empty')} message={t('home.emptyHint')} />
      )}
      <Section title={t('home.yours')} meetings={upcoming} />
      <Section title={t('home.past')} meetings={ended} />
    </>
  );
}

function Section({ title, meetings }: { title: string; meetings: Meeting[] }) {
  const navigation = useNavigation();
  if (meetings.length === 0) return null;
  return (
    <View className="gap-3 pt-3">
      <Text role="heading" aria-level={2} variant="label" color="muted">
        {title}
      </Text>
      <FirstRows of={meetings}>
        {(meeting) => (
          <Touchable key={meeting.id} onPress={() => navigation.navigate('MeetingDetail', { id: meeting.id })}>
            <Card className="gap-2">
              <MeetingSummary inList meeting={meeting} />
              <View className="flex-row items-center gap-2">
                <Icon name="keypad-outline" size={16} color="muted" />
                <Text variant="original" color="muted" className="flex-1">
                  {formatCode(meeting.code)}
                </Text>
                <Icon name="chevron-forward" size={18} color="muted" />
              </View>
            </Card>
          </Touchable>
        )}
      </FirstRows>
    </View>
  );
}
