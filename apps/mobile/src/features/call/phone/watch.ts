import { AppState } from 'react-native';
import type { Devices } from '../media/devices';
import type { Call } from '../state/call';

/** Runs `align` now, and whenever the call, its devices or the app's place on the screen changes. */
export function watch(call: Call, devices: Devices, align: () => void): () => void {
  const appState = AppState.addEventListener('change', align);
  const stops = [() => appState.remove(), call.store.subscribe(align), devices.store.subscribe(align)];
  align();
  return () => {
    for (const stop of stops) stop();
  };
}
