import { listWatches, unwatchPlace, watchPlace } from '@crowd/core';
import { transact } from '../db/transact';
import { holdPeople } from '../friends/ties';
import { route, type Route } from '../http/route';
import { holdActivePlaces } from '../places/hold-active-places';
import { SUMMARY_COLUMNS, toPlaceSummary } from '../places/place-views';

const list = route(listWatches, async ({ context: { db, clock }, userId }) => {
  const rows = await db
    .selectFrom('watches')
    .innerJoin('places', 'places.id', 'watches.placeId')
    .select(SUMMARY_COLUMNS)
    .where('userId', '=', userId)
    .where('active', '=', true)
    .orderBy('watches.createdAt', 'desc')
    .execute();
  return { places: rows.map((row) => toPlaceSummary(row, clock.now())) };
});

const watch = route(watchPlace, ({ context, userId, params: { id: placeId } }) =>
  transact(context, async ({ db }) => {
    await holdPeople(db, userId);
    await holdActivePlaces(db, [placeId]);
    const createdAt = new Date(context.clock.now());
    const fresh = { active: true, lastNotifiedLevel: 'unknown', createdAt } as const;
    await db
      .insertInto('watches')
      .values({ userId, placeId, ...fresh })
      .onConflict((existing) =>
        existing
          .columns(['userId', 'placeId'])
          .doUpdateSet(fresh)
          .where('watches.active', '=', false),
      )
      .execute();
  }),
);

const unwatch = route(unwatchPlace, async ({ context, userId, params }) => {
  await context.db
    .updateTable('watches')
    .set({ active: false })
    .where('userId', '=', userId)
    .where('placeId', '=', params.id)
    .execute();
});

export const watchRoutes: Route[] = [list, watch, unwatch];
