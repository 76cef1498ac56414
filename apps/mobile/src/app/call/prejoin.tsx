import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LackedLanguage } from '@/components/call/ask-for-language';
import { DeviceCheck } from '@/components/call/device-check';
import { CaptionLanguagePicker } from '@/components/captions/caption-language-picker';
import { ChineseScriptChoice } from '@/components/captions/chinese-script-choice';
import { Form, TextField } from '@/components/form';
import { TranscriptNotice } from '@/components/joining/transcript-notice';
import { FailureBanner } from '@/components/meetings/failure-banner';
import { Button, Screen } from '@/components/ui';
import { useCallSession } from '@/features/call/hooks/use-call';
import { useMeetingLanguages } from '@/features/call/hooks/use-language-wish';
import { usePrejoin } from '@/features/call/hooks/use-prejoin';
import type { Phase } from '@/features/call/state/call-state';
import { useLargeText } from '@/hooks';

const LABELS = { with_devices: 'prejoin.join', listening: 'prejoin.listen', reading: 'app:join.read' } as const;

interface Props {
  phase: Extract<Phase, { name: 'prejoin' | 'joining' }>;
  onBack: () => void;
}

export function PrejoinScreen({ phase, onBack }: Props) {
  const { t } = useTranslation(['call', 'app']);
  const { preview, asksName, purpose } = useCallSession().entry;
  const languages = useMeetingLanguages();
  const { form, ways, join } = usePrejoin();
  const [fullest, ...lesser] = ways;
  const stacked = useLargeText();
  const joining = phase.name === 'joining';

  return (
    <Screen
      title={preview.title}
      onBack={onBack}
      footer={
        <>
          {'failure' in phase && <FailureBanner error={phase.failure} />}
          <Button label={t(LABELS[fullest])} busy={joining} onPress={() => join(fullest)} />
          <View className={stacked ? '' : 'flex-row justify-center'}>
            {lesser.map((way) => (
              <Button
                key={way}
                compact
                variant="plain"
                className="shrink"
                label={t(LABELS[way])}
                disabled={joining}
                onPress={() => join(way)}
              />
            ))}
          </View>
        </>
      }
    >
      {/* First, so that nobody can join without having had it in view. */}
      <TranscriptNotice />
      {!purpose && <DeviceCheck />}
      {asksName && (
        <Form value={form}>
          <TextField
            name="displayName"
            label={t('app:join.name')}
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
            enterKeyHint="done"
          />
        </Form>
      )}
      <CaptionLanguagePicker languages={languages} />
      <LackedLanguage />
      <ChineseScriptChoice />
    </Screen>
  );
}
