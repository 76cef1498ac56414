import { clockTime } from '@mvm/protocol/transcript';
import type { Meeting } from '@mvm/protocol';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CaptionLanguagePicker } from '@/components/captions/caption-language-picker';
import { ChineseScriptChoice } from '@/components/captions/chinese-script-choice';
import { Button, Card, Notice, Screen, Text, type IconName } from '@/components/ui';
import { useCallSession } from '@/features/call/hooks/use-call';
import { useSaveTranscript } from '@/features/captions/hooks/use-save-transcript';
import type { Outcome, Phase } from '@/features/call/state/call-state';

const VIEWS: Record<Outcome, { icon: IconName; canReturn: boolean }> = {
  ended: { icon: 'checkmark-done-outline', canReturn: false },
  left: { icon: 'exit-outline', canReturn: true },
  removed: { icon: 'person-remove-outline', canReturn: false },
  replaced: { icon: 'swap-horizontal-outline', canReturn: true },
  refused: { icon: 'lock-closed-outline', canReturn: true },
};

function SaveTranscript({ meeting }: { meeting: Meeting }) {
  const { t } = useTranslation('captions');
  const save = useSaveTranscript(meeting, 'txt');
  return <Button icon="download-outline" label={t('ended.save')} busy={save.busy} onPress={save.run} />;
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

interface Props {
  phase: Extract<Phase, { name: 'over' }>;
  onExit: () => void;
}

export function EndedScreen({ phase: { outcome, attended }, onExit }: Props) {
  const { t } = useTranslation('captions');
  const { call, entry } = useCallSession();
  const { icon, canReturn } = VIEWS[outcome];
  // Someone who was never in the meeting is told that they came too late.
  const view = outcome === 'ended' && !attended ? 'missed' : outcome;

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
      <Notice icon={icon} title={t(`outcome.${view}`)} message={t(`outcome.${view}Hint`)}>
        {attended && (
          <View className="items-center pt-4">
            <Text variant="note" color="muted">
              {t('ended.duration')}
            </Text>
            <Text testID="duration" variant="title">
              {clockTime(attended.durationMs)}
            </Text>
          </View>
        )}
      </Notice>
      {attended && <TranscriptOptions meeting={attended.seat.meeting} />}
    </Screen>
  );
}
