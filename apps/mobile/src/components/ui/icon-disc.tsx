import { View } from 'react-native';
import { useTheme } from '@/hooks';
import { Icon, type IconName } from './icon';

export function IconDisc({ name, size = 40 }: { name: IconName; size?: number }) {
  const { colors } = useTheme();
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: colors.primaryTint }}
    >
      <Icon name={name} size={Math.round(size * 0.48)} color="primary" />
    </View>
  );
}
