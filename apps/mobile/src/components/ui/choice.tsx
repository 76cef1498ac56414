import { useTheme } from '@/hooks';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  chosen: boolean;
  onPress: () => void;
  /** `checkbox` when several can be chosen at once. */
  role?: 'radio' | 'checkbox';
  lang?: string;
}

export function Choice({ label, chosen, onPress, role = 'radio', lang }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-checked={chosen}
      onPress={onPress}
      className="max-w-full flex-row items-center gap-1 rounded-[22px] border py-2 pl-2.5 pr-3"
      style={{
        borderColor: chosen ? colors.primary : colors.border,
        backgroundColor: chosen ? colors.primaryTint : colors.raised,
      }}
    >
      {/* Always an icon, so that choosing never reflows the row under a thumb. */}
      <Icon name={chosen ? 'checkmark-circle' : 'ellipse-outline'} size={18} color={chosen ? 'primary' : 'muted'} />
      <Text variant="label" color={chosen ? 'primary' : 'text'} lang={lang} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}
