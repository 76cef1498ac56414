import '@/config/polyfills';
import { afterEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import type { ComponentType, ReactNode } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { Root } from '@/app/root';
import { useAttended } from '@/features/records/attended';
import { queryClient } from '@/services/query-client';
import { useCallEntry } from '@/state/call-entry';
import { usePreferences } from '@/state/preferences';
import { useSessionStore } from '@/state/session';
import { phone } from './phone/phone';
import { HOST, LINK, ORIGIN, TOKENS } from './stand-ins';

const STEP_MS = 100;

/** Does something, then lets time pass on the fake clock. React runs effects only between the steps. */
export async function settle(action: () => unknown = () => undefined, ms = 600): Promise<void> {
  await act(async () => void action());
  for (let passed = 0; passed < ms; passed += STEP_MS) await act(() => jest.advanceTimersByTimeAsync(STEP_MS));
}

interface Launch {
  link?: string;
  signedIn?: boolean;
  wrapper?: ComponentType<{ children: ReactNode }>;
}

/** Starts the whole app, as a tap on its icon or on a link does. */
export async function launch({ link, signedIn, wrapper }: Launch = {}): Promise<void> {
  phone.openingLink = link ?? null;
  if (signedIn) {
    const session = { server: ORIGIN, token: TOKENS.account, user: HOST };
    phone.keychain.set('mvm.session', JSON.stringify({ state: { session }, version: 0 }));
  }
  render(<Root />, { wrapper });
  await settle();
}

export const openLink = (url: string) => settle(() => DeviceEventEmitter.emit('url', { url }));

/** Of several with that name it takes the last, as a dialog's lies over the screen's. */
export async function tap(name: string | RegExp, role = 'button'): Promise<void> {
  const target = screen.getAllByRole(role, { name }).reduce((_, later) => later);
  await settle(() => fireEvent.press(target));
}

export async function type(label: string, text: string): Promise<void> {
  const field = screen.getAllByLabelText(label).reduce((_, later) => later);
  await settle(() => fireEvent.changeText(field, text));
}

/** The file that was last offered to other apps. */
export async function sharedFile() {
  const shared = phone.sharedFiles.at(-1);
  if (!shared) throw new Error('No file was shared');
  return { ...shared, text: await new File(shared.uri).text() };
}

/** Follows the invitation's link as far as Pre-join. */
export async function reachPrejoin(options?: Launch): Promise<void> {
  await launch({ link: LINK, ...options });
  await type('Your name', 'Yuki');
  await tap('日本語', 'radio');
  await tap('Continue');
}

/** Goes into the meeting as Yuki, who reads Japanese. */
export async function joinAsGuest(options?: Launch): Promise<void> {
  await reachPrejoin(options);
  await tap('Join now');
}

// Loading the app anew would take seconds, so its stores are emptied instead.
afterEach(async () => {
  await settle(cleanup, 6000);
  usePreferences.setState({}, true);
  useSessionStore.setState({}, true);
  useCallEntry.setState({}, true);
  useAttended.setState({ meetings: [] });
  queryClient.clear();
  await settle();
  await AsyncStorage.clear();
});
