import type { Devices } from '../media/devices';
import type { Call } from '../state/call';
import { followNetwork } from './follow-network';
import { keepRunning } from './keep-running';
import { restCamera } from './rest-camera';

/** Carries a call through the background, the lock screen, a telephone call and a change of network. */
export function followPhone(call: Call, devices: Devices): () => void {
  const stops = [keepRunning(call, devices), restCamera(call, devices), followNetwork(call)];
  return () => {
    for (const stop of stops) stop();
  };
}
