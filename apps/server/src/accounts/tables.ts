import type { City, User } from '@crowd/core';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: string;
    email: string;
    handle: string;
    displayName: string;
    birthDate: string;
    city: City;
    role: Generated<User['role']>;
    xp: Generated<number>;
    freeUntil: Date | null;
    shareLocation: Generated<boolean>;
    notificationsOn: Generated<boolean>;
    pushToken: string | null;
    hiddenFromBoard: Generated<boolean>;
    avatarPixels: string;
    avatarAccessories: Generated<string[]>;
    avatarUpdatedAt: Date;
    createdAt: Date;
    suspendedAt: Date | null;
    deletionRequestedAt: Date | null;
  };
  signInCodes: {
    email: string;
    codeHash: string | null;
    codeExpiresAt: Date | null;
    sends: number;
    wrongTries: Generated<number>;
    limitsResetAt: Date;
  };
  sessions: {
    tokenHash: string;
    email: string;
    /** Null until the verified address has made its profile. */
    userId: string | null;
    expiresAt: Date;
  };
}
