import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** No iPhone's browser lets a page have the whole screen, and an app has it already. */
export const CAN_HIDE_BROWSER = Platform.OS === 'web' && document.fullscreenEnabled;

const ignore = () => undefined;

/** While `isOn`, hides the browser's own bars where it can. Escape, or the browser's way out, calls `onExit`. */
export function useFullWindow(isOn: boolean, onExit: () => void): void {
  const exit = useEffectEvent(onExit);
  useEffect(() => {
    if (!isOn || Platform.OS !== 'web') return;
    const listening = new AbortController();
    document.addEventListener('keydown', ({ key }) => key === 'Escape' && exit(), listening);
    document.addEventListener('fullscreenchange', () => document.fullscreenElement ?? exit(), listening);
    // The whole page, so that the captions, sheets and toasts come along.
    if (CAN_HIDE_BROWSER) document.documentElement.requestFullscreen().catch(ignore);
    return () => {
      listening.abort();
      if (document.fullscreenElement) document.exitFullscreen().catch(ignore);
    };
  }, [isOn]);
}
