import { capacityOf, type ReviewedCount, type ScanToReview } from '@crowd/core';
import { sql } from 'kysely';
import type { Db } from '../db/open';

const COUNTS_EACH_SIDE = 4;

export const COUNT_COLUMNS = ['scans.id', 'count', 'createdAt', 'scans.status'] as const;

type CountRow = Omit<ReviewedCount, 'createdAt'> & { createdAt: Date | string };

export function toReviewedCount({ id, count, createdAt, status }: CountRow): ReviewedCount {
  return { id, count, status, createdAt: new Date(createdAt).toISOString() };
}

const SAME_PLACE = sql`select * from scans as near
  where near.place_id = scans.place_id and near.status <> 'void'`;

const AROUND = sql<CountRow[]>`(
  select json_agg(json_build_object('id', id, 'count', count, 'createdAt', created_at, 'status', status)
    order by created_at, sequence)
  from (
    (${SAME_PLACE} and (near.created_at, near.sequence) <= (scans.created_at, scans.sequence)
      order by created_at desc, sequence desc limit ${sql.lit(COUNTS_EACH_SIDE + 1)})
    union all
    (${SAME_PLACE} and (near.created_at, near.sequence) > (scans.created_at, scans.sequence)
      order by created_at, sequence limit ${sql.lit(COUNTS_EACH_SIDE)})) as around)`;

export async function scansToReview(db: Db, limit: number): Promise<ScanToReview[]> {
  const rows = await db
    .selectFrom('scans')
    .innerJoin('places', 'places.id', 'placeId')
    .select([...COUNT_COLUMNS, 'placeId', 'name', 'category', 'learnedCapacity'])
    .select(AROUND.as('around'))
    .where(sql<boolean>`needs_review`)
    .orderBy('createdAt')
    .orderBy('sequence')
    .limit(limit)
    .execute();
  return rows.map((row) => ({
    ...toReviewedCount(row),
    placeId: row.placeId,
    placeName: row.name,
    capacityEstimate: capacityOf(row),
    around: row.around.map(toReviewedCount),
  }));
}
