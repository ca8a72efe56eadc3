import {
  CITIES,
  distanceMetres,
  isWithinScanRange,
  offsetByMetres,
  SCAN_RADIUS_METRES,
  type City,
  type LatLng,
  type Suggestion,
} from '@crowd/core';
import { squash } from '@crowd/venues';
import { areaAt, cityAt } from '@crowd/venues/geography';
import type { Db } from '../db/open';
import { Refusal } from '../http/refusal';

export type ProposedPlace = Extract<Suggestion, { type: 'new_place' }>['proposed'];

export function requireInside(city: City, pin: LatLng): void {
  if (cityAt(pin) === city) return;
  throw new Refusal('invalid_input', `That spot is outside ${CITIES[city].name}.`);
}

/** Completes a proposed place from its pin, or refuses one that cannot be listed. */
export async function checkNewPlace(
  db: Db,
  proposed: ProposedPlace,
): Promise<Required<ProposedPlace>> {
  const city = cityAt(proposed);
  if (!city) throw new Refusal('invalid_input', 'That spot is outside the five cities.');
  if (proposed.city) requireInside(proposed.city, proposed);
  const twin = (await placesAround(db, proposed)).find(
    ({ name }) => squash(name) === squash(proposed.name),
  );
  if (twin) throw new Refusal('place_exists', `${twin.name} is already listed here.`);
  return { ...proposed, city, area: proposed.area ?? areaAt(city, proposed) };
}

/** The active places within scanning range of a pin, nearest first. */
export async function placesAround(db: Db, pin: LatLng): Promise<{ name: string }[]> {
  const band = await db
    .selectFrom('places')
    .select(['name', 'lat', 'lng'])
    .where('status', '=', 'active')
    .where('lat', '>=', offsetByMetres(pin, -SCAN_RADIUS_METRES).lat)
    .where('lat', '<=', offsetByMetres(pin, SCAN_RADIUS_METRES).lat)
    .execute();
  return band
    .filter((place) => isWithinScanRange(pin, place))
    .sort((a, b) => distanceMetres(pin, a) - distanceMetres(pin, b));
}
