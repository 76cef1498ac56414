// The Swift and Kotlin halves of Expo's libraries. Their JavaScript runs as it is.
import { jest } from '@jest/globals';
import { randomFillSync, randomUUID } from 'node:crypto';
import { ORIGIN } from '../stand-ins';
import { phone, type Permission } from './phone';

function stateOf(permission: Permission) {
  const granted = phone.permissions[permission];
  const status = granted === undefined ? 'undetermined' : granted ? 'granted' : 'denied';
  return { status, granted: granted === true, canAskAgain: granted !== false, expires: 'never' };
}

const ask = async (permission: Permission) => (phone.ask(permission), stateOf(permission));

const MODULES: Partial<Record<string, object>> = {
  ExponentConstants: { manifest: { name: 'Meeting', version: '0.0.0', scheme: 'mvm', extra: { server: ORIGIN } } },
  ExpoCamera: {
    getCameraPermissionsAsync: async () => stateOf('camera'),
    getMicrophonePermissionsAsync: async () => stateOf('microphone'),
    requestCameraPermissionsAsync: () => ask('camera'),
    requestMicrophonePermissionsAsync: () => ask('microphone'),
  },
  ExpoClipboard: {
    getStringAsync: async () => phone.clipboard,
    setStringAsync: async (text: string) => ((phone.clipboard = text), true),
  },
  ExpoCrypto: { randomUUID, getRandomValues: randomFillSync },
  ExpoKeepAwake: {
    activate: async (tag: string) => void phone.keptAwakeBy.add(tag),
    deactivate: async (tag: string) => void phone.keptAwakeBy.delete(tag),
  },
  ExpoLocalization: { getLocales: () => phone.languages.map((languageTag) => ({ languageTag })) },
  ExpoNetwork: {
    getNetworkStateAsync: async () => ({ type: phone.online ? 'WIFI' : 'NONE', isConnected: phone.online }),
  },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key: string) => phone.keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => void phone.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => void phone.keychain.delete(key),
  },
  ExpoSharing: {
    shareAsync: async (uri: string, { mimeType }: { mimeType: string }) =>
      void phone.sharedFiles.push({ uri, mimeType }),
  },
};

type Lookup = (name: string) => unknown;
const core = jest.requireMock<
  Record<'requireNativeModule' | 'requireOptionalNativeModule', Lookup> & { NativeModule: new () => object }
>('expo-modules-core');

// Any other module is left to jest-expo, whose file system works in memory.
for (const lookup of ['requireNativeModule', 'requireOptionalNativeModule'] as const) {
  const usual = core[lookup];
  core[lookup] = (name) => (MODULES[name] ? Object.assign(new core.NativeModule(), MODULES[name]) : usual(name));
}
