export { useErrorText } from './use-error-text';
export { useOnline } from './use-online';
export { useReducedMotion } from './use-reduced-motion';
export { useTheme } from './use-theme';
