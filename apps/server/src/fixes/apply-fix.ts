import type { Updateable } from 'kysely';
import type { Context } from '../context';
import { newId } from '../db/ids';
import type { Db } from '../db/open';
import type { Tables } from '../db/tables';
import type { Work } from '../db/transact';
import { Refusal } from '../http/refusal';
import type { PlaceRow } from '../places/place-views';
import { withdrawPlace } from '../plans/withdraw-place';
import { waitForTurn } from '../venues/revise-places';
import type { FixRow } from './fix-views';
import { checkNewPlace, type ProposedPlace } from './new-place';

/** With no source record behind it, no import renames or drops it. */
async function addPlace(db: Db, proposed: ProposedPlace): Promise<PlaceRow> {
  // Neither an import nor another moderator may add the same place meanwhile.
  await waitForTurn(db);
  const { city, category, name, area, lat, lng } = await checkNewPlace(db, proposed);
  const source = { sourceName: name, sourceArea: area, sourceLat: lat, sourceLng: lng };
  const fixed = { fixedName: name, fixedArea: area, fixedLat: lat, fixedLng: lng };
  return db
    .insertInto('places')
    .values({ id: newId(), city, category, ...source, ...fixed })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Only columns that imports never write. */
function columnsFor({ type, proposed }: FixRow): Updateable<Tables['places']> {
  if (type === 'not_real') return { status: 'removed' };
  const { name, area, lat, lng } = proposed;
  return { fixedName: name, fixedArea: area, fixedLat: lat, fixedLng: lng };
}

async function changePlace(context: Context, work: Work, fix: FixRow): Promise<PlaceRow> {
  const place = await work.db
    .updateTable('places')
    .set(columnsFor(fix))
    .where('id', '=', fix.placeId)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (fix.type === 'not_real') await withdrawPlace(context, work, place);
  else if (place.status === 'removed') {
    throw new Refusal('place_removed', 'This place has been removed, so reject the fix.');
  }
  return place;
}

/** Gives the place as the approved fix leaves it. */
export async function applyFix(context: Context, work: Work, fix: FixRow): Promise<PlaceRow> {
  const place = await (fix.type === 'new_place'
    ? addPlace(work.db, fix.proposed as ProposedPlace)
    : changePlace(context, work, fix));
  const event = { type: 'places.changed', city: place.city } as const;
  work.publish({ kind: 'city', event, onlyPlaceId: place.id });
  return place;
}
