import { useTranslation } from 'react-i18next';
import { IconButton, showToast } from '@/components/ui';
import { useCallSession, useDevices } from '@/features/call/hooks/use-call';
import { useMayUnmute } from '@/features/call/hooks/use-may-unmute';
import { isWanted } from '@/features/call/media/devices';
import type { DeviceKind } from '@/features/call/media/platform.types';
import { Badge, ToolbarButton } from './toolbar-button';

const ICONS = {
  microphone: { on: 'mic-outline', off: 'mic-off' },
  camera: { on: 'videocam-outline', off: 'videocam-off-outline' },
} as const;

/** Fits the longest word for "Muted". */
const MICROPHONE_WIDTH = 62;

function useDeviceToggle(kind: DeviceKind) {
  const { t } = useTranslation(['call', 'controls']);
  const { devices } = useCallSession();
  const on = useDevices((state) => isWanted(state[kind]));
  const muted = kind === 'microphone' && !on;
  const hint = !useMayUnmute() && muted ? t('controls:hint.keptMuted') : undefined;
  const button = {
    icon: ICONS[kind][on ? 'on' : 'off'],
    label: t(on ? `${kind}.turnOff` : `${kind}.turnOn`),
    onPress: () => (hint === undefined ? devices.toggle(kind) : showToast(hint)),
  };
  return { button, muted, hint, look: on ? 'solid' : 'outline' } as const;
}

export function DeviceToggle({ kind, size }: { kind: DeviceKind; size: number }) {
  const { button, muted, look } = useDeviceToggle(kind);
  return <IconButton {...button} variant={muted ? 'destructive' : look} size={size} />;
}

export function MicrophoneButton() {
  const { t } = useTranslation('controls');
  const { button, muted, hint, look } = useDeviceToggle('microphone');
  return (
    <ToolbarButton
      {...button}
      word={t(muted ? 'label.muted' : 'label.mic')}
      hint={hint}
      look={muted ? 'muted' : look}
      badge={hint !== undefined && <Badge icon="lock-closed" />}
      minWidth={MICROPHONE_WIDTH}
    />
  );
}

export function CameraButton() {
  const { t } = useTranslation('controls');
  const { button, look } = useDeviceToggle('camera');
  return <ToolbarButton {...button} word={t('label.camera')} look={look} />;
}
