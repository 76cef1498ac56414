import { useCall, useCallSession, useMedia } from './use-call';

/** Whether the others are heard on this device. Call `toggle` from inside a tap. */
export function useSound(): { isOn: boolean; toggle: () => void } {
  const session = useCallSession();
  const readsOnly = useCall((state) => state.readsOnly);
  const isOn = !useMedia(({ silenced }) => silenced) && !readsOnly;
  return { isOn, toggle: () => (isOn ? session.media.silence(true) : session.startListening()) };
}
