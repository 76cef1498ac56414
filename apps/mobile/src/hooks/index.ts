export { useErrorText } from './use-error-text';
export { useCatchFocus, usePaneFocus, useReturnFocus } from './use-focus';
export { useFewWords, useFontScale, useLargeText } from './use-font-scale';
export { useGoBack } from './use-go-back';
export { useLiveRegion } from './use-live-region';
export { useOnline } from './use-online';
export { useReducedMotion } from './use-reduced-motion';
export { useTheme } from './use-theme';
export { useWindowShape } from './use-window-shape';
