import { useEffect, useRef } from 'react';
import type { VideoProps } from './video.types';

/** Fills its parent. Attaching is also how LiveKit learns which videos are in view, and at what size. */
export function Video({ track, fit = 'cover', mirrored }: VideoProps) {
  const element = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    const video = element.current;
    if (!video) return;
    track.attach(video);
    return () => void track.detach(video);
  }, [track]);

  return (
    <video
      ref={element}
      aria-hidden
      muted
      playsInline
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: fit,
        transform: mirrored ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
