// The native halves of React Native and of the libraries that are not Expo's.
import { beforeEach, jest } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import { AccessibilityInfo, AppState, DeviceEventEmitter, Dimensions, Linking, NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';
import { phone, type Permission } from './phone';

export const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** A module whose other methods do nothing, so that only what a test can see need be written. */
const lenient = (methods: Record<string, unknown> = {}) =>
  new Proxy(methods, { get: (_, name: string) => (name in methods ? methods[name] : () => Promise.resolve()) });

function capture(kind: 'audio' | 'video') {
  const id = randomUUID();
  phone.captures.set(id, kind);
  phone.unreleasedTracks.add(id);
  return { id, kind, enabled: true, remote: false, readyState: 'live', settings: { deviceId: kind } };
}

function share(message: string, subject: string) {
  if (!phone.canShare) throw new Error('Nothing can take it');
  phone.sharedMessages.push({ message, subject });
}

const MODULES = {
  ActionSheetManager: {
    showShareActionSheetWithOptions(
      content: { message: string; subject: string },
      _: unknown,
      done: (ok: true) => void,
    ) {
      share(content.message, content.subject);
      done(true);
    },
  },
  ShareModule: { share: async ({ message, title }: { message: string; title: string }) => share(message, title) },
  PermissionsAndroid: {
    checkPermission: async (name: string) => phone.permissions[permissionOf(name)] === true,
    requestPermission: async (name: string) => (phone.ask(permissionOf(name)) ? 'granted' : 'denied'),
  },
  WebRTCModule: lenient({
    requestPermission: async (permission: Permission) => phone.ask(permission),
    enumerateDevices: (done: (devices: []) => void) => done([]),
    getUserMedia: (wanted: Record<string, unknown>, done: (streamId: string, tracks: object[]) => void) =>
      done(randomUUID(), (['audio', 'video'] as const).filter((kind) => wanted[kind]).map(capture)),
    mediaStreamTrackSetEnabled(_: number, id: string, enabled: boolean) {
      if (!enabled) phone.captures.delete(id);
    },
    mediaStreamTrackRelease: (id: string) => void phone.unreleasedTracks.delete(id),
  }),
  LivekitReactNativeModule: lenient({
    startAudioSession: async () => void (phone.holdsSound = true),
    stopAudioSession: async () => void (phone.holdsSound = false),
    selectAudioOutput: async (output: string) => void (phone.soundOutput = output),
    getAudioOutputs: async () => (phone.holdsSound ? ['speaker', 'earpiece'] : []),
  }),
  NotifeeApiModule: lenient({
    getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
    displayNotification: async () => void (phone.runsForegroundService = true),
    stopForegroundService: async () => void (phone.runsForegroundService = false),
  }),
  SourceCode: { getConstants: () => ({ scriptURL: 'http://localhost:8081/index.bundle' }) },
  ScreenCapturePickerViewManager: lenient(),
  RNCWebViewModule: lenient(),
  RNCDatePicker: { open: async () => ({ action: 'dateSetAction', timestamp: phone.pickedTime, utcOffset: 0 }) },
  RNCTimePicker: { open: async () => ({ action: 'timeSetAction', timestamp: phone.pickedTime, utcOffset: 0 }) },
  RNCMaterialDatePicker: lenient(),
  RNCMaterialTimePicker: lenient(),
};

function permissionOf(androidName: string): Permission {
  return androidName.endsWith('CAMERA') ? 'camera' : 'microphone';
}

for (const [name, value] of Object.entries(MODULES)) Object.defineProperty(NativeModules, name, { value });

// React Native's preset replaces these whole, with functions that do nothing.
beforeEach(() => Dimensions.set({ window: SCREEN, screen: SCREEN }));
Object.assign(AppState, { currentState: 'active' });
Object.assign(Linking, {
  getInitialURL: async () => phone.openingLink,
  addEventListener: (name: string, listener: () => void) => DeviceEventEmitter.addListener(name, listener),
  openSettings: async () => void (phone.showsSettings = true),
});
AccessibilityInfo.announceForAccessibilityWithOptions = (text) => void phone.announcements.push(text);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// Metro leaves this out of BudouX, by a `browser` field that Jest doesn't read.
jest.mock('linkedom', () => ({}));

// Nothing is laid out here, so a list is told that it has the screen, and that each row is 100 points high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});

const mockDial = (url: string) => void (phone.mediaServer = url);

// LiveKit's client is real but for its connection. It is loaded when the app asks, after the globals that it needs.
jest.mock('livekit-client', () => {
  const livekit = jest.requireActual<typeof import('livekit-client')>('livekit-client');
  class Room extends livekit.Room {
    override connect = async (url: string) => mockDial(url);
  }
  return { ...livekit, Room };
});
