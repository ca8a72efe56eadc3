import { useWindowDimensions } from 'react-native';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';

/** In points, at normal text size. On a shorter screen a picture pushes the question out of sight. */
const LEAST_HEIGHT = 720;

export function useRoomForPicture(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return !useKeyboardOpen() && height / fontScale >= LEAST_HEIGHT;
}
