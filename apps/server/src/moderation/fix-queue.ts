import {
  distanceMetres,
  isWithinScanRange,
  type FixToReview,
  type PlaceSummary,
} from '@crowd/core';
import { cityAt } from '@crowd/venues/geography';
import type { Context } from '../context';
import { toFix, type FixRow } from '../fixes/fix-views';
import { SUMMARY_COLUMNS, toPlaceSummary } from '../places/place-views';

const NEIGHBOURS_SHOWN = 12;

async function neighboursOf(context: Context, { type, proposed }: FixRow): Promise<string[]> {
  const { lat, lng } = proposed;
  if (type !== 'new_place' || lat === undefined || lng === undefined) return [];
  const pin = { lat, lng };
  const city = cityAt(pin);
  const places: PlaceSummary[] = city ? [...(await context.cityLists.placesOf(city)).values()] : [];
  return places
    .filter((place) => isWithinScanRange(pin, place))
    .sort((a, b) => distanceMetres(pin, a) - distanceMetres(pin, b))
    .slice(0, NEIGHBOURS_SHOWN)
    .map(({ name }) => name);
}

/** Without their authors: a pin says where someone stood. */
export async function fixesToReview(context: Context, limit: number): Promise<FixToReview[]> {
  const { db, clock } = context;
  const fixes = await db
    .selectFrom('placeFixes')
    .selectAll()
    .where('status', '=', 'pending')
    .orderBy('createdAt')
    .orderBy('id')
    .limit(limit)
    .execute();
  const placeIds = fixes.flatMap(({ placeId }) => placeId ?? []);
  const places = await db
    .selectFrom('places')
    .select(SUMMARY_COLUMNS)
    .where(({ eb, fn, val }) => eb('id', '=', fn.any(val(placeIds))))
    .execute();

  return Promise.all(
    fixes.map(async (fix) => {
      const place = places.find(({ id }) => id === fix.placeId);
      const nearby = await neighboursOf(context, fix);
      return { ...toFix(fix), place: place ? toPlaceSummary(place, clock.now()) : null, nearby };
    }),
  );
}
