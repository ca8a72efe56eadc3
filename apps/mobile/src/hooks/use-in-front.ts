import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { watchForeground } from '@/lib/foreground';

/** False while the app is in the background. */
export function useInFront(): boolean {
  return useSyncExternalStore(watchForeground, () => AppState.currentState !== 'background');
}
