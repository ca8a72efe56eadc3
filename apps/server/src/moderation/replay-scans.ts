import { BONUS_AFTER, shouldFlag, xpForScan } from '@crowd/core';

/** A scan that is not void, with its times in milliseconds. */
export interface PastScan {
  id: string;
  userId: string | null;
  count: number;
  at: number;
  /** Null while it is flagged. */
  acceptedAt: number | null;
  xp: number;
  /** A moderator has approved it, so no rule can flag it again. */
  approved: boolean;
}

/** No scan bears on the flag or the XP of one made this much later. */
export const SCAN_REACH = BONUS_AFTER;

/** The accepted counts that the rules saw when the scan was made. `earlier` runs oldest first. */
function seenBy(scan: PastScan, earlier: PastScan[]): PastScan[] {
  const start = earlier.findLastIndex(({ at }) => scan.at - at >= SCAN_REACH) + 1;
  return earlier.slice(start).filter(({ acceptedAt }) => (acceptedAt ?? Infinity) <= scan.at);
}

/** Puts a scan through the rules again, at its own time. */
export function rejudge(scan: PastScan, earlier: PastScan[]): PastScan {
  const seen = seenBy(scan, earlier);
  const isFlagged = shouldFlag(scan.count, seen, scan.at);
  if (isFlagged && !scan.approved) return { ...scan, acceptedAt: null, xp: 0 };
  const xp = xpForScan(seen.at(-1)?.at ?? null, scan.at);
  return { ...scan, acceptedAt: scan.approved ? scan.acceptedAt : scan.at, xp };
}

export function hasChanged(before: PastScan, after: PastScan): boolean {
  return before.acceptedAt !== after.acceptedAt || before.xp !== after.xp;
}

/** A place's scans, oldest first, as they would have gone had `voided` never been made. */
export function replayWithout(scans: PastScan[], voided: PastScan): PastScan[] {
  const index = scans.indexOf(voided);
  const replayed = scans.slice(0, index);
  let lastChangeAt = voided.at;
  for (const scan of scans.slice(index + 1)) {
    const again = scan.at - lastChangeAt < SCAN_REACH ? rejudge(scan, replayed) : scan;
    if (hasChanged(scan, again)) lastChangeAt = scan.at;
    replayed.push(again);
  }
  return replayed;
}
