import type { Participant } from '@mvm/protocol';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { useMedia, useName } from '@/features/call/hooks/use-call';
import { usePin } from '@/features/call/hooks/use-spotlight';
import { isSmall, tileRadius, type Size } from '@/features/call/tile-layout';
import { usePersonColor } from '@/features/captions/hooks/use-person-color';
import { useTheme } from '@/hooks';
import { Avatar } from './avatar';
import { HandMark } from './hand-mark';
import { OwnVideo } from './own-video';
import { Video } from './video';

interface Props extends Size {
  participant: Participant;
  isSelf?: boolean;
  /** Off where a pinned tile would have nowhere to grow. */
  pinnable: boolean;
}

export const Tile = memo(function Tile({ participant, isSelf, pinnable, ...size }: Props) {
  const { id, micOn, handRaisedAt, away } = participant;
  const { t } = useTranslation('call');
  const { colors } = useTheme();
  const name = useName(id);
  const color = usePersonColor(id);
  const pin = usePin(id);
  const [pressed, setPressed] = useState(false);
  const track = useMedia(({ cameras }) => cameras[id]);
  const speaking = useMedia(({ speakerIds }) => speakerIds.includes(id)) && micOn && !away;
  const small = isSmall(size);
  const borderRadius = tileRadius(size);
  const label = isSelf ? t('people.you', { name }) : name;
  const state = t(away ? 'people.away' : speaking ? 'microphone.speaking' : micOn ? 'microphone.on' : 'microphone.off');
  const description = [label, state, ...(handRaisedAt ? [t('hand.raised')] : [])].join(', ');
  const stateIcon = away ? 'cloud-offline-outline' : !micOn && 'mic-off';
  const corner = small ? 'top-1' : 'top-2.5';

  return (
    <View
      testID={isSelf ? 'own-tile' : 'tile'}
      // On a phone, an accessible view would hide the button within it.
      accessible={!pinnable}
      role="group"
      aria-label={description}
      className="items-center justify-center overflow-hidden"
      style={{ ...size, borderRadius, backgroundColor: colors.videoGround }}
    >
      <View className={small ? 'pb-4' : 'pb-5'} style={away && { opacity: 0.5 }}>
        <Avatar
          participantId={id}
          name={name}
          size={Math.min(88, Math.round(Math.min(size.width, size.height) * 0.42))}
        />
      </View>
      {/* The last picture of someone who has dropped would pass for a live one. */}
      {isSelf ? <OwnVideo /> : track && !away && <Video track={track} />}
      {small ? (
        <View className="absolute inset-x-0 bottom-0 px-1.5 pb-0.5" style={{ backgroundColor: colors.videoLabel }}>
          <Text variant="badge" color="onFill" numberOfLines={1} allowFontScaling={false} className="text-center">
            {away ? state : label}
          </Text>
        </View>
      ) : (
        <View className="absolute inset-x-2 bottom-2 flex-row">
          <View
            className="shrink flex-row items-center gap-1 rounded-full px-2.5 py-0.5"
            style={{ backgroundColor: colors.videoLabel }}
          >
            {stateIcon && <Icon name={stateIcon} size={14} color="onFill" />}
            <Text variant="note" color="onFill" numberOfLines={1} className="shrink">
              {away ? `${state} · ${label}` : label}
            </Text>
          </View>
        </View>
      )}
      <View className={`absolute ${corner} ${small ? 'left-1' : 'left-2.5'}`}>
        {handRaisedAt && <HandMark size={small ? 11 : 16} />}
      </View>
      {(pin.isPinned || (small && stateIcon)) && (
        <View
          className={`absolute rounded-full ${corner} ${small ? 'right-1 p-0.5' : 'right-2.5 p-1.5'}`}
          style={{ backgroundColor: colors.videoLabel }}
        >
          <Icon name={small && stateIcon ? stateIcon : 'pin'} size={small ? 11 : 16} color="onFill" />
        </View>
      )}
      {/* The ring is thicker as well as green, since a person's colour may be a green too. */}
      <View
        className="absolute inset-0"
        style={{ borderRadius, borderWidth: speaking ? 4 : 1.5, borderColor: speaking ? colors.speakingRing : color }}
      />
      {pinnable && (
        <Touchable
          aria-label={t(pin.isPinned ? 'stage.unpin' : 'stage.pin', { name })}
          accessibilityHint={description}
          onPress={pin.toggle}
          className="absolute inset-0"
          onPressIn={() => setPressed(true)}
          onPressOut={() => setPressed(false)}
          style={[{ borderRadius, outlineOffset: -4 }, pressed && { backgroundColor: colors.scrim }]}
        >
          {null}
        </Touchable>
      )}
    </View>
  );
});
