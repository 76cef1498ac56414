import { useEffect } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useReducedMotion, useTheme } from '@/hooks';
import type { RiseProps } from './rise.types';

const RISE = 48;
const RISE_MS = 220;
const FADE_MS = 320;
/** A drag dismisses if it would pass this many points after coasting for this many seconds, so a flick counts too. */
const DISMISS = { distance: 120, coasting: 0.15 };

/** Slides its content up into place as it appears. Both that and a drag run off the JavaScript thread, which captions keep busy. */
export function Rise({ place, frame, handle, onDismiss, children }: RiseProps) {
  const { colors } = useTheme();
  const duration = useReducedMotion() ? 0 : RISE_MS;
  const offset = useSharedValue(RISE);
  const moved = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration })), [offset, duration]);

  const drag = Gesture.Pan()
    .withTestId('sheet')
    // A tap on the close button wobbles less than this.
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, finished) => {
      const dismissed = finished && translationY + velocityY * DISMISS.coasting > DISMISS.distance;
      if (dismissed) scheduleOnRN(onDismiss);
      // A dismissed sheet fades where it is. One that stays, to ask about unsaved words, then comes back up.
      offset.set(withDelay(dismissed ? FADE_MS : 0, withTiming(0, { duration })));
    });

  // On Android a modal is a window of its own, which a root view further up would not reach.
  return (
    <GestureHandlerRootView style={place}>
      <Animated.View style={[frame, moved]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View
              className="absolute top-1.5 h-1 w-9 self-center rounded-full"
              style={{ backgroundColor: colors.border }}
            />
            {handle}
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </GestureHandlerRootView>
  );
}
