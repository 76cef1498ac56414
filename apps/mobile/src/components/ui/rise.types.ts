import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

export interface RiseProps {
  /** Where it comes to rest. */
  place: ViewStyle;
  frame: ViewStyle;
  /** Stands above the children. On a phone, dragging it down dismisses the whole. */
  handle: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}
