import { mayRemoveFile } from '@mvm/protocol';
import { clockTime } from '@mvm/protocol/transcript';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CaptionLanguagePicker } from '@/components/captions/caption-language-picker';
import { ChineseScriptChoice } from '@/components/captions/chinese-script-choice';
import { TranscribingBanner } from '@/components/captions/transcribing-banner';
import { KeptFiles } from '@/components/files/kept-files';
import { KeptNote } from '@/components/note/kept-note';
import { UnsavedNote } from '@/components/note/unsaved-note';
import { RecordLink } from '@/components/records/records-card';
import { SaveChoices, SaveTextButton } from '@/components/records/save-choices';
import { Button, Card, Notice, Screen, Text, type IconName } from '@/components/ui';
import { useCall, useCallSession } from '@/features/call/hooks/use-call';
import type { Outcome, Over, Seat } from '@/features/call/state/call-state';
import { namesOf } from '@/features/call/state/roster';
import { useStillTranscribing } from '@/features/captions/hooks/use-still-transcribing';
import { isGone, recordQuery } from '@/features/records/records';
import { useCallRecord } from '@/features/records/use-call-record';

const VIEWS: Record<Outcome, { icon: IconName; canReturn: boolean }> = {
  ended: { icon: 'checkmark-done-outline', canReturn: false },
  deleted: { icon: 'trash-outline', canReturn: false },
  cancelled: { icon: 'calendar-clear-outline', canReturn: false },
  rehearsal: { icon: 'calendar-outline', canReturn: false },
  left: { icon: 'exit-outline', canReturn: true },
  removed: { icon: 'person-remove-outline', canReturn: false },
  declined: { icon: 'ban-outline', canReturn: false },
  barred: { icon: 'ban-outline', canReturn: false },
  replaced: { icon: 'swap-horizontal-outline', canReturn: true },
  refused: { icon: 'lock-closed-outline', canReturn: true },
};

function SaveTranscript({ seat }: { seat: Seat }) {
  return <SaveTextButton {...useCallRecord(seat)} />;
}

function StillTranscribing({ seat }: { seat: Seat }) {
  return useStillTranscribing(seat.meeting.id) && <TranscribingBanner />;
}

/** Someone who left early can't read the note, which has gone on changing without them. */
function KeptRecord({ seat, withNote }: { seat: Seat; withNote: boolean }) {
  const { t } = useTranslation(['captions', 'call']);
  const record = useCallRecord(seat);
  const names = useCall(({ participants }) => namesOf(participants));
  const { meeting, self, projects } = seat;
  return (
    <>
      {!projects && (
        <Card className="pb-1 pt-1">
          <RecordLink id={meeting.id} kind="transcript" />
        </Card>
      )}
      <Card className="gap-4 pb-2">
        <CaptionLanguagePicker label={t('save.language')} languages={meeting.languages} />
        <ChineseScriptChoice />
        <SaveChoices {...record} />
      </Card>
      {withNote && <KeptNote access={record.access} />}
      <KeptFiles
        access={record.access}
        nameOf={(id) => names.get(id) ?? t('call:people.unknown')}
        mayRemove={(file) => mayRemoveFile(file, self)}
      />
    </>
  );
}

/** The screen may be open for a day, or be reloaded after the host has deleted the meeting. */
function useIsRecordGone(seat: Seat | undefined): boolean {
  const { server } = useCallSession().entry;
  return isGone(useQuery(recordQuery(seat && { server, meetingId: seat.meeting.id, token: seat.token })).error);
}

interface Props {
  phase: Over;
  onExit: () => void;
}

export function EndedScreen({ phase: { outcome, attended }, onExit }: Props) {
  const { t } = useTranslation(['captions', 'records']);
  const { call, entry } = useCallSession();
  const gone = useIsRecordGone(attended?.seat);
  const seat = gone ? undefined : attended?.seat;
  const { icon, canReturn } = VIEWS[outcome];
  // Someone who was never in the meeting is told that they came too late.
  const view = outcome === 'ended' && !attended ? 'missed' : outcome;
  const hint = view === 'declined' || view === 'barred' ? 'removed' : view;

  return (
    <Screen
      title={entry.preview.title}
      footer={
        <>
          {seat && <SaveTranscript seat={seat} />}
          {canReturn && (
            <Button variant={seat ? 'outline' : 'solid'} label={t('ended.rejoin')} onPress={() => call.comeBack()} />
          )}
          <Button variant={seat && canReturn ? 'plain' : 'outline'} label={t('ended.home')} onPress={onExit} />
        </>
      }
    >
      <Notice
        icon={icon}
        title={t(`outcome.${view}`)}
        message={gone ? t('records:gone.since') : t(`outcome.${hint}Hint`)}
      >
        {attended && (
          <View className="flex-row flex-wrap items-baseline justify-center gap-x-2">
            <Text variant="note" color="muted">
              {t('ended.duration')}
            </Text>
            <Text testID="duration" variant="subtitle">
              {clockTime(attended.durationMs)}
            </Text>
          </View>
        )}
      </Notice>
      {seat && outcome === 'ended' && <StillTranscribing seat={seat} />}
      <UnsavedNote />
      {seat && <KeptRecord seat={seat} withNote={outcome === 'ended'} />}
    </Screen>
  );
}
