import { useEffect, useState } from 'react';
import { platform } from '../media/platform';
import type { DeviceChoice, DeviceKind } from '../media/platform.types';
import { useDevices } from './use-call';

/** The devices to pick from and the one in use. They are listed anew with each track, as names need permission. */
export function useDeviceChoices(kind: DeviceKind): { choices: DeviceChoice[]; currentId: string | undefined } {
  const track = useDevices(({ tracks }) => tracks[kind]);
  const [choices, setChoices] = useState<DeviceChoice[]>([]);
  useEffect(() => {
    platform.choices(kind).then(setChoices, () => setChoices([]));
  }, [kind, track]);
  return { choices, currentId: track?.getSourceTrackSettings().deviceId };
}

export function useCanFlip(): boolean {
  const track = useDevices(({ tracks }) => tracks.camera);
  const [canFlip, setCanFlip] = useState(false);
  useEffect(() => {
    platform.canFlip().then(setCanFlip, () => setCanFlip(false));
  }, [track]);
  return canFlip;
}
