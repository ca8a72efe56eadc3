import { SECOND } from '@crowd/core';
import * as Location from 'expo-location';
import { serverNow } from '@/stores/clock';
import type { GpsFix, LocationAccess } from './position-problems';

/** A watch may open with the phone's last known fix, from somewhere else. */
const OLDEST_FIX = 15 * SECOND;
const FIX_INTERVAL = 5 * SECOND;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: FIX_INTERVAL,
  distanceInterval: 0,
  // Closing Android's "turn on location" dialog brings the app to the front, which starts a new
  // watch, which would open the dialog again for ever.
  mayShowUserSettingsDialog: false,
};

function accessFrom(permission: Location.LocationPermissionResponse): LocationAccess {
  if (!permission.granted) return permission.canAskAgain ? 'unasked' : 'denied';
  const isRough =
    permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return isRough ? 'approximate' : 'granted';
}

export async function readLocationAccess(): Promise<LocationAccess> {
  return accessFrom(await Location.getForegroundPermissionsAsync());
}

export async function promptForLocation(): Promise<void> {
  await Location.requestForegroundPermissionsAsync();
}

/** Reports high-accuracy fixes made from now on. Returns the way to stop. */
export function watchFixes(onFix: (fix: GpsFix) => void): () => void {
  const watching = Location.watchPositionAsync(
    WATCH_OPTIONS,
    ({ coords, timestamp, mocked = false }) => {
      // A fix is stamped by the phone's clock or by the satellites', and the phone's may be fast.
      if (Math.min(Date.now(), serverNow()) - timestamp > OLDEST_FIX) return;
      onFix({ lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy, mocked });
    },
    // With location services off no fix comes, and the caller's deadline says so.
  ).catch(() => null);
  return () => void watching.then((watch) => watch?.remove());
}
