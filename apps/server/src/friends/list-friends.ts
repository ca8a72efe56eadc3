import { listFriends, type Person } from '@crowd/core';
import { freeUntilOf, PERSON_COLUMNS, toPerson } from '../accounts/users';
import { route } from '../http/route';
import { linksOf } from './ties';

export default route(listFriends, async ({ context: { db, clock }, userId }) => {
  const rows = await db
    .selectFrom(linksOf(userId).as('link'))
    .innerJoin('users', 'users.id', 'link.otherId')
    .select([...PERSON_COLUMNS, 'users.freeUntil', 'link.status', 'link.requestedBy'])
    .orderBy('users.handle')
    .execute();

  const requests = (mine: boolean): Person[] =>
    rows
      .filter(
        ({ status, requestedBy }) => status === 'pending' && (requestedBy === userId) === mine,
      )
      .map(toPerson);
  const friends = rows
    .filter(({ status }) => status === 'accepted')
    .map((row) => ({ ...toPerson(row), freeUntil: freeUntilOf(row, clock.now()) }));
  return { friends, incoming: requests(false), outgoing: requests(true) };
});
