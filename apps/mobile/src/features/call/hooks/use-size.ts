import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../tile-layout';

/** A view's size once it is known, and the `onLayout` that finds it out. */
export function useSize(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A screen that another covers measures nothing.
    if (width * height > 0) setSize({ width, height });
  };
  return [size, onLayout];
}
