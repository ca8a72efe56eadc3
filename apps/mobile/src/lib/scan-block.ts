import {
  distanceMetres,
  formatIst,
  isWithinScanRange,
  MINUTE,
  SCAN_COOLDOWN,
  SCAN_RADIUS_METRES,
  SCANS_PER_DAY,
  type LatLng,
  type PlacePage,
} from '@crowd/core';
import type { Reading } from '@/stores/position';
import { describeDistance } from './distance';
import { POSITION_MESSAGES, type PositionProblem } from './position-problems';

export interface ScanBlock {
  code: 'offline' | 'place_removed' | PositionProblem | 'too_far' | 'cooldown' | 'daily_limit';
  message: string;
}

interface Situation {
  online: boolean;
  place: LatLng & { status?: 'active' | 'removed' };
  reading: Reading;
  scanLimit: PlacePage['scanLimit'];
  now: number;
}

function limitBlock(limit: PlacePage['scanLimit'], now: number): ScanBlock | null {
  if (!limit) return null;
  const retryAt = Date.parse(limit.retryAt);
  if (retryAt <= now) return null;
  // A wait longer than any cooldown means that the scan was also the day's last.
  if (limit.code === 'daily_limit' || retryAt - now > SCAN_COOLDOWN + MINUTE) {
    const message = `That’s all ${SCANS_PER_DAY} scans for today. You can scan again after midnight.`;
    return { code: 'daily_limit', message };
  }
  const from = formatIst(Math.ceil(retryAt / MINUTE) * MINUTE, 'HH:mm');
  const message = `One scan per place every ${SCAN_COOLDOWN / MINUTE} minutes. Scan here again at ${from}.`;
  return { code: 'cooldown', message };
}

/** The first reason that a scan would be refused, known before the camera opens. */
export function scanBlockFor(situation: Situation): ScanBlock | null {
  const { online, place, reading, scanLimit, now } = situation;
  if (!online) return { code: 'offline', message: 'You’re offline. Scanning needs a connection.' };
  if (place.status === 'removed') {
    return { code: 'place_removed', message: 'This place has been removed.' };
  }
  if (reading.problem !== null) {
    return { code: reading.problem, message: POSITION_MESSAGES[reading.problem] };
  }
  if (!isWithinScanRange(reading.position, place)) {
    // Rounding must not turn 151 m into the 150 m that would pass.
    const away = describeDistance(
      Math.max(SCAN_RADIUS_METRES + 10, distanceMetres(reading.position, place)),
    );
    const message = `Get closer: you’re ${away} away, and scans work within ${SCAN_RADIUS_METRES} m.`;
    return { code: 'too_far', message };
  }
  return limitBlock(scanLimit, now);
}
