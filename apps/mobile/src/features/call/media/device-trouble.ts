import type { DeviceProblem, DevicesState } from './devices';
import type { DeviceKind } from './platform.types';

export interface DeviceTrouble {
  problem: DeviceProblem;
  subject: DeviceKind | 'both';
}

/** The one thing to say about devices that failed. The microphone comes first, since a meeting needs it more. */
export function deviceTrouble({ microphone, camera }: Pick<DevicesState, DeviceKind>): DeviceTrouble | undefined {
  if (microphone.status === 'failed') {
    const alike = camera.status === 'failed' && camera.problem === microphone.problem;
    // A refusal outranks, as it is the one that leads to Settings.
    if (!alike && camera.status === 'failed' && camera.problem === 'denied')
      return { problem: 'denied', subject: 'camera' };
    return { problem: microphone.problem, subject: alike ? 'both' : 'microphone' };
  }
  return camera.status === 'failed' ? { problem: camera.problem, subject: 'camera' } : undefined;
}
