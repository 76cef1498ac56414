import { ActivityIndicator, View } from 'react-native';
import { useLargeText, useTheme } from '@/hooks';
import { Gradient } from './gradient';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  onPress?: () => void;
  /** In a browser, makes it a real link, which is the only way into another app that messengers allow. */
  href?: string;
  variant?: 'solid' | 'outline' | 'destructive' | 'plain';
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  disabled?: boolean;
  /** For rows and dialogs. */
  compact?: boolean;
  /** When the label alone doesn't say what the button acts on. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button(props: Props) {
  const { label, onPress, variant = 'solid', icon, busy = false, disabled, compact, className = '' } = props;
  const { colors } = useTheme();
  // Large words need the whole width.
  const wordsOnly = useLargeText();
  const ink = variant === 'solid' || variant === 'destructive' ? 'onFill' : 'primary';
  const ground = {
    solid: { backgroundColor: colors.primaryFill[0] },
    outline: { borderWidth: 2, borderColor: colors.primary },
    destructive: { backgroundColor: colors.destructiveFill },
    plain: undefined,
  }[variant];

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={busy}
      href={props.href}
      disabled={disabled}
      onPress={() => {
        if (!busy) onPress?.();
      }}
      className={`items-center justify-center overflow-hidden rounded-full py-2 ${compact ? 'px-4' : 'px-5'} ${className}`}
      style={[ground, { minHeight: compact ? 44 : 52 }]}
    >
      {variant === 'solid' && <Gradient name="primaryFill" />}
      <View className="max-w-full flex-row items-center gap-2" style={{ opacity: busy ? 0 : 1 }}>
        {icon && !wordsOnly && <Icon name={icon} size={compact ? 18 : 20} color={ink} />}
        <Text variant={compact ? 'label' : 'strong'} color={ink} className="min-w-0 shrink text-center">
          {label}
        </Text>
      </View>
      {busy && (
        <View aria-hidden className="absolute inset-0 items-center justify-center">
          <ActivityIndicator color={colors[ink]} />
        </View>
      )}
    </Touchable>
  );
}
