import type { InboxNotification } from '@crowd/core';
import type { GeneratedAlways } from 'kysely';

export interface NotificationTables {
  notifications: Omit<InboxNotification, 'createdAt'> & {
    userId: string;
    sequence: GeneratedAlways<number>;
    /** Whom the text names, so that it can go when they do. */
    aboutUserId: string | null;
    createdAt: Date;
  };
}
