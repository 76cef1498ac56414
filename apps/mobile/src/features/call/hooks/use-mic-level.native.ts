import type { LocalAudioTrack } from 'livekit-client';

/** Native WebRTC records only while a track is being sent, so before the call there is no level to show. */
export const useMicLevel: (track: LocalAudioTrack | undefined) => number | undefined = () => undefined;
