import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';
import { useCannotCapture } from '@/features/call/hooks/use-cannot-capture';
import { hasWebRtc } from '@/utils/browser';
import { DeviceBanner } from './device-banner';
import { DevicePicker } from './device-picker';
import { DeviceToggle } from './device-toggle';
import { SelfPreview } from './self-preview';
import { WaysToBrowser } from './ways-to-browser';

const CONTROL = 48;

/** One's own picture and devices on Pre-join, or what to do in a browser that has none. */
export function DeviceCheck() {
  const { t } = useTranslation(['app', 'call']);
  if (useCannotCapture()) {
    return (
      <Card role="status" className="gap-3">
        <View className="flex-row items-center gap-3">
          <Icon name="videocam-off-outline" size={24} color="warning" />
          <Text variant="strong" className="flex-1">
            {t('join.cannotCapture')}
          </Text>
        </View>
        {!hasWebRtc() && <Text variant="original">{t('call:builtIn.readOnly')}</Text>}
        <WaysToBrowser />
      </Card>
    );
  }
  return (
    <>
      <SelfPreview>
        <DeviceToggle kind="microphone" size={CONTROL} />
        <DeviceToggle kind="camera" size={CONTROL} />
        <DevicePicker size={CONTROL} />
      </SelfPreview>
      <DeviceBanner />
    </>
  );
}
