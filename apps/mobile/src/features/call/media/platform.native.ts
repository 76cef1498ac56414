import { registerGlobals } from '@livekit/react-native';
import type { MediaStreamTrack } from '@livekit/react-native-webrtc';
import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { broadcastStarted } from '@/services/native/broadcast';
import { oneAtATime } from '@/services/native/in-turn';
import { previewClosed } from '@/services/native/preview-camera';
import type { DeviceKind, MediaPlatform } from './platform.types';

registerGlobals();

const PERMISSIONS = {
  microphone: { get: Camera.getMicrophonePermissionsAsync, request: Camera.requestMicrophonePermissionsAsync },
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
};

/** Android shows one permission dialog at a time, and refuses a request made meanwhile. */
const inTurn = oneAtATime();

async function wouldPrompt(kind: DeviceKind): Promise<boolean> {
  const { granted, canAskAgain } = await PERMISSIONS[kind].get();
  return !granted && canAskAgain;
}

async function isPermitted(kind: DeviceKind): Promise<boolean> {
  const { get, request } = PERMISSIONS[kind];
  // On Android even a request that shows nothing can send the app to the background for a moment.
  return (await get()).granted || (await request()).granted;
}

export const platform: MediaPlatform = {
  previewClosed,
  mayBeDeniedUnasked: false,
  canShareScreen: true,
  broadcastStarted: Platform.OS === 'ios' ? broadcastStarted : undefined,
  // On Android a stopped screen keeps its service, and a stopped camera a graphics context, of which there are few.
  release: (stopped) => (stopped as unknown as MediaStreamTrack).release(),
  wouldPrompt,
  permit: (kind) => inTurn(() => isPermitted(kind)).catch(() => false),
  choices: () => Promise.resolve([]),
  canFlip: () => Promise.resolve(true),
  openSettings: () => void openSettings(),
  warmUp: () => undefined,
  // Native WebRTC plays every subscribed track by itself.
  play: () => () => undefined,
};
