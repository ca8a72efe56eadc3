import type { Person, User } from '@crowd/core';
import { sql, type Selectable, type Updateable } from 'kysely';
import type { Context } from '../context';
import { violates } from '../db/errors';
import type { Db } from '../db/open';
import type { Tables } from '../db/tables';
import { Refusal } from '../http/refusal';

export type UserRow = Selectable<Tables['users']>;

export const PERSON_COLUMNS = [
  'users.id',
  'users.handle',
  'users.displayName',
  'users.avatarPixels',
  'users.avatarAccessories',
  'users.avatarUpdatedAt',
] as const;

type PersonRow = Pick<
  UserRow,
  'id' | 'handle' | 'displayName' | 'avatarPixels' | 'avatarAccessories' | 'avatarUpdatedAt'
>;

export function toPerson(row: PersonRow): Person {
  return {
    id: row.id,
    handle: row.handle,
    displayName: row.displayName,
    avatar: {
      pixels: row.avatarPixels,
      accessories: row.avatarAccessories,
      updatedAt: row.avatarUpdatedAt.toISOString(),
    },
  };
}

export async function loadPeople(db: Db, userIds: string[]): Promise<Map<string, Person>> {
  const rows = await db
    .selectFrom('users')
    .select(PERSON_COLUMNS)
    .where(sql<boolean>`id = any(${userIds})`)
    .execute();
  return new Map(rows.map((row) => [row.id, toPerson(row)]));
}

/** Null once it has passed, since nothing clears the column at 06:00. */
export function freeUntilOf({ freeUntil }: Pick<UserRow, 'freeUntil'>, now: number): string | null {
  return freeUntil && freeUntil.getTime() > now ? freeUntil.toISOString() : null;
}

export function toUser({ settings, clock }: Context, row: UserRow): User {
  return {
    ...toPerson(row),
    email: row.email,
    birthDate: row.birthDate,
    city: row.city,
    role: settings.moderatorEmails.has(row.email) ? 'moderator' : row.role,
    xp: row.xp,
    freeUntil: freeUntilOf(row, clock.now()),
    shareLocation: row.shareLocation,
    notificationsOn: row.notificationsOn,
    hiddenFromBoard: row.hiddenFromBoard,
    createdAt: row.createdAt.toISOString(),
  };
}

export function sessionEnded(): Refusal {
  return new Refusal('unauthorized', 'Sign in to continue.');
}

export async function loadUser(context: Context, userId: string): Promise<User> {
  const row = await context.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirstOrThrow(sessionEnded);
  return toUser(context, row);
}

/** Refuses an account that was deleted meanwhile. In a transaction, it locks the row. */
export function updateUser(
  db: Db,
  userId: string,
  values: Updateable<Tables['users']>,
): Promise<UserRow> {
  return db
    .updateTable('users')
    .set(values)
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(sessionEnded);
}

export function alreadyRegistered(): Refusal {
  return new Refusal('already_registered', 'This address already has an account. Sign in instead.');
}

/** The unique indexes decide, since a check beforehand could lose a race. */
export function refuseDuplicates(error: unknown): never {
  if (violates('one_account_per_email', error)) throw alreadyRegistered();
  if (!violates('one_account_per_handle', error)) throw error;
  throw new Refusal('handle_taken', 'That handle is taken. Try another.');
}
