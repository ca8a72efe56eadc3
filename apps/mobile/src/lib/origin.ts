import { CITIES, distanceMetres, type City, type LatLng } from '@crowd/core';
import { cityAt } from '@crowd/venues/geography';

/** Someone in Noida or Thane is in no listed city, but close enough to measure from. */
const OUTSKIRTS_METRES = 35_000;

/** Where distances in a city start. */
export interface Origin extends LatLng {
  /** False for the city centre, which stands in when the user's position is unknown or elsewhere. */
  isUser: boolean;
}

export function originIn(city: City, position: LatLng | null): Origin {
  const { centre } = CITIES[city];
  if (!position) return { ...centre, isUser: false };
  const here = cityAt(position);
  const isUser = here ? here === city : distanceMetres(position, centre) < OUTSKIRTS_METRES;
  return { ...(isUser ? position : centre), isUser };
}
