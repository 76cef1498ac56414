import { pause } from './in-turn';

/** expo-camera closes the camera on another thread after its view is gone, and doesn't say when. This is a guess. */
const CLOSING_MS = 300;

let closed = Promise.resolve();

/** Call this as a preview appears. It returns what to call once the preview is gone. */
export function previewOpened(): () => void {
  let onGone: () => void;
  closed = new Promise<void>((resolve) => (onGone = resolve)).then(() => pause(CLOSING_MS));
  return () => onGone();
}

/** Two holders of one camera interrupt each other, so the call waits for this before it opens its own. */
export const previewClosed = (): Promise<void> => closed;
