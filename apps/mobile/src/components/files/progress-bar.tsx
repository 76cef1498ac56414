import { View } from 'react-native';
import { useTheme } from '@/hooks';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.min(1, fraction));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="my-1.5 h-1.5 overflow-hidden rounded-full"
      style={{ backgroundColor: colors.border }}
    >
      <View className="h-full rounded-full" style={{ width: `${percent}%`, backgroundColor: colors.primary }} />
    </View>
  );
}
