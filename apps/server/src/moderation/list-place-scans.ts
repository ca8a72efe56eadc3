import { listPlaceScans } from '@crowd/core';
import { sql } from 'kysely';
import { route } from '../http/route';
import { COUNT_COLUMNS, toReviewedCount } from './scan-queue';

const PAGE_SIZE = 50;

export default route(listPlaceScans, async ({ context: { db }, params, query: { before } }) => {
  const rows = await db
    .selectFrom('scans')
    .select(COUNT_COLUMNS)
    .where('placeId', '=', params.id)
    .$if(before !== undefined, (scans) =>
      scans.where(
        sql<boolean>`(created_at, sequence) < (select created_at, sequence from scans where id = ${before})`,
      ),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('sequence', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return { scans: rows.slice(0, PAGE_SIZE).map(toReviewedCount), more: rows.length > PAGE_SIZE };
});
