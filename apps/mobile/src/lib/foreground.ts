import { AppState } from 'react-native';

/** Reports each move between the foreground and the background. Returns the way to stop. */
export function watchForeground(onChange: (inFront: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is "inactive" under a system prompt, which is neither.
    if (state !== 'inactive') onChange(state === 'active');
  });
  return () => subscription.remove();
}
