import { useTranslation } from 'react-i18next';
import { Icon, Text, Touchable } from '@/components/ui';
import { useCall } from '@/features/call/hooks/use-call';
import { useRaisedHands } from '@/features/call/hooks/use-raised-hands';
import { inListOrder, namesOf } from '@/features/call/state/roster';
import { isSmall, tileRadius, type Size } from '@/features/call/tile-layout';
import { useTheme } from '@/hooks';
import { HandMark } from './hand-mark';

const ROOM_FOR_ICON = 140;
const ROOM_FOR_NAMES = 260;
const NAMED_HANDS = 3;

interface Props extends Size {
  count: number;
  onPress: () => void;
}

/** Stands for all who have no tile. */
export function CrowdTile({ count, onPress, ...size }: Props) {
  const { t } = useTranslation('call');
  const { colors } = useTheme();
  const hands = useRaisedHands();
  const small = isSmall(size);
  return (
    <Touchable
      testID="crowd-tile"
      aria-label={t('stage.more', { number: count }) + (hands > 0 ? `, ${t('hand.count', { number: hands })}` : '')}
      onPress={onPress}
      className="items-center justify-center gap-0.5 overflow-hidden border"
      style={{ ...size, borderRadius: tileRadius(size), borderColor: colors.border, backgroundColor: colors.surface }}
    >
      {size.height >= ROOM_FOR_ICON && <Icon name="people-outline" size={40} color="primary" />}
      <Text variant={small ? 'label' : 'title'} color="primary" numberOfLines={1} allowFontScaling={!small}>
        {`+${count}`}
      </Text>
      {hands > 0 && <HandMark number={hands} size={small ? 12 : 16} />}
      {size.height >= ROOM_FOR_NAMES && <FirstHands />}
    </Touchable>
  );
}

/** So that a lecturer can call on someone without opening Participants. */
function FirstHands() {
  const roster = useCall(({ participants }) => participants);
  const queue = inListOrder(roster.filter(({ handRaisedAt }) => handRaisedAt));
  return queue.slice(0, NAMED_HANDS).map(({ id }) => (
    <Text key={id} numberOfLines={1} className="max-w-full px-4">
      {namesOf(roster).get(id)}
    </Text>
  ));
}
