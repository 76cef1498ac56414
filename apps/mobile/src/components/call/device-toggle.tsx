import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { useCallSession, useDevices } from '@/features/call/hooks/use-call';
import { isWanted } from '@/features/call/media/devices';
import type { DeviceKind } from '@/features/call/media/platform.types';

const ICONS = {
  microphone: { on: 'mic-outline', off: 'mic-off-outline' },
  camera: { on: 'videocam-outline', off: 'videocam-off-outline' },
} as const;

export function DeviceToggle({ kind, size }: { kind: DeviceKind; size: number }) {
  const { t } = useTranslation('call');
  const { devices } = useCallSession();
  const on = useDevices((state) => isWanted(state[kind]));
  return (
    <IconButton
      icon={ICONS[kind][on ? 'on' : 'off']}
      label={t(on ? `${kind}.turnOff` : `${kind}.turnOn`)}
      variant={on ? 'solid' : 'outline'}
      size={size}
      onPress={() => devices.toggle(kind)}
    />
  );
}
