import type { Meeting } from '@mvm/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeptFiles } from '@/components/files/kept-files';
import { WithMeeting } from '@/components/meetings/with-meeting';
import { KeptNote } from '@/components/note/kept-note';
import { Fetched } from '@/components/records/fetched';
import { KeptTranscript } from '@/components/records/kept-transcript';
import { RecordsGone } from '@/components/records/records-card';
import { Notice, Screen } from '@/components/ui';
import { namesOf } from '@/features/call/state/roster';
import type { MemberAccess } from '@/features/meetings/member-access';
import type { RecordKind } from '@/features/records/kinds';
import { useKeptLines, useKeptParticipants } from '@/features/records/records';
import { useKeptUntil } from '@/features/records/use-kept-until';
import { useGoBack } from '@/hooks';
import { useSession } from '@/state/session';

interface Props {
  meeting: Meeting;
  access: MemberAccess;
}

/** The transcript, or the note and files, of one of the host's ended meetings. */
export function RecordsScreen({ meetingId, kind }: { meetingId: string; kind: RecordKind }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const session = useSession();
  const title = t(`records.kind.${kind}`);
  const View = kind === 'transcript' ? Transcript : NoteAndFiles;

  return (
    // The key takes what was on show away with the session.
    <WithMeeting key={session?.token} id={meetingId} title={title}>
      {(meeting) => (
        <Screen title={title} onBack={goBack} scroll={kind === 'shared'}>
          <WhileKept meeting={meeting}>
            {session && <View meeting={meeting} access={{ server: session.server, token: session.token, meetingId }} />}
          </WhileKept>
        </Screen>
      )}
    </WithMeeting>
  );
}

function WhileKept({ meeting, children }: { meeting: Meeting; children: ReactNode }) {
  const { t } = useTranslation();
  const keptUntil = useKeptUntil(meeting);
  if (meeting.state !== 'ended') return <Notice icon="time-outline" title={t('records.notEnded')} />;
  return keptUntil ? children : <RecordsGone />;
}

function WithNames({ id, children }: { id: string; children: (nameOf: (id: string) => string) => ReactNode }) {
  const { t } = useTranslation('captions');
  return (
    <Fetched query={useKeptParticipants(id)}>
      {(roster) => children((participantId) => namesOf(roster).get(participantId) ?? t('captions.unknownSpeaker'))}
    </Fetched>
  );
}

function Transcript({ meeting }: Props) {
  return (
    <Fetched query={useKeptLines(meeting.id)}>
      {(kept) => (
        <WithNames id={meeting.id}>
          {(nameOf) => <KeptTranscript meeting={meeting} {...kept} nameOf={nameOf} />}
        </WithNames>
      )}
    </Fetched>
  );
}

function NoteAndFiles({ meeting, access }: Props) {
  return (
    <WithNames id={meeting.id}>
      {(nameOf) => (
        <>
          <KeptNote access={access} title={meeting.title} />
          <KeptFiles access={access} nameOf={nameOf} mayRemove={() => true} />
        </>
      )}
    </WithNames>
  );
}

export { RecordsCard as HostRecord } from '@/components/records/records-card';
export { AttendedList } from '@/components/records/attended-list';
