export { useErrorText } from './use-error-text';
export { useGoBack } from './use-go-back';
export { useOnline } from './use-online';
export { useReducedMotion } from './use-reduced-motion';
export { useTheme } from './use-theme';
