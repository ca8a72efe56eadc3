import { BOARD_ROWS, boardCutOff, getLeaderboard, type BoardRow } from '@crowd/core';
import { sql } from 'kysely';
import { loadPeople, loadUser } from '../accounts/users';
import { blockedWith } from '../friends/ties';
import { route } from '../http/route';
import { liveStanding } from './standings';

export default route(getLeaderboard, async ({ context, userId, query: { city, period } }) => {
  const { db, clock, boards } = context;
  const now = clock.now();
  const cutOff = boardCutOff(now);
  const [board, viewer, own, blocked] = await Promise.all([
    boards.of(city, cutOff),
    loadUser(context, userId),
    liveStanding(db, userId, now),
    db.selectNoFrom(sql<string[]>`array${blockedWith(userId)}`.as('ids')).executeTakeFirstOrThrow(),
  ]);

  // The viewer's delayed standing gives way to their live one.
  const leftOut = new Set([userId, ...blocked.ids]);
  const top = board[period].top(BOARD_ROWS, leftOut);
  const isListed = viewer.city === city && !viewer.hiddenFromBoard && own && own[period] > 0;
  const rank = isListed ? board[period].rankOf(own, leftOut) : null;
  if (own && rank) top.splice(rank - 1, 0, own);

  const shown = top.slice(0, BOARD_ROWS);
  const ids = shown.map((standing) => standing.userId);
  const people = await loadPeople(db, ids);
  const rows = shown.flatMap((standing, index): BoardRow[] => {
    const person = people.get(standing.userId);
    return person ? [{ ...person, rank: index + 1, xp: standing[period] }] : [];
  });

  return {
    rows,
    me: viewer.city === city ? { ...viewer, rank, xp: own?.[period] ?? 0 } : null,
    countedUpTo: new Date(cutOff).toISOString(),
  };
});
