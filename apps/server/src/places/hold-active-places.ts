import { sql } from 'kysely';
import type { Db } from '../db/open';
import { notFound, Refusal } from '../http/refusal';
import type { PlaceRow } from './place-views';

/** Refuses unknown and removed places, and keeps the others from removal until the work ends. */
export async function holdActivePlaces(db: Db, placeIds: string[]): Promise<void> {
  const { rows } = await sql<Pick<PlaceRow, 'name' | 'status'>>`
    select name, status from places where id = any(${placeIds}) order by id for share`.execute(db);
  if (rows.length < placeIds.length) throw notFound('place');
  const removed = rows.find(({ status }) => status === 'removed');
  if (removed) throw new Refusal('place_removed', `${removed.name} has been removed.`);
}
