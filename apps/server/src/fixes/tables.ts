import type { Fix } from '@crowd/core';
import type { ColumnType, Generated } from 'kysely';

export interface FixTables {
  placeFixes: {
    id: string;
    placeId: string | null;
    userId: string;
    type: Fix['type'];
    /** Written as JSON text. */
    proposed: ColumnType<Fix['proposed'], string, never>;
    note: string | null;
    status: Generated<Fix['status']>;
    reviewerId: string | null;
    reason: string | null;
    createdAt: Date;
  };
}
