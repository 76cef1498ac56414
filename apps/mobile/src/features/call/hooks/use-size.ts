import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../tile-layout';

/** A view's size once it is known, and the `onLayout` that finds it out. */
export function useSize(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  return [size, ({ nativeEvent: { layout } }) => setSize({ width: layout.width, height: layout.height })];
}
