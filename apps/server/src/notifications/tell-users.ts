import type { ServerEvent } from '@crowd/core';
import type { Work } from '../db/transact';

/** Half of what one message between servers can carry, leaving the rest for the event. */
const USERS_PER_MESSAGE = 200;

/** Sends an event to every socket of these people, once the work commits. */
export function tellUsers(work: Work, userIds: string[], event: ServerEvent): void {
  for (let from = 0; from < userIds.length; from += USERS_PER_MESSAGE) {
    work.publish({ kind: 'users', userIds: userIds.slice(from, from + USERS_PER_MESSAGE), event });
  }
}
