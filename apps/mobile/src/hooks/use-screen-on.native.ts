import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the phone from locking while someone only reads or waits. */
export function useScreenOn(): void {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
