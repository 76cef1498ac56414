import type { KeyboardEvent, ReactNode, Ref } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { tick } from '@/utils/haptics';

interface Props extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress?: () => void;
  href?: string;
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of all that can be tapped: 44 points at least, dimmed while pressed, with a haptic tick. */
export function Touchable({
  onPress,
  href,
  role = href ? 'link' : 'button',
  className = '',
  disabled,
  ...rest
}: Props) {
  const press = () => {
    tick();
    onPress?.();
  };
  // react-native-web answers Space on buttons only, though people expect it of radios and switches too.
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    press();
  };
  const web: object = Platform.OS === 'web' && role !== 'button' ? { onKeyDown, href } : {};

  return (
    <Pressable
      {...web}
      {...rest}
      role={role}
      disabled={disabled}
      onPress={press}
      className={`min-h-11 min-w-11 ${disabled ? 'opacity-50' : 'active:opacity-70'} ${className}`}
    />
  );
}
