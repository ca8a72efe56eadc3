import type { FixToReview, LatLng } from '@crowd/core';
import { sql } from 'kysely';
import type { Context } from '../context';
import { toFix } from '../fixes/fix-views';
import { placesAround } from '../fixes/new-place';
import { SUMMARY_COLUMNS, toPlaceSummary } from '../places/place-views';

const NEIGHBOURS_SHOWN = 12;

/** Without their authors: a pin says where someone stood. */
export async function fixesToReview({ db, clock }: Context, limit: number): Promise<FixToReview[]> {
  const fixes = await db
    .selectFrom('placeFixes')
    .selectAll()
    .where('status', '=', sql.lit('pending'))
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
      const around = fix.type === 'new_place' ? await placesAround(db, fix.proposed as LatLng) : [];
      const nearby = around.slice(0, NEIGHBOURS_SHOWN).map(({ name }) => name);
      return { ...toFix(fix), place: place ? toPlaceSummary(place, clock.now()) : null, nearby };
    }),
  );
}
