import { useTheme } from '@/hooks';
import { Icon, type IconName } from './icon';
import { tooltip } from './tooltip';
import { Touchable } from './touchable';

interface Props {
  icon: IconName;
  /** What a screen reader says, and the tooltip. */
  label: string;
  onPress: () => void;
  variant?: 'outline' | 'solid' | 'destructive' | 'plain';
  size?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'outline', size = 44, disabled }: Props) {
  const { colors } = useTheme();
  const ground = {
    outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    solid: { backgroundColor: colors.primaryFill[0] },
    destructive: { backgroundColor: colors.destructiveFill },
    plain: undefined,
  }[variant];

  return (
    <Touchable
      ref={tooltip(label)}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className="items-center justify-center rounded-full"
      style={[ground, { width: size, height: size }]}
    >
      <Icon name={icon} size={22} color={variant === 'solid' || variant === 'destructive' ? 'onFill' : 'primary'} />
    </Touchable>
  );
}
