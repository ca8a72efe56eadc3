import NetInfo from '@react-native-community/netinfo';

/** Reports whether the device has any network. Returns the way to stop. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  // Left alone, NetInfo polls a Google host. Our own requests say whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
