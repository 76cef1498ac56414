import { View } from 'react-native';
import { STATUS_COLORS, type Status } from '@/config/theme';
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

interface Props {
  message: string;
  status?: Status;
  icon?: IconName;
  action?: { label: string; onPress: () => void; role?: 'button' | 'link' };
}

export function Banner({ message, status = 'idle', icon = ICONS[status], action }: Props) {
  const { text, fill } = STATUS_COLORS[status];
  return (
    <View
      role={status === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      className="flex-row flex-wrap items-center justify-end gap-x-3 rounded-xl px-3"
      style={{ backgroundColor: fill }}
    >
      <View className="shrink grow basis-44 flex-row gap-2 py-3">
        <Icon name={icon} tint={text} />
        <Text variant="original" className="flex-1" style={{ color: text }}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable role={action.role} onPress={action.onPress} className="items-center justify-center">
          <Text variant="label" className="underline" style={{ color: text }}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
