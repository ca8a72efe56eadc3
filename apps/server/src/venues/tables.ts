import type { VenueRecord } from '@crowd/venues';

export interface VenueTables {
  /** What each source says about a place. The place's own source_* columns follow from these. */
  placeRecords: { key: string; placeId: string; record: VenueRecord };
  /** One row: which built-in catalogue the database holds. */
  loadedCatalogue: { fingerprint: string };
}
