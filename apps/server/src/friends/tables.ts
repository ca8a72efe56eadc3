import type { ReportKind } from '@crowd/core';
import type { Generated } from 'kysely';

export interface FriendTables {
  friendships: {
    /** The lesser of the two ids. */
    userA: string;
    userB: string;
    status: 'pending' | 'accepted';
    requestedBy: string;
  };
  blocks: { blockerId: string; blockedId: string };
  reports: {
    id: string;
    reporterId: string;
    subjectId: string;
    kind: ReportKind;
    note: string | null;
    status: Generated<'pending' | 'approved' | 'rejected'>;
    reviewerId: string | null;
    reason: string | null;
    createdAt: Date;
  };
}
