import { useCameraPermission } from 'react-native-vision-camera';

/** Whether only the phone's settings can now allow the camera. It never prompts. */
export function useCameraDenied(): boolean {
  const { hasPermission, canRequestPermission } = useCameraPermission();
  return !hasPermission && !canRequestPermission;
}
