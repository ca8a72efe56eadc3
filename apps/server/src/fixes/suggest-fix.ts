import { isDeepStrictEqual } from 'node:util';
import { suggestFix, type Fix, type Suggestion } from '@crowd/core';
import { newId } from '../db/ids';
import type { Db } from '../db/open';
import { transact } from '../db/transact';
import { holdPeople } from '../friends/ties';
import { notFound, Refusal } from '../http/refusal';
import { route } from '../http/route';
import { toFix } from './fix-views';
import { checkNewPlace, requireInside } from './new-place';

/** Keeps one person from burying everyone else's suggestions. */
const MAX_PENDING_FIXES = 30;

/** The values to store, or a refusal of a change that no moderator could make. */
async function checkProposal(db: Db, fix: Suggestion): Promise<Fix['proposed']> {
  if (fix.type === 'new_place') {
    return { ...fix.proposed, area: (await checkNewPlace(db, fix.proposed)).area };
  }
  const place = await db
    .selectFrom('places')
    .select(['city', 'status', 'name', 'area'])
    .where('id', '=', fix.placeId)
    .forKeyShare()
    .executeTakeFirstOrThrow(() => notFound('place'));
  if (place.status === 'removed') {
    throw new Refusal('place_removed', 'This place is no longer listed.');
  }
  if (fix.type === 'position') requireInside(place.city, fix.proposed);
  const isSameName = fix.type === 'name' && fix.proposed.name === place.name;
  if (isSameName || (fix.type === 'area' && fix.proposed.area === place.area)) {
    throw new Refusal('invalid_input', `That is its ${fix.type} already.`);
  }
  return fix.proposed ?? {};
}

export default route(suggestFix, ({ context, userId, body }) =>
  transact(context, async ({ db }) => {
    await holdPeople(db, userId);
    const { type, placeId = null } = body;
    const proposed = await checkProposal(db, body);
    const note = body.note || null;
    const pending = await db
      .selectFrom('placeFixes')
      .selectAll()
      .where('userId', '=', userId)
      .where('status', '=', 'pending')
      .execute();

    // A retry after a lost reply finds its first try.
    const sent = { type, placeId, proposed, note };
    const twin = pending.find((fix) => isDeepStrictEqual(fix, { ...fix, ...sent }));
    if (twin) return { fix: { ...toFix(twin), userId } };
    if (pending.length >= MAX_PENDING_FIXES) {
      const message = `You have ${MAX_PENDING_FIXES} suggestions waiting. Send more once some are reviewed.`;
      throw new Refusal('rate_limited', message);
    }

    const createdAt = new Date(context.clock.now());
    const row = await db
      .insertInto('placeFixes')
      .values({ ...sent, id: newId(), userId, proposed: JSON.stringify(proposed), createdAt })
      .returningAll()
      .executeTakeFirstOrThrow();
    return { fix: { ...toFix(row), userId } };
  }),
);
