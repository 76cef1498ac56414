import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CaptionLanguagePicker } from '@/components/call/caption-language-picker';
import { DeviceBanner } from '@/components/call/device-banner';
import { DevicePicker } from '@/components/call/device-picker';
import { DeviceToggle } from '@/components/call/device-toggle';
import { SelfPreview } from '@/components/call/self-preview';
import { Banner, Button, Icon, Screen, Text } from '@/components/ui';
import { useCallSession } from '@/features/call/hooks/use-call';
import type { Phase } from '@/features/call/state/call-state';
import { useErrorText } from '@/hooks';

const CONTROL = 52;

interface Props {
  phase: Extract<Phase, { name: 'prejoin' | 'joining' }>;
  onBack: () => void;
}

export function PrejoinScreen({ phase, onBack }: Props) {
  const { t } = useTranslation('call');
  const errorText = useErrorText();
  const session = useCallSession();
  const { title, languages } = session.entry.preview;
  const joining = phase.name === 'joining';
  useEffect(() => void session.devices.preview(), [session]);

  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={
        <>
          {'failure' in phase && <Banner status="error" message={errorText(phase.failure)} />}
          <Button label={t('prejoin.join')} busy={joining} onPress={() => session.join('with_devices')} />
          <Button
            compact
            variant="plain"
            label={t('prejoin.listen')}
            disabled={joining}
            onPress={() => session.join('listening')}
          />
        </>
      }
    >
      <SelfPreview />
      <View className="flex-row justify-center gap-3">
        <DeviceToggle kind="microphone" size={CONTROL} />
        <DeviceToggle kind="camera" size={CONTROL} />
        <DevicePicker size={CONTROL} />
      </View>
      <DeviceBanner />
      <CaptionLanguagePicker languages={languages} />
      <View className="flex-row gap-2">
        <Icon name="information-circle-outline" size={18} color="muted" />
        <Text variant="note" color="muted" className="flex-1">
          {t('prejoin.notice')}
        </Text>
      </View>
    </Screen>
  );
}
