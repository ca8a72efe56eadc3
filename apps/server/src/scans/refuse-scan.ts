import {
  describeScanLimit,
  isWithinScanRange,
  SCAN_RADIUS_METRES,
  scanLimitFor,
  type LatLng,
  type OwnScan,
} from '@crowd/core';
import { Refusal } from '../http/refusal';
import type { PlaceRow } from '../places/place-views';

/** Throws the first reason, in the order that the place page shows them. */
export function refuseInvalidScan(
  place: PlaceRow,
  position: LatLng,
  ownScans: OwnScan[],
  now: number,
): void {
  if (place.status === 'removed') {
    throw new Refusal('place_removed', 'This place is no longer listed.');
  }
  if (!isWithinScanRange(position, place)) {
    throw new Refusal('too_far', `Get closer: scans count within ${SCAN_RADIUS_METRES} m.`);
  }
  const limit = scanLimitFor(place.id, ownScans, now);
  if (limit) throw new Refusal(limit.code, describeScanLimit(limit, now), limit.retryAt);
}
