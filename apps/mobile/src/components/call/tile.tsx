import type { Participant } from '@mvm/protocol';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useMedia, useName } from '@/features/call/hooks/use-call';
import { useTheme } from '@/hooks';
import { Avatar } from './avatar';
import { OwnVideo } from './own-video';
import { Video } from './video';

interface Props {
  participant: Participant;
  isSelf: boolean;
  width: number;
  height: number;
}

export const Tile = memo(function Tile({ participant: { id, micOn }, isSelf, width, height }: Props) {
  const { t } = useTranslation('call');
  const { colors } = useTheme();
  const name = useName(id);
  const track = useMedia(({ cameras }) => cameras[id]);
  const speaking = useMedia(({ speakerIds }) => speakerIds.includes(id)) && micOn;
  const label = isSelf ? t('people.you', { name }) : name;

  return (
    <View
      testID={isSelf ? 'own-tile' : 'tile'}
      accessible
      role="group"
      aria-label={`${label}, ${t(speaking ? 'microphone.speaking' : micOn ? 'microphone.on' : 'microphone.off')}`}
      className="items-center justify-center overflow-hidden rounded-[22px]"
      style={{ width, height, backgroundColor: colors.videoGround }}
    >
      <View className="pb-5">
        <Avatar name={name} size={Math.min(88, Math.round(Math.min(width, height) * 0.38))} />
      </View>
      {isSelf ? <OwnVideo /> : track && <Video track={track} />}
      <View className="absolute inset-x-2 bottom-2 flex-row">
        <View
          className="shrink flex-row items-center gap-1 rounded-full px-2.5 py-0.5"
          style={{ backgroundColor: colors.videoLabel }}
        >
          {!micOn && <Icon name="mic-off" size={14} color="onFill" />}
          <Text variant="note" color="onFill" numberOfLines={1} className="shrink">
            {label}
          </Text>
        </View>
      </View>
      <View
        className="absolute inset-0 rounded-[22px]"
        style={{ borderWidth: speaking ? 3 : 1, borderColor: speaking ? colors.speakingRing : colors.border }}
      />
    </View>
  );
});
