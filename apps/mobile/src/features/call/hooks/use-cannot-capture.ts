import { canCapture } from '@/utils/browser';
import { deviceTrouble } from '../media/device-trouble';
import { useDevices } from './use-call';

/** Whether this browser lacks capture, or turned out to when it was tried. One device that works disproves it. */
export function useCannotCapture(): boolean {
  const bothFailed = useDevices((state) => {
    const trouble = deviceTrouble(state);
    return trouble?.problem === 'unsupported' && trouble.subject === 'both';
  });
  return bothFailed || !canCapture();
}
