import { useColorScheme } from 'react-native';
import { COLORS, type Colors, type Scheme } from '@/config/theme';
import { usePreferences } from '@/state/preferences';

export function useTheme(): { scheme: Scheme; colors: Colors } {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = usePreferences(({ theme }) => theme) ?? system;
  return { scheme, colors: COLORS[scheme] };
}
