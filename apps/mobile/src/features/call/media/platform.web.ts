import { isBuiltInBrowser } from '@/features/joining/other-apps';
import { canCapture, hasWebRtc, USER_AGENT } from '@/utils/browser';
import type { DeviceKind, MediaPlatform } from './platform.types';

const INPUT = { microphone: 'audioinput', camera: 'videoinput' } as const;

/** Which TypeScript's library has yet to learn. */
declare const CaptureController: new () => { setFocusBehavior(behavior: 'no-focus-change'): void };

async function choices(kind: DeviceKind) {
  const devices = canCapture() ? await navigator.mediaDevices.enumerateDevices() : [];
  return devices
    .filter((device) => device.kind === INPUT[kind] && device.label)
    .map(({ deviceId, label }) => ({ id: deviceId, label }));
}

export const platform: MediaPlatform = {
  mayBeDeniedUnasked: isBuiltInBrowser(USER_AGENT),
  // No phone's browser can.
  canShareScreen: canCapture() && 'getDisplayMedia' in navigator.mediaDevices,
  captureController() {
    try {
      const controller = new CaptureController();
      controller.setFocusBehavior('no-focus-change');
      return controller;
    } catch {
      // The browser lacks it, or takes the choice only once the capture has begun.
      return undefined;
    }
  },
  async wouldPrompt(name) {
    // Devices have labels only once permission is given, which also covers browsers that can't be queried.
    try {
      if (!canCapture() || (await choices(name)).length > 0) return false;
      return (await navigator.permissions.query({ name })).state === 'prompt';
    } catch {
      return true;
    }
  },
  permit: () => Promise.resolve(true),
  choices,
  canFlip: async () => matchMedia('(pointer: coarse)').matches && (await choices('camera')).length > 1,
  warmUp() {
    if (!hasWebRtc()) return;
    // A page's first connection starts WebRTC's threads and lists the codecs. With no local description, nothing is sent.
    const rehearse = async () => {
      const connection = new RTCPeerConnection();
      await connection
        .createOffer({ offerToReceiveAudio: true, offerToReceiveVideo: true })
        .finally(() => connection.close());
    };
    rehearse().catch(() => undefined);
  },
  play(track) {
    const element = document.body.appendChild(track.attach());
    return () => {
      track.detach(element);
      element.remove();
    };
  },
};
