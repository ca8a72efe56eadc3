import { emailSchema } from '@crowd/core';
import type { Updateable } from 'kysely';
import { updateUser, type UserRow } from '../accounts/users';
import type { Context } from '../context';
import type { Tables } from '../db/tables';
import { transact } from '../db/transact';
import { deleteAccount } from '../deletion/delete-account';
import { tellUsers } from '../notifications/tell-users';
import { OperatorError } from '../operator-error';
import { restand } from '../rewards/boards';

// Each task returns what the command prints.

function accountOf({ db }: Context, typed: string): Promise<UserRow> {
  const email = emailSchema.safeParse(typed).data ?? typed;
  return db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .where('deletionRequestedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new OperatorError(`No account has the address ${email}.`));
}

function change(context: Context, id: string, values: Updateable<Tables['users']>): Promise<void> {
  return transact(context, async (work) => {
    await updateUser(work.db, id, values);
    restand(work, id);
    tellUsers(work, [id], { type: 'account.changed' });
  });
}

export async function listModerators({ db, settings }: Context): Promise<string> {
  const appointed = await db
    .selectFrom('users')
    .select('email')
    .where('role', '=', 'moderator')
    .where('deletionRequestedAt', 'is', null)
    .execute();
  const lines = [
    ...appointed.map(({ email }) => email),
    ...[...settings.moderatorEmails].map((email) => `${email} (MODERATOR_EMAILS)`),
  ];
  return lines.sort().join('\n') || 'There are no moderators.';
}

export async function addModerator(context: Context, typed: string): Promise<string> {
  const { id, email } = await accountOf(context, typed);
  await change(context, id, { role: 'moderator' });
  return `${email} is a moderator.`;
}

export async function removeModerator(context: Context, typed: string): Promise<string> {
  const { id, email } = await accountOf(context, typed);
  if (context.settings.moderatorEmails.has(email)) {
    throw new OperatorError(`${email} is in MODERATOR_EMAILS. Take it out there first.`);
  }
  await change(context, id, { role: 'user' });
  return `${email} is not a moderator.`;
}

export async function reinstate(context: Context, typed: string): Promise<string> {
  const { id, email } = await accountOf(context, typed);
  await change(context, id, { suspendedAt: null });
  return `${email} can sign in.`;
}

export async function deleteForOwner(context: Context, typed: string): Promise<string> {
  const { id, email } = await accountOf(context, typed);
  await deleteAccount(context, id);
  return `The account of ${email} is deleted, and will be purged within two days.`;
}
