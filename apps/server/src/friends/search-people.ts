import { searchPeople } from '@crowd/core';
import { sql } from 'kysely';
import { PERSON_COLUMNS, toPerson } from '../accounts/users';
import { route } from '../http/route';
import { blockedWith } from './ties';

const MAX_RESULTS = 10;
/** Sorts after every character that a handle may hold. */
const PAST_ANY_HANDLE = '~';

export default route(searchPeople, async ({ context: { db }, userId, query: { q } }) => {
  if (!q) return { people: [] };
  // A range and not LIKE, which a prepared statement cannot take to the index.
  const rows = await db
    .selectFrom('users')
    .select(PERSON_COLUMNS)
    .where(sql<boolean>`handle ~>=~ ${q} and handle ~<~ ${q + PAST_ANY_HANDLE}`)
    .where('deletionRequestedAt', 'is', null)
    .where('suspendedAt', 'is', null)
    .where('id', '<>', userId)
    .where('id', 'not in', blockedWith(userId))
    .orderBy(sql`handle using ~<~`)
    .limit(MAX_RESULTS)
    .execute();
  return { people: rows.map(toPerson) };
});
