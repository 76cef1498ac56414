import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '@/hooks';

/** Fills its parent, which clips it to its own corners with `overflow-hidden`. */
export function Gradient({ name }: { name: 'primaryFill' | 'callPanel' }) {
  const { colors } = useTheme();
  return (
    <LinearGradient colors={colors[name]} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={StyleSheet.absoluteFill} />
  );
}
