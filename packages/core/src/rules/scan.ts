import { distanceMetres, type LatLng } from '../geo';
import { DAY, describeMoment, istStartOf, MINUTE } from '../time';
import { medianOf, recentCounts, type TimedCount } from './level';

export const SCAN_RADIUS_METRES = 150;
export const MAX_COUNT = 500;
export const SCAN_COOLDOWN = 20 * MINUTE;
export const SCANS_PER_DAY = 6;

const RECENT_COUNTS_TO_FLAG = 3;
const FLAG_ABOVE_TIMES_MEDIAN = 3;
/** Three times zero would flag the first person through the door. */
const FLAG_ABOVE_WHEN_EMPTY = 10;
const UNUSUAL_ABOVE_TIMES_CAPACITY = 2;

export function isWithinScanRange(position: LatLng, place: LatLng): boolean {
  return distanceMetres(position, place) <= SCAN_RADIUS_METRES;
}

export interface OwnScan {
  placeId: string;
  at: number;
}

interface ScanLimit {
  code: 'cooldown' | 'daily_limit';
  /** When a scan here will pass both limits. */
  retryAt: number;
}

/** Scans before this instant cannot limit one made now. */
export function scanLimitsReachBackTo(now: number): number {
  return Math.min(istStartOf(DAY, now), now - SCAN_COOLDOWN);
}

export function scanLimitFor(
  placeId: string,
  ownScans: readonly OwnScan[],
  now: number,
): ScanLimit | null {
  const today = istStartOf(DAY, now);
  const scansToday = ownScans.filter(({ at }) => at >= today).length;
  const quotaBackAt = scansToday >= SCANS_PER_DAY ? today + DAY : now;
  const here = ownScans.filter((scan) => scan.placeId === placeId);
  const cooledAt = Math.max(now, ...here.map(({ at }) => at + SCAN_COOLDOWN));

  const retryAt = Math.max(cooledAt, quotaBackAt);
  if (retryAt === now) return null;
  return { code: cooledAt > now ? 'cooldown' : 'daily_limit', retryAt };
}

export function describeScanLimit({ code, retryAt }: ScanLimit, now: number): string {
  const rule =
    code === 'cooldown'
      ? `One scan per place every ${SCAN_COOLDOWN / MINUTE} minutes.`
      : `That's all ${SCANS_PER_DAY} scans for today.`;
  // Rounded up, so that the minute named is one at which the scan passes.
  return `${rule} Next: ${describeMoment(Math.ceil(retryAt / MINUTE) * MINUTE, now)}.`;
}

/** `accepted` leaves the new count out. A flagged count waits for a moderator. */
export function shouldFlag(count: number, accepted: readonly TimedCount[], now: number): boolean {
  const recent = recentCounts(accepted, now);
  const median = medianOf(recent);
  if (median === null || recent.length < RECENT_COUNTS_TO_FLAG) return false;
  return count > (median === 0 ? FLAG_ABOVE_WHEN_EMPTY : median * FLAG_ABOVE_TIMES_MEDIAN);
}

/** An unusual count stays accepted, but a moderator sees it too. */
export function isUnusual(count: number, capacityBefore: number): boolean {
  return count > capacityBefore * UNUSUAL_ABOVE_TIMES_CAPACITY;
}
