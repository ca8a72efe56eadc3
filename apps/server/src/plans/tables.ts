import type { MemberState } from '@crowd/core';

export interface PlanTables {
  plans: {
    id: string;
    ownerId: string | null;
    startAt: Date;
    version: number;
    doneAt: Date | null;
    cancelled: boolean;
    createdAt: Date;
  };
  planPlaces: { planId: string; placeId: string; position: number };
  planMembers: Omit<MemberState, 'arrivedAt'> & {
    planId: string;
    position: number;
    /** Lowest for the earliest promoted; null for all but co-owners. */
    coOwnerRank: number | null;
    arrivedAt: Date | null;
  };
}
