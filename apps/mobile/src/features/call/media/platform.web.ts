import type { DeviceKind, MediaPlatform } from './platform.types';

const INPUT = { microphone: 'audioinput', camera: 'videoinput' } as const;

/** Insecure pages and some messengers' built-in browsers have no `mediaDevices`. */
const canCapture = () => 'mediaDevices' in navigator && 'getUserMedia' in navigator.mediaDevices;

async function choices(kind: DeviceKind) {
  const devices = canCapture() ? await navigator.mediaDevices.enumerateDevices() : [];
  return devices
    .filter((device) => device.kind === INPUT[kind] && device.label)
    .map(({ deviceId, label }) => ({ id: deviceId, label }));
}

export const platform: MediaPlatform = {
  previewHoldsCamera: false,
  canCapture,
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
  startAudioSession: () => Promise.resolve(),
  stopAudioSession: () => Promise.resolve(),
  play(track) {
    const element = document.body.appendChild(track.attach());
    return () => {
      track.detach(element);
      element.remove();
    };
  },
};
