import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DOCK_HEIGHT, space } from '@/constants/theme';

/** From the bottom of the screen to the top of the floating tab bar. */
export function useDockSpace(): number {
  return useSafeAreaInsets().bottom + space.md + DOCK_HEIGHT;
}
