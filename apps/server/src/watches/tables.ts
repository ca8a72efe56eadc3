import type { Level } from '@crowd/core';

export interface WatchTables {
  watches: {
    userId: string;
    placeId: string;
    active: boolean;
    lastNotifiedLevel: Level;
    lastNotifiedAt: Date | null;
    createdAt: Date;
  };
}
