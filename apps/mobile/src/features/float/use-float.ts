import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { showToast } from '@/components/ui';

/** One of the ways of showing captions over other apps. */
export interface Floater {
  /** Android has no window for them, only a notification. */
  kind?: 'float' | 'notification';
  isOn: boolean;
  /** Called from inside a tap, as browsers demand. */
  setOn: (isOn: boolean) => Promise<unknown>;
}

const useFloater = create<Floater | undefined>(() => undefined);

/** For the one component that floats the captions on this device. */
export function useOfferFloat({ kind, isOn, setOn }: Floater): void {
  const latest = useEffectEvent(setOn);
  useEffect(() => {
    useFloater.setState({ kind, isOn, setOn: (wanted) => latest(wanted) }, true);
    return () => useFloater.setState(undefined, true);
  }, [kind, isOn]);
}

/** Whether the captions stay in sight over other apps. A notification is read only with the shade pulled down. */
export const useIsFloating = (): boolean =>
  useFloater((floater) => floater?.isOn === true && floater.kind !== 'notification');

/** For a button. Undefined on a device that can't float anything. */
export function useFloat(): { isOn: boolean; label: string; toggle: () => void } | undefined {
  const { t } = useTranslation('controls');
  const floater = useFloater();
  if (!floater) return undefined;
  const { kind = 'float', isOn, setOn } = floater;
  return {
    isOn,
    label: t(isOn ? `${kind}.stop` : `${kind}.start`),
    toggle: () => void setOn(!isOn).catch(() => showToast(t(`${kind}.failed`))),
  };
}
