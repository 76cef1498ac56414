import { View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { useReturnFocus, useTheme } from '@/hooks';

const MOST_SHOWN = 99;

interface Props {
  icon: IconName;
  label: string;
  /** Given if the tab has a pane, which a second tap closes. */
  open?: boolean;
  badge?: number;
  onPress: () => void;
}

export function ToolbarTab({ icon, label, open, badge = 0, onPress }: Props) {
  const { colors } = useTheme();
  const tab = useReturnFocus(open === true);
  return (
    <Touchable
      ref={tab}
      aria-label={label}
      aria-expanded={open}
      onPress={onPress}
      className="flex-1 items-center justify-center rounded-full"
      style={open && { backgroundColor: colors.primaryFill[0] }}
    >
      <Icon name={icon} size={22} color={open ? 'onFill' : 'primary'} />
      {badge > 0 && (
        <View
          testID="unread-badge"
          className="absolute left-1/2 top-0.5 ml-0.5 min-w-[18px] items-center rounded-full px-1"
          style={{ backgroundColor: colors.destructiveFill }}
        >
          <Text variant="badge" color="onFill" allowFontScaling={false} style={{ lineHeight: 18 }}>
            {badge > MOST_SHOWN ? `${MOST_SHOWN}+` : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
