import type { City } from '@crowd/core';

/** Every key that reaches the device's storage. */
export const diskKeys = {
  /** In the keychain; the rest are in AsyncStorage. */
  token: 'crowd.token',
  user: 'crowd.user',
  viewing: 'crowd.viewing',
  clockOffset: 'crowd.clock-offset',
  cityPlaces: (city: City) => `crowd.places.${city}`,
  alerted: 'crowd.alerted',
  sharingAnsweredBy: 'crowd.sharing-answered-by',
} as const;
