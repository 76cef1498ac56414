import { useEffect, useState, type ReactNode } from 'react';
import { Animated, type ViewStyle } from 'react-native';
import { useReducedMotion } from '@/hooks';

const RISE = 48;
const RISE_MS = 220;

/** Slides its content up into place as it appears. */
export function Rise({ style, children }: { style: ViewStyle; children: ReactNode }) {
  const still = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(RISE));
  useEffect(() => {
    Animated.timing(offset, { toValue: 0, duration: still ? 0 : RISE_MS, useNativeDriver: true }).start();
  }, [offset, still]);
  return <Animated.View style={[style, { transform: [{ translateY: offset }] }]}>{children}</Animated.View>;
}
