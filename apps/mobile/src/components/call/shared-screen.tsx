import type { VideoTrack } from 'livekit-client';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text } from '@/components/ui';
import { useCallSession, useName } from '@/features/call/hooks/use-call';
import { useTheme } from '@/hooks';
import { Video } from './video';

/** Someone else's screen, whole. Their name stands under it, where it hides nothing. */
export function SharedScreen({ track, presenterId }: { track: VideoTrack; presenterId: string }) {
  const { t } = useTranslation('call');
  const { colors } = useTheme();
  const name = useName(presenterId);
  return (
    <View
      testID="shared-screen"
      className="flex-1 overflow-hidden rounded-[22px] px-0.5 pt-3"
      style={{ backgroundColor: colors.videoGround }}
    >
      <View className="flex-1">
        <Video track={track} fit="contain" />
      </View>
      <Text role="status" variant="note" color="onFill" numberOfLines={1} className="px-4 py-1 text-center">
        {t('screen.of', { name })}
      </Text>
    </View>
  );
}

/** The presenter isn't shown their own screen, which would then hold itself without end. */
export function OwnScreen() {
  const { t } = useTranslation('call');
  const { colors } = useTheme();
  const { screen } = useCallSession();
  return (
    <View
      className="flex-1 items-center justify-center gap-3 overflow-hidden rounded-[22px] px-4"
      style={{ backgroundColor: colors.videoGround }}
    >
      <Icon name="desktop-outline" size={28} color="onFill" />
      <Text role="status" variant="strong" color="onFill" className="text-center">
        {t('screen.own')}
      </Text>
      <Button compact variant="destructive" label={t('screen.stop')} onPress={() => screen.stop()} />
    </View>
  );
}
