import type { VideoTrack } from 'livekit-client';

export interface VideoProps {
  track: VideoTrack;
  /** A face may be cropped to fill its tile, but a screen must be seen whole. */
  fit?: 'cover' | 'contain';
  mirrored?: boolean;
}
