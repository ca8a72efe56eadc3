import Constants from 'expo-constants';
import { Platform } from 'react-native';

interface BuildSettings {
  serverUrl?: string;
  googleMaps?: Partial<Record<typeof Platform.OS, boolean>>;
}

const built: BuildSettings = Constants.expoConfig?.extra ?? {};

/** A browser uses the server that served it; a development build, the machine that runs Metro. */
function defaultServerUrl(): string {
  if (Platform.OS === 'web') return window.location.origin;
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1'}:4000`;
}

export const SERVER_URL = (built.serverUrl || defaultServerUrl()).replace(/\/+$/, '');

/** Whether this build has a Google Maps key for the platform that it runs on. */
export const HAS_GOOGLE_MAPS = built.googleMaps?.[Platform.OS] === true;
