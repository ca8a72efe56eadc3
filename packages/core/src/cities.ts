import type { LatLng } from './geo';

export const CITY_CODES = ['BLR', 'DEL', 'GGN', 'BOM', 'GOA'] as const;
export type City = (typeof CITY_CODES)[number];

/** `centre` is where the map opens, and where distances start when location is denied. */
export const CITIES: Record<City, { name: string; centre: LatLng }> = {
  BLR: { name: 'Bengaluru', centre: { lat: 12.973, lng: 77.607 } },
  DEL: { name: 'Delhi', centre: { lat: 28.631, lng: 77.219 } },
  GGN: { name: 'Gurgaon', centre: { lat: 28.479, lng: 77.081 } },
  BOM: { name: 'Mumbai', centre: { lat: 19.06, lng: 72.833 } },
  GOA: { name: 'Goa', centre: { lat: 15.556, lng: 73.756 } },
};
