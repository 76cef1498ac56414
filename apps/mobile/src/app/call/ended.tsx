import { clockTime } from '@mvm/protocol/transcript';
import { mayRemoveFile, type Meeting } from '@mvm/protocol';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CaptionLanguagePicker } from '@/components/captions/caption-language-picker';
import { ChineseScriptChoice } from '@/components/captions/chinese-script-choice';
import { TranscribingBanner } from '@/components/captions/transcribing-banner';
import { KeptFiles } from '@/components/files/kept-files';
import { KeptNote } from '@/components/note/kept-note';
import { UnsavedNote } from '@/components/note/unsaved-note';
import { Button, Card, Notice, Screen, Text, type IconName } from '@/components/ui';
import { useCall, useCallSession } from '@/features/call/hooks/use-call';
import { useSaveTranscript } from '@/features/captions/hooks/use-save-transcript';
import { useStillTranscribing } from '@/features/captions/hooks/use-still-transcribing';
import type { Outcome, Over, Seat } from '@/features/call/state/call-state';
import { namesOf } from '@/features/call/state/roster';

const VIEWS: Record<Outcome, { icon: IconName; canReturn: boolean }> = {
  ended: { icon: 'checkmark-done-outline', canReturn: false },
  left: { icon: 'exit-outline', canReturn: true },
  removed: { icon: 'person-remove-outline', canReturn: false },
  declined: { icon: 'ban-outline', canReturn: false },
  barred: { icon: 'ban-outline', canReturn: false },
  replaced: { icon: 'swap-horizontal-outline', canReturn: true },
  refused: { icon: 'lock-closed-outline', canReturn: true },
  deleted: { icon: 'trash-outline', canReturn: false },
  cancelled: { icon: 'close-circle-outline', canReturn: false },
  rehearsal: { icon: 'calendar-outline', canReturn: false },
};

function SaveTranscript({ meeting }: { meeting: Meeting }) {
  const { t } = useTranslation('captions');
  const save = useSaveTranscript(meeting, 'txt');
  return <Button icon="download-outline" label={t('ended.save')} busy={save.busy} onPress={save.run} />;
}

function StillTranscribing({ meeting }: { meeting: Meeting }) {
  return useStillTranscribing(meeting.id) && <TranscribingBanner />;
}

function TranscriptOptions({ meeting }: { meeting: Meeting }) {
  const { t } = useTranslation('captions');
  const save = useSaveTranscript(meeting, 'vtt');
  return (
    <Card className="gap-3 pb-2">
      <CaptionLanguagePicker label={t('save.language')} languages={meeting.languages} />
      <ChineseScriptChoice />
      <Button compact variant="plain" icon="film-outline" label={t('save.vtt')} busy={save.busy} onPress={save.run} />
    </Card>
  );
}

/** Someone who left early can't read the note, which has gone on changing without them. */
function KeptRecords({ seat: { meeting, self, token }, withNote }: { seat: Seat; withNote: boolean }) {
  const { t } = useTranslation('call');
  const { server } = useCallSession().entry;
  const names = useCall(({ participants }) => namesOf(participants));
  const access = useMemo(() => ({ server, meetingId: meeting.id, token }), [server, meeting.id, token]);
  return (
    <>
      {withNote && <KeptNote access={access} title={meeting.title} />}
      <KeptFiles
        access={access}
        nameOf={(id) => names.get(id) ?? t('people.unknown')}
        mayRemove={(file) => mayRemoveFile(file, self)}
      />
    </>
  );
}

interface Props {
  phase: Over;
  onExit: () => void;
}

export function EndedScreen({ phase: { outcome, attended }, onExit }: Props) {
  const { t } = useTranslation('captions');
  const { call, entry } = useCallSession();
  const { icon, canReturn } = VIEWS[outcome];
  // Someone who was never in the meeting is told that they came too late.
  const view = outcome === 'ended' && !attended ? 'missed' : outcome;
  const hint = view === 'declined' || view === 'barred' ? 'removed' : view;

  return (
    <Screen
      title={entry.preview.title}
      footer={
        <>
          {attended && <SaveTranscript meeting={attended.seat.meeting} />}
          {canReturn && (
            <Button
              variant={attended ? 'outline' : 'solid'}
              label={t('ended.rejoin')}
              onPress={() => call.comeBack()}
            />
          )}
          <Button variant={attended && canReturn ? 'plain' : 'outline'} label={t('ended.home')} onPress={onExit} />
        </>
      }
    >
      <Notice icon={icon} title={t(`outcome.${view}`)} message={t(`outcome.${hint}Hint`)}>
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
      {attended && outcome === 'ended' && <StillTranscribing meeting={attended.seat.meeting} />}
      <UnsavedNote />
      {attended && <TranscriptOptions meeting={attended.seat.meeting} />}
      {attended && <KeptRecords seat={attended.seat} withNote={outcome === 'ended'} />}
    </Screen>
  );
}
