import { View } from 'react-native';
import { STATUS_COLORS, type Status } from '@/config/theme';
import { useFontScale, useLiveRegion, useTheme } from '@/hooks';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const ICONS: Record<Status, IconName> = {
  idle: 'information-circle-outline',
  connecting: 'sync-outline',
  live: 'checkmark-circle-outline',
  muted: 'warning-outline',
  error: 'alert-circle-outline',
};

/** A message up to this many characters gives way to its action, which otherwise drops to a row of its own. */
const SHORT = 28;

interface Props {
  message: string;
  status?: Status;
  icon?: IconName;
  action?: { label: string; onPress?: () => void; href?: string; role?: 'button' | 'link' };
}

export function Banner({ message, status = 'idle', icon = ICONS[status], action }: Props) {
  const { scheme, colors } = useTheme();
  const tone = STATUS_COLORS[status];
  // A pale block would glare on black, so there the pale colour goes to the words.
  const { text, fill } = scheme === 'dark' ? { text: tone.fill, fill: colors.raised } : tone;
  const live = useLiveRegion(message);
  const short = message.length <= SHORT;
  const flexBasis = (short ? 110 : 176) * useFontScale();
  return (
    <View
      role={status === 'error' ? 'alert' : 'status'}
      {...live}
      className="flex-row flex-wrap items-center justify-end gap-x-3 rounded-xl border px-3"
      style={{ backgroundColor: fill, borderColor: scheme === 'dark' ? tone.text : fill }}
    >
      <View
        className={`min-h-11 shrink grow flex-row gap-2 ${short ? 'items-center py-1.5' : 'py-3'}`}
        style={{ flexBasis }}
      >
        <Icon inText name={icon} tint={text} />
        <Text variant="original" className="flex-1" style={{ color: text }}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          role={action.role}
          href={action.href}
          onPress={action.onPress}
          className="max-w-full items-center justify-center"
        >
          <Text variant="label" className="underline" style={{ color: text }}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
