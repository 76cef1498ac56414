import type { VideoTrack } from 'livekit-client';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { PresentationFrame } from '@/components/files/presentation-frame';
import { Zoomable } from '@/components/files/zoomable';
import { Button, Text } from '@/components/ui';
import { useCallSession, useName } from '@/features/call/hooks/use-call';
import { useFloat } from '@/features/float/use-float';
import { useLargeText } from '@/hooks';
import { Video } from './video';

/** Follows a shared window that is resized. A phone has no element to ask. */
function useAspect(track: VideoTrack): number | undefined {
  const [aspect, setAspect] = useState<number>();
  useEffect(() => {
    const [video] = track.attachedElements as HTMLVideoElement[];
    if (!video) return;
    const measure = () => setAspect(video.videoWidth / video.videoHeight || undefined);
    video.addEventListener('resize', measure);
    return () => video.removeEventListener('resize', measure);
  }, [track]);
  return aspect;
}

/** Someone else's screen. */
export function SharedScreen({ track, presenterId }: { track: VideoTrack; presenterId: string }) {
  const { t } = useTranslation('call');
  const title = t('screen.of', { name: useName(presenterId) });
  return (
    <PresentationFrame testID="shared-screen" title={title}>
      <Zoomable label={title} aspect={useAspect(track)}>
        <Video track={track} fit="contain" />
      </Zoomable>
    </PresentationFrame>
  );
}

/** The presenter isn't shown their own screen, which would then hold itself without end. */
export function OwnScreen() {
  const { t } = useTranslation(['call', 'controls']);
  const { screen } = useCallSession();
  const float = useFloat();
  const showsHint = !useLargeText() && float?.isOn === false;
  return (
    <ScrollView className="flex-1" contentContainerClassName="grow items-center justify-center gap-3 p-3">
      <View className="gap-1">
        <Text role="status" variant="strong" className="text-center">
          {t('screen.own')}
        </Text>
        {showsHint && (
          <Text variant="original" color="muted" className="text-center">
            {t('controls:float.hint')}
          </Text>
        )}
      </View>
      <View className="max-w-full flex-row flex-wrap justify-center gap-2">
        {float && (
          <Button
            compact
            className="max-w-full"
            variant={float.isOn ? 'outline' : 'solid'}
            icon="browsers-outline"
            label={float.label}
            onPress={float.toggle}
          />
        )}
        <Button compact variant="outline" icon="stop" label={t('screen.stop')} onPress={() => screen.stop()} />
      </View>
    </ScrollView>
  );
}
