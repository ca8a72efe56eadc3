import { getHealth } from '@crowd/core';
import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from '@/constants/settings';

/** Reports whether the device has any network. Returns the way to stop. */
export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  // Left alone, NetInfo polls a Google host.
  NetInfo.configure({
    reachabilityUrl: SERVER_URL + getHealth.path,
    reachabilityTest: async (reply) => reply.ok,
  });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
