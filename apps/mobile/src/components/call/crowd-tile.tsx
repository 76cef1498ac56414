import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { useRaisedHands } from '@/features/call/hooks/use-raised-hands';
import { isSmall, tileRadius, type Size } from '@/features/call/tile-layout';
import { useTheme } from '@/hooks';
import { HandMark } from './hand-mark';

interface Props extends Size {
  count: number;
  onPress?: () => void;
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
      {size.height > 140 && <Icon name="people-outline" size={40} color="primary" />}
      <Text variant={small ? 'label' : 'title'} color="primary" numberOfLines={1} allowFontScaling={!small}>
        {`+${count}`}
      </Text>
      <View>{hands > 0 && <HandMark number={hands} size={small ? 12 : 16} />}</View>
    </Touchable>
  );
}
