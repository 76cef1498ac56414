import type { VideoTrack } from 'livekit-client';

export interface VideoProps {
  track: VideoTrack;
  mirrored?: boolean;
}
