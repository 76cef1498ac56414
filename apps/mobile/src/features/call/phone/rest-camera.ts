import { AppState } from 'react-native';
import type { Devices } from '../media/devices';
import type { Call } from '../state/call';
import { watch } from './watch';

/** Both systems take the camera from an app in the background. Turned off, it shows as a name, not a frozen face. */
export function restCamera(call: Call, devices: Devices): () => void {
  let resting = false;
  return watch(call, devices, () => {
    const { status } = devices.store.getState().camera;
    if (call.store.getState().phase.name !== 'meeting') {
      resting = false;
    } else if (AppState.currentState === 'background' && status === 'on') {
      resting = true;
      devices.toggle('camera');
    } else if (AppState.currentState === 'active' && resting) {
      resting = false;
      if (status === 'off') devices.toggle('camera');
    }
  });
}
