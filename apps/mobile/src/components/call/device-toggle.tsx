import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, showToast } from '@/components/ui';
import { useCall, useCallSession, useDevices } from '@/features/call/hooks/use-call';
import { isWanted } from '@/features/call/media/devices';
import type { DeviceKind } from '@/features/call/media/platform.types';
import { isKeptMuted } from '@/features/call/state/call-state';
import { SpeakingNotice } from './speaking-notice';
import { Badge, ToolbarButton } from './toolbar-button';

const ICONS = {
  microphone: { on: 'mic-outline', off: 'mic-off' },
  camera: { on: 'videocam-outline', off: 'videocam-off-outline' },
} as const;

/** Fits the longest word for "Muted". */
const MICROPHONE_WIDTH = 62;

function useDeviceToggle(kind: DeviceKind) {
  const { t } = useTranslation(['call', 'controls']);
  const session = useCallSession();
  const [telling, setTelling] = useState(false);
  const on = useDevices((state) => isWanted(state[kind]));
  const muted = kind === 'microphone' && !on;
  const hint = useCall(({ phase }) => isKeptMuted(phase)) && muted ? t('controls:hint.keptMuted') : undefined;
  const onPress = () => {
    if (hint !== undefined) showToast(hint);
    else if (muted && !session.hasSeenNotice) setTelling(true);
    else session.devices.toggle(kind);
  };
  const button = {
    icon: ICONS[kind][on ? 'on' : 'off'],
    label: t(on ? `${kind}.turnOff` : `${kind}.turnOn`),
    onPress,
  };
  const notice = <SpeakingNotice visible={telling} onClose={() => setTelling(false)} />;
  return { button, notice, muted, hint, look: on ? 'solid' : 'outline' } as const;
}

export function DeviceToggle({ kind, size }: { kind: DeviceKind; size: number }) {
  const { button, notice, muted, look } = useDeviceToggle(kind);
  return (
    <>
      <IconButton {...button} variant={muted ? 'destructive' : look} size={size} />
      {notice}
    </>
  );
}

export function MicrophoneButton() {
  const { t } = useTranslation('controls');
  const { button, notice, muted, hint, look } = useDeviceToggle('microphone');
  return (
    <>
      <ToolbarButton
        {...button}
        word={t(muted ? 'label.muted' : 'label.mic')}
        hint={hint}
        look={muted ? 'muted' : look}
        badge={hint !== undefined && <Badge icon="lock-closed" />}
        minWidth={MICROPHONE_WIDTH}
      />
      {notice}
    </>
  );
}

export function CameraButton() {
  const { t } = useTranslation('controls');
  const { button, look } = useDeviceToggle('camera');
  return <ToolbarButton {...button} word={t('label.camera')} look={look} />;
}
