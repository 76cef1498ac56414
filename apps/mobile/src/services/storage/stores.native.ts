import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { memoryStore, type KeyValueStore } from './key-value-store';

/** Preferences and cached lists. */
export const deviceStorage: KeyValueStore = AsyncStorage;

/** Out of backups, and within reach of a call that goes on under the lock screen. */
const KEPT_HERE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Tokens: the Keychain or the Keystore. */
export const secureStorage: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEPT_HERE),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};

/** Lasts as long as the app runs; in a browser, as long as the tab, through reloads. */
export const tabStorage = memoryStore();
