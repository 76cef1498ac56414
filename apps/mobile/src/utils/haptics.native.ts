import { selectionAsync } from 'expo-haptics';

/** A device with no motor refuses, which is no reason to fail a tap. */
export const tick = (): void => void selectionAsync().catch(() => undefined);
