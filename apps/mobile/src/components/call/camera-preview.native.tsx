import { CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';
import { useDevices } from '@/features/call/hooks/use-call';

/** Holds the camera for as long as it is on screen. */
export function CameraPreview() {
  const previewing = useDevices(({ camera }) => camera.status === 'previewing');
  return previewing && <CameraView facing="front" mute style={StyleSheet.absoluteFill} />;
}
