import { Appearance } from 'react-native';
import { create } from 'zustand';
import { COLORS, type Colors, type Scheme } from '@/config/theme';
import { usePreferences } from '@/state/preferences';

// Not `useColorScheme`, which asks the browser at every render. Chromium sends no event for a change that was asked about.
const useSystemIsDark = create(() => Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) => useSystemIsDark.setState(colorScheme === 'dark'));

export function useTheme(): { scheme: Scheme; colors: Colors } {
  const system = useSystemIsDark() ? 'dark' : 'light';
  const scheme = usePreferences(({ theme }) => theme) ?? system;
  return { scheme, colors: COLORS[scheme] };
}
