import { View } from 'react-native';
import { STATUS_COLORS, type Status } from '@/config/theme';
import { useTheme } from '@/hooks';
import { BarText } from './bar-text';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface Props {
  label: string;
  /** Without one, the chip is neutral. */
  status?: Status;
  icon?: IconName;
  lang?: string;
}

export function Chip({ label, status, icon, lang }: Props) {
  const { colors } = useTheme();
  const { text, fill } = status ? STATUS_COLORS[status] : { text: colors.primary, fill: colors.primaryTint };
  return (
    <View className="flex-row items-center gap-1 rounded-full px-2.5 py-1" style={{ backgroundColor: fill }}>
      {icon && <Icon name={icon} size={12} tint={text} />}
      <BarText>
        <Text variant="badge" lang={lang} style={{ color: text }}>
          {label}
        </Text>
      </BarText>
    </View>
  );
}
