import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui';
import { useCallSession, useDevices } from '@/features/call/hooks/use-call';
import { useCanFlip } from '@/features/call/hooks/use-device-choices';
import { isWanted } from '@/features/call/media/devices';
import { DeviceToggle } from './device-toggle';

const BUTTON = { least: 44, most: 56, gap: 6 };

interface Props {
  subtitlesOpen: boolean;
  onSubtitles: () => void;
  onParticipants: () => void;
  onInvite: () => void;
  onLeave: () => void;
}

export function Toolbar({ subtitlesOpen, onSubtitles, onParticipants, onInvite, onLeave }: Props) {
  const { t } = useTranslation('call');
  const { devices } = useCallSession();
  const canFlip = useCanFlip();
  const cameraOn = useDevices(({ camera }) => isWanted(camera));
  const share = (useWindowDimensions().width - 16) / (canFlip ? 7 : 6) - BUTTON.gap;
  const size = Math.floor(Math.max(BUTTON.least, Math.min(BUTTON.most, share)));

  return (
    <View role="toolbar" className="w-full max-w-[440px] flex-row justify-between self-center">
      <DeviceToggle kind="microphone" size={size} />
      <DeviceToggle kind="camera" size={size} />
      {canFlip && (
        <IconButton
          icon="camera-reverse-outline"
          label={t('camera.flip')}
          size={size}
          disabled={!cameraOn}
          onPress={() => devices.flip()}
        />
      )}
      <IconButton
        icon="language-outline"
        label={t('subtitles.title')}
        variant={subtitlesOpen ? 'solid' : 'outline'}
        size={size}
        onPress={onSubtitles}
      />
      <IconButton icon="people-outline" label={t('people.title')} size={size} onPress={onParticipants} />
      <IconButton icon="person-add-outline" label={t('invite.invite')} size={size} onPress={onInvite} />
      <IconButton icon="exit-outline" label={t('leave.leave')} variant="destructive" size={size} onPress={onLeave} />
    </View>
  );
}
