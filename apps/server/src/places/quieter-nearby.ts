import {
  distanceMetres,
  LEVELS,
  offsetByMetres,
  RECENT_WINDOW,
  WALKING_DISTANCE_METRES,
  type PlaceSummary,
} from '@crowd/core';
import { sql } from 'kysely';
import type { Db } from '../db/open';
import { SUMMARY_COLUMNS, toPlaceSummary, type PlaceRow } from './place-views';

const MAX_SUGGESTIONS = 3;

/** The nearest places of the same kind, within a walk, that a fresh count shows to be quieter. */
export async function quieterNearby(db: Db, place: PlaceRow, now: number): Promise<PlaceSummary[]> {
  if (place.level !== 'filling' && place.level !== 'packed') return [];
  const rows = await db
    .selectFrom('places')
    .select(SUMMARY_COLUMNS)
    // As a literal, so that a prepared plan can use the partial index.
    .where(sql<boolean>`level <> 'unknown'`)
    .where('city', '=', place.city)
    .where('category', '=', place.category)
    .where('lat', '>=', offsetByMetres(place, -WALKING_DISTANCE_METRES).lat)
    .where('lat', '<=', offsetByMetres(place, WALKING_DISTANCE_METRES).lat)
    .where('level', 'in', LEVELS.slice(0, LEVELS.indexOf(place.level)))
    .where('lastCountAt', '>', new Date(now - RECENT_WINDOW))
    .where('status', '=', 'active')
    .where('id', '<>', place.id)
    .execute();
  return rows
    .map((row) => ({ row, metres: distanceMetres(place, row) }))
    .filter(({ metres }) => metres <= WALKING_DISTANCE_METRES)
    .sort((a, b) => a.metres - b.metres)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ row }) => toPlaceSummary(row, now));
}
