import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Turns Back, on Android or in a browser, into `onBack`, and has a browser ask before it closes the page. */
export function useLeaveGuard(onBack: () => void): void {
  usePreventRemove(true, onBack);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const ask = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, []);
}
