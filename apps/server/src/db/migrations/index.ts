import accounts from './001-accounts';
import places from './002-places';
import scans from './003-scans';
import social from './004-social';
import rewards from './005-rewards';
import moderation from './006-moderation';

/** Run in name order. A released migration is never edited; add the next number instead. */
export const migrations: Record<string, string[]> = {
  '001-accounts': accounts,
  '002-places': places,
  '003-scans': scans,
  '004-social': social,
  '005-rewards': rewards,
  '006-moderation': moderation,
};
