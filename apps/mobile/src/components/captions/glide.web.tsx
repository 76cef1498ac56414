import { View, type ViewStyle } from 'react-native';
import { GLIDE_MS } from '@/features/captions/roll/pace';
import { useReducedMotion } from '@/hooks';
import type { GlideProps } from './glide.types';

/** Not `Animated`, which stops with the meeting's tab even where the captions float in a window of their own. */
const SMOOTH = {
  transitionProperty: 'transform',
  transitionDuration: `${GLIDE_MS}ms`,
  transitionTimingFunction: 'ease-out',
} as ViewStyle;

export function Glide({ offset, children }: GlideProps) {
  return <View style={[!useReducedMotion() && SMOOTH, { transform: [{ translateY: -offset }] }]}>{children}</View>;
}
