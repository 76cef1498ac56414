import { View } from 'react-native';
import type { RiseProps } from './rise.types';

/** Slides its content up into place as it appears. In CSS (`page.css`), to keep Reanimated out of the first page. */
export function Rise({ place, frame, handle, children }: RiseProps) {
  return (
    <View className="rise" style={[place, frame]}>
      {handle}
      {children}
    </View>
  );
}
