import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { useCallSession, useDevices } from '@/features/call/hooks/use-call';
import { useTheme } from '@/hooks';
import { Avatar } from './avatar';
import { CameraPreview } from './camera-preview';
import { MicMeter } from './mic-meter';

export function SelfPreview() {
  const { t } = useTranslation('call');
  const { colors } = useTheme();
  const { devices, entry } = useCallSession();
  const camera = useDevices((state) => state.camera.status);
  const unasked = useDevices((state) => camera === 'unasked' || state.microphone.status === 'unasked');
  const height = Math.max(160, Math.min(320, useWindowDimensions().height * 0.29));
  const showsPicture = camera === 'on' || camera === 'previewing';

  return (
    <View
      testID="self-preview"
      className="items-center justify-center gap-3 overflow-hidden rounded-[30px] border"
      style={{ height, backgroundColor: colors.videoGround, borderColor: colors.border }}
    >
      <CameraPreview />
      {!showsPicture && <Avatar name={entry.displayName} size={72} />}
      {unasked ? (
        <Button compact label={t('prejoin.check')} onPress={() => devices.ask()} />
      ) : (
        !showsPicture && (
          <Text variant="label" color="onFill">
            {t(camera === 'starting' ? 'camera.starting' : 'camera.off')}
          </Text>
        )
      )}
      <View className="absolute left-3 top-3">
        <MicMeter />
      </View>
    </View>
  );
}
