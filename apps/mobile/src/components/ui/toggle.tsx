import { View } from 'react-native';
import { useTheme } from '@/hooks';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, hint, value, onChange }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      className="flex-row items-center gap-4"
    >
      <View className="flex-1 gap-0.5">
        <Text variant="label">{label}</Text>
        {hint !== undefined && (
          <Text variant="note" color="muted">
            {hint}
          </Text>
        )}
      </View>
      <View
        className="h-8 w-[52px] justify-center rounded-full px-1"
        style={{
          backgroundColor: value ? colors.primary : colors.muted,
          alignItems: value ? 'flex-end' : 'flex-start',
        }}
      >
        <View className="h-6 w-6 rounded-full" style={{ backgroundColor: colors.background }} />
      </View>
    </Touchable>
  );
}
