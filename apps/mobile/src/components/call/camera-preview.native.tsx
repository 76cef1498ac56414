import { CameraView } from 'expo-camera';
import { useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useDevices } from '@/features/call/hooks/use-call';
import { previewOpened } from '@/services/native/preview-camera';

/** Holds the camera for as long as it is on screen. */
export function CameraPreview() {
  const previewing = useDevices(({ camera }) => camera.status === 'previewing');
  useLayoutEffect(() => (previewing ? previewOpened() : undefined), [previewing]);
  return previewing && <CameraView facing="front" mute style={StyleSheet.absoluteFill} />;
}
