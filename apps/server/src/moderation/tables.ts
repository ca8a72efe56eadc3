import type { Decision } from '@crowd/core';

export interface ModerationTables {
  scanReviews: {
    scanId: string;
    /** Null once the moderator's account is purged. */
    reviewerId: string | null;
    decision: Decision;
    reason: string;
    reviewedAt: Date;
  };
}
