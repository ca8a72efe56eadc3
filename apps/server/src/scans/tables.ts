import type { Average, BadgeId } from '@crowd/core';
import type { ColumnType, GeneratedAlways } from 'kysely';

export interface ScanTables {
  scans: {
    id: string;
    /** Orders scans made in the same millisecond. */
    sequence: GeneratedAlways<number>;
    placeId: string;
    /** Null, like the coordinates, once the account is purged. */
    userId: string | null;
    count: number;
    lat: number | null;
    lng: number | null;
    createdAt: Date;
    status: 'accepted' | 'flagged' | 'void';
    needsReview: boolean;
    xp: number;
    /** When its XP was given: at once, or when a moderator approved it. */
    acceptedAt: Date | null;
    idempotencyKey: string | null;
  };
  hourlyProfiles: {
    placeId: string;
    weekday: number;
    hour: number;
    avgCount: number;
    samples: number;
    lastSampleAt: Date;
    /** Written as JSON text. */
    earlier: ColumnType<Average | null, string | null, string | null>;
  };
  userBadges: {
    userId: string;
    badgeId: BadgeId;
    scanId: string;
    earnedAt: Date;
  };
}
