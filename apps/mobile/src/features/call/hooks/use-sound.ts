import { useTranslation } from 'react-i18next';
import { useCall, useCallSession, useMedia } from './use-call';

/** Whether the others are heard on this device. Call `toggle` from inside a tap. */
export function useSound(): { isOn: boolean; label: string; toggle: () => void } {
  const { t } = useTranslation('controls');
  const session = useCallSession();
  const readsOnly = useCall((state) => state.readsOnly);
  const isOn = !useMedia(({ silenced }) => silenced) && !readsOnly;
  // For a reader it is also the only way to the pictures.
  const label = t(readsOnly ? 'sound.connect' : isOn ? 'sound.turnOff' : 'sound.turnOn');
  return { isOn, label, toggle: () => (isOn ? session.media.silence(true) : session.startListening()) };
}
