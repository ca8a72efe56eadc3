import type { GpsFix, LocationAccess } from './position-problems';

// expo-location's web module mixes up watch ids and hands out old fixes, so this goes direct.

const ACCESS: Record<PermissionState, LocationAccess> = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'unasked',
};

/** Safari goes on saying "prompt" after the user has answered. */
let answer: LocationAccess | undefined;

export async function readLocationAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return (state === 'prompt' && answer) || ACCESS[state];
}

export async function promptForLocation(): Promise<void> {
  answer = await new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      // Only the answer matters here. The timeout starts once the user has given it.
      { maximumAge: Infinity, timeout: 1000 },
    );
  });
}

export function watchFixes(onFix: (fix: GpsFix) => void): () => void {
  const watch = navigator.geolocation.watchPosition(
    ({ coords: { latitude, longitude, accuracy } }) =>
      onFix({ lat: latitude, lng: longitude, accuracy, mocked: false }),
    null,
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(watch);
}
