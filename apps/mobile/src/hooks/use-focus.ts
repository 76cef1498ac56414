import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';

// The keyboard's focus in a browser. A phone's screen reader keeps its own place.

type ViewRef = RefObject<View | null>;

const elementOf = ({ current }: ViewRef) => (Platform.OS === 'web' ? (current as HTMLElement | null) : null);

/** Whatever had the focus has been removed or hidden. */
export function focusIsLost(): boolean {
  const { activeElement, body } = document;
  return activeElement === body || !activeElement?.getClientRects().length;
}

/** For a screen, so that Tab and screen readers start at its top. A field that focuses itself is left alone. */
export function useCatchFocus(): ViewRef {
  const ref = useRef<View>(null);
  useEffect(() => {
    const element = elementOf(ref);
    if (element && focusIsLost()) element.focus({ preventScroll: true });
  }, []);
  return ref;
}

/** For a button, which gets the focus back once what it opened has closed. */
export function useReturnFocus(open: boolean): ViewRef {
  const ref = useRef<View>(null);
  const wasOpen = useRef(open);
  useEffect(() => {
    const element = elementOf(ref);
    if (element && wasOpen.current && !open && focusIsLost()) element.focus();
    wasOpen.current = open;
  }, [open]);
  return ref;
}

/** For a pane, which takes the focus as it opens and closes on Escape. */
export function usePaneFocus(onEscape: () => void): ViewRef {
  const ref = useRef<View>(null);
  const onKeyDown = useEffectEvent(({ key, isComposing }: KeyboardEvent) => {
    if (key === 'Escape' && !isComposing) onEscape();
  });
  useEffect(() => {
    const element = elementOf(ref);
    element?.focus({ preventScroll: true });
    // Not React's handler, which text fields keep keys from, and which also hears the sheets that a pane opens.
    element?.addEventListener('keydown', onKeyDown);
    return () => element?.removeEventListener('keydown', onKeyDown);
  }, []);
  return ref;
}
