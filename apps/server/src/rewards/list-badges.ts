import { BADGE_IDS, BADGES, listBadges } from '@crowd/core';
import { route } from '../http/route';

export default route(listBadges, async ({ context: { db }, userId }) => {
  const held = await db.selectFrom('userBadges').selectAll().where('userId', '=', userId).execute();
  const badges = BADGE_IDS.map((id) => ({
    ...BADGES[id],
    earnedAt: held.find(({ badgeId }) => badgeId === id)?.earnedAt.toISOString() ?? null,
  }));
  return { badges };
});
