import { FloatingVideo } from './floating-video';
import { FloatingWindow } from './floating-window';

/** Mounted once in a meeting. Offers the best picture-in-picture that this browser has, if any. */
export function FloatingCaptions() {
  const { documentPictureInPicture } = window;
  if (documentPictureInPicture) return <FloatingWindow opener={documentPictureInPicture} />;
  return document.pictureInPictureEnabled && <FloatingVideo />;
}
