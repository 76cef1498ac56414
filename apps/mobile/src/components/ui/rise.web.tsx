import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

/** Slides its content up into place as it appears. In CSS (`page.css`), as Animated would add 20 KB to the first page. */
export function Rise({ style, children }: { style: ViewStyle; children: ReactNode }) {
  return (
    <View className="rise" style={style}>
      {children}
    </View>
  );
}
