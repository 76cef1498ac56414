/* eslint-disable @typescript-eslint/no-deprecated -- Its successor takes only published tracks, and one's own may not be. */
import { VideoView } from '@livekit/react-native';
import { StyleSheet } from 'react-native';
import type { VideoProps } from './video.types';

/** Fills its parent. */
export function Video({ track, fit = 'cover', mirrored }: VideoProps) {
  // Given another track, Android's view can go on drawing the earlier one too.
  return (
    <VideoView
      key={track.mediaStreamID}
      videoTrack={track}
      mirror={mirrored}
      objectFit={fit}
      style={StyleSheet.absoluteFill}
    />
  );
}
