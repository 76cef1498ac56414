import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';
import { usePreferences } from '@/state/preferences';
import { useTheme } from './use-theme';

/** Tells the system our theme, for its keyboard, pickers and the ground behind the screens. */
export function useSystemChrome(): void {
  const override = usePreferences(({ theme }) => theme);
  const { background } = useTheme().colors;

  useEffect(() => Appearance.setColorScheme(override ?? 'unspecified'), [override]);
  useEffect(() => void setBackgroundColorAsync(background), [background]);
}
