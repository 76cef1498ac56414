import { mayRemoveFile } from '@mvm/protocol';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeptFiles } from '@/components/files/kept-files';
import { KeptNote } from '@/components/note/kept-note';
import { Fetched } from '@/components/records/fetched';
import { ForgetButton } from '@/components/records/forget-button';
import { KeptTranscript } from '@/components/records/kept-transcript';
import { RecordParts } from '@/components/records/records-card';
import { Banner, Button, Notice, Screen, Spinner, Text } from '@/components/ui';
import { CAN_CHANGE_SERVER } from '@/config/default-server';
import { namesOf } from '@/features/call/state/roster';
import type { MemberAccess } from '@/features/meetings/member-access';
import type { RecordKind } from '@/features/records/kinds';
import { useKeptLines, useKeptParticipants } from '@/features/records/records';
import { useAttendedMeeting, useRecord, type RecordState } from '@/features/records/use-record';
import { useGoBack } from '@/hooks';
import { useSession } from '@/state/session';
import { dateLocale } from '@/utils/date-locale';
import { formatStart } from '@/utils/format-time';

export { AttendedList } from '@/components/records/attended-list';

type Kept = Extract<RecordState, { name: 'kept' }>;

const PAGES = { record: FrontPage, transcript: Transcript, shared: NoteAndFiles };

/** One page of a meeting's record, for its host or for a guest who attended on this device. */
export function RecordsScreen({ meetingId, kind }: { meetingId: string; kind: RecordKind }) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  const record = useRecord(meetingId);
  const attended = useAttendedMeeting(meetingId);
  const guest = kind === 'record' && attended;
  const Page = PAGES[kind];
  const rejoin = guest && record.name === 'kept' && record.meeting.state === 'live' && (
    <Button
      label={t('record.rejoin')}
      onPress={() =>
        navigation.navigate('JoinLink', { code: guest.code, server: CAN_CHANGE_SERVER ? guest.server : undefined })
      }
    />
  );

  return (
    <Screen
      title={t(`kind.${kind}`)}
      onBack={useGoBack()}
      actions={guest && <ForgetButton id={meetingId} />}
      footer={rejoin}
      scroll={kind !== 'transcript'}
    >
      {record.name === 'gone' && <Gone />}
      {record.name === 'asking' && <Fetched query={record.query}>{() => <Spinner />}</Fetched>}
      {record.name === 'kept' && <Page {...record} />}
    </Screen>
  );
}

function Gone() {
  const { t } = useTranslation(['records', 'app']);
  const navigation = useNavigation();
  const signedIn = useSession() !== undefined;
  return (
    <Notice icon="time-outline" title={t('gone.title')} message={t('gone.hint')}>
      {!signedIn && (
        <Button compact variant="plain" label={t('gone.signIn')} onPress={() => navigation.navigate('SignIn')} />
      )}
    </Notice>
  );
}

function FrontPage({ access, meeting, keptUntil }: Kept) {
  const { t, i18n } = useTranslation('records');
  const { title, startedAt, createdAt, until } = meeting;
  return (
    <>
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="subtitle">
          {title}
        </Text>
        <Text variant="original" color="muted">
          {formatStart(startedAt ?? createdAt, dateLocale(i18n.language))}
        </Text>
      </View>
      {until && <Banner message={t('saved.untilLeaving')} />}
      <RecordParts access={access} meeting={meeting} keptUntil={keptUntil} />
    </>
  );
}

function WithNames(props: { access: MemberAccess; children: (nameOf: (id: string) => string) => ReactNode }) {
  const { t } = useTranslation('captions');
  return (
    <Fetched query={useKeptParticipants(props.access)}>
      {(roster) => props.children((id) => namesOf(roster).get(id) ?? t('captions.unknownSpeaker'))}
    </Fetched>
  );
}

function Transcript({ access, meeting }: Kept) {
  return (
    <Fetched query={useKeptLines(access)}>
      {(kept) => (
        <WithNames access={access}>
          {(nameOf) => <KeptTranscript access={access} meeting={meeting} {...kept} nameOf={nameOf} />}
        </WithNames>
      )}
    </Fetched>
  );
}

function NoteAndFiles({ access, meeting: { until, self } }: Kept) {
  return (
    <WithNames access={access}>
      {(nameOf) => (
        <>
          {!until && <KeptNote access={access} />}
          <KeptFiles access={access} nameOf={nameOf} mayRemove={(file) => !self || mayRemoveFile(file, self)} />
        </>
      )}
    </WithNames>
  );
}
