import { listOwnFixes } from '@crowd/core';
import { sql } from 'kysely';
import { route } from '../http/route';
import { toFix } from './fix-views';

const LATEST_FIXES = 100;

export default route(listOwnFixes, async ({ context: { db }, userId }) => {
  const rows = await db
    .selectFrom('placeFixes')
    .leftJoin('places', 'places.id', 'placeId')
    .selectAll('placeFixes')
    .select(sql<string>`coalesce(places.name, proposed ->> 'name')`.as('placeName'))
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(LATEST_FIXES)
    .execute();
  return { fixes: rows.map((row) => ({ ...toFix(row), placeName: row.placeName })) };
});
