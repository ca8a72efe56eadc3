import { HOUR } from '../time';

export const SCAN_XP = 10;
const BONUS_XP = 5;
/** The bonus goes to whoever refreshes a place that nobody has counted for this long. */
export const BONUS_AFTER = 2 * HOUR;
export const XP_PER_LEVEL = 100;

/** `lastCountAt` is the place's previous accepted scan, by anyone. */
export function bonusXpAt(lastCountAt: number | null, now: number): number {
  return lastCountAt === null || now - lastCountAt >= BONUS_AFTER ? BONUS_XP : 0;
}

export function xpForScan(lastCountAt: number | null, now: number): number {
  return SCAN_XP + bonusXpAt(lastCountAt, now);
}

export function userLevel(xp: number): number {
  return 1 + Math.floor(xp / XP_PER_LEVEL);
}
