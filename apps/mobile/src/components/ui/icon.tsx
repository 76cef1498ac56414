import type Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import type { ColorName } from '@/config/theme';
import { useFontScale, useTheme } from '@/hooks';
import { IN_BARS } from './bar-text';
import { Glyph } from './glyph';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour from outside the theme's roles, such as a status's. */
  tint?: string;
  /** Stands beside words, and so grows with the person's text size. */
  inText?: boolean;
}

/** Decoration only: whatever holds it carries the label. The box keeps its place while the font loads. */
export function Icon({ name, size: usualSize = 20, color = 'text', tint, inText }: Props) {
  const size = usualSize * Math.min(Math.max(1, useFontScale()), inText ? IN_BARS : 1);
  const { colors } = useTheme();
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Glyph name={name} size={size} color={tint ?? colors[color]} />
    </View>
  );
}
