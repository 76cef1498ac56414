import { Platform, type View } from 'react-native';

/** A ref that gives a view the browser's own tooltip, which react-native-web has no prop for. */
export const tooltip = (text: string) => (view: View | null) => {
  if (Platform.OS === 'web') (view as HTMLElement | null)?.setAttribute('title', text);
};
