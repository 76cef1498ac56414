import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const TICKS = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface Props {
  label: string;
  chosen: boolean;
  onPress: () => void;
  /** `checkbox` when several can be chosen at once. */
  role?: 'radio' | 'checkbox';
  lang?: string;
  /** Fills a row together with the others. */
  fills?: boolean;
  /** Has a heavier border in place of the tick, for which there is no room. */
  tight?: boolean;
  /** Lines under the label. */
  children?: ReactNode;
}

export function Choice({ label, chosen, onPress, role = 'radio', lang, fills, tight, children }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-checked={chosen}
      onPress={onPress}
      className={`max-w-full flex-row items-center gap-1 rounded-[22px] ${fills ? 'grow justify-center' : ''} ${tight ? 'px-2' : 'py-2 pl-2.5 pr-3'}`}
      style={{
        borderWidth: tight && chosen ? 2 : 1,
        borderColor: chosen ? colors.primary : colors.border,
        backgroundColor: chosen ? colors.primaryTint : colors.raised,
      }}
    >
      {/* Always an icon, so that choosing never reflows the row under a thumb. */}
      {!tight && (
        <Icon inText name={TICKS[role][chosen ? 'on' : 'off']} size={18} color={chosen ? 'primary' : 'muted'} />
      )}
      <View className="shrink">
        <Text variant="label" color={chosen ? 'primary' : 'text'} lang={lang} style={{ textAlign: 'left' }}>
          {label}
        </Text>
        {children}
      </View>
    </Touchable>
  );
}
