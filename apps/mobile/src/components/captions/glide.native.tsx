import { useEffect } from 'react';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { GLIDE_MS } from '@/features/captions/roll/pace';
import { useReducedMotion } from '@/hooks';
import type { GlideProps } from './glide.types';

export function Glide({ offset, children }: GlideProps) {
  const duration = useReducedMotion() ? 0 : GLIDE_MS;
  const shown = useSharedValue(offset);
  const moved = useAnimatedStyle(() => ({ transform: [{ translateY: -shown.get() }] }));
  useEffect(
    () => shown.set(withTiming(offset, { duration, easing: Easing.out(Easing.quad) })),
    [shown, offset, duration],
  );
  return <Animated.View style={moved}>{children}</Animated.View>;
}
