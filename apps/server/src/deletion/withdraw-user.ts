import { endSessions } from '../accounts/sessions';
import type { UserRow } from '../accounts/users';
import type { Context } from '../context';
import type { Work } from '../db/transact';
import { withdrawPerson } from '../friends/withdraw-person';
import { restand } from '../rewards/boards';

/** All that deletion and suspension do at once. The caller has marked, and so locked, the row. */
export async function withdrawUser(context: Context, work: Work, user: UserRow): Promise<void> {
  await endSessions(work, 'email', user.email);
  await withdrawPerson(context, work, user.id);
  await work.db
    .deleteFrom('placeFixes')
    .where('userId', '=', user.id)
    .where('status', '=', 'pending')
    .execute();
  restand(work, user.id);
}
