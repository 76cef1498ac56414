import type { ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { deafUntil, STRAY, type Tap } from './last-tap';

let last: Tap | undefined;
let shield: (Tap & { until: number }) | undefined;
let isCaught = false;

export function shieldLastTap(): void {
  shield = last && { ...last, until: deafUntil(last, performance.now()) };
}

function catches({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  isCaught =
    shield !== undefined &&
    performance.now() < shield.until &&
    Math.max(Math.abs(pageX - shield.x), Math.abs(pageY - shield.y)) <= STRAY;
  return isCaught;
}

function note({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent): void {
  if (!isCaught) last = { x, y, at: performance.now() };
}

/** Touches pass down React's tree, so this one view is asked first about every screen's, dialog's and sheet's. */
export function TapWatcher({ children }: { children: ReactNode }) {
  return (
    <View testID="tap-watcher" style={{ flex: 1 }} onStartShouldSetResponderCapture={catches} onTouchEnd={note}>
      {children}
    </View>
  );
}
