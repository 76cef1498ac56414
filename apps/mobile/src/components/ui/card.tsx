import { View, type ViewProps } from 'react-native';
import { useTheme } from '@/hooks';

export function Card({ className = '', style, ...rest }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View
      {...rest}
      className={`rounded-2xl border p-4 ${className}`}
      style={[{ borderColor: colors.border, backgroundColor: colors.surface }, style]}
    />
  );
}
