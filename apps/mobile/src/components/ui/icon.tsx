import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import type { ColorName } from '@/config/theme';
import { useTheme } from '@/hooks';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour from outside the theme's roles, such as a status's. */
  tint?: string;
}

/** Decoration only: whatever holds it carries the label. The box keeps its place while the font loads. */
export function Icon({ name, size = 20, color = 'text', tint }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={tint ?? colors[color]} />
    </View>
  );
}
