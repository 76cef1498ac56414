/** How loud a microphone is, from 0 to 1. */
export { useTrackVolume as useMicLevel } from '@livekit/react-native';
