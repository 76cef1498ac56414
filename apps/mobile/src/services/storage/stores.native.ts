import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { memoryStore, type KeyValueStore } from './key-value-store';

/** Preferences and cached lists. */
export const deviceStorage: KeyValueStore = AsyncStorage;

/** Tokens: the Keychain or the Keystore. */
export const secureStorage: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};

/** Lasts as long as the app runs; in a browser, as long as the tab, through reloads. */
export const tabStorage = memoryStore();
