import { AndroidAudioTypePresets, AudioSession, registerGlobals } from '@livekit/react-native';
import { Camera, PermissionStatus } from 'expo-camera';
import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import type { MediaPlatform } from './platform.types';

registerGlobals();

const PERMISSIONS = {
  microphone: { get: Camera.getMicrophonePermissionsAsync, request: Camera.requestMicrophonePermissionsAsync },
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
};

/** Android shows one permission dialog at a time, and refuses a request made meanwhile. */
let lastRequest = Promise.resolve(true);

export const platform: MediaPlatform = {
  previewHoldsCamera: true,
  mayBeDeniedUnasked: false,
  // iOS captures the screen only through a broadcast extension. Without one, a share would stay blank.
  canShareScreen: Platform.OS !== 'ios' || Boolean(Constants.expoConfig?.ios?.infoPlist?.RTCScreenSharingExtension),
  wouldPrompt: async (kind) => (await PERMISSIONS[kind].get()).status === PermissionStatus.UNDETERMINED,
  permit(kind) {
    lastRequest = lastRequest
      .then(() => PERMISSIONS[kind].request())
      .then(
        ({ granted }) => granted,
        () => false,
      );
    return lastRequest;
  },
  choices: () => Promise.resolve([]),
  canFlip: () => Promise.resolve(true),
  openSettings: () => void openSettings(),
  warmUp: () => undefined,
  async startAudioSession() {
    await AudioSession.configureAudio({
      android: {
        preferredOutputList: ['bluetooth', 'headset', 'speaker', 'earpiece'],
        audioTypeOptions: AndroidAudioTypePresets.communication,
      },
      ios: { defaultOutput: 'speaker' },
    });
    await AudioSession.startAudioSession();
  },
  stopAudioSession: () => AudioSession.stopAudioSession(),
  // Native WebRTC plays every subscribed track by itself.
  play: () => () => undefined,
};
