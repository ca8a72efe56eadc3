import { DAY, SCANS_PER_DAY } from '@crowd/core';
import { newId } from '../db/ids';
import { addModerator } from '../moderation/operator-tasks';
import type { TestServer } from './test-server';
import type { TestUser } from './test-user';

export const APPROVE = { decision: 'approve', reason: 'Checked' };
export const REJECT = { decision: 'reject', reason: 'Not so' };

export async function signUpModerator(server: TestServer): Promise<TestUser> {
  const moderator = await server.signUp({ handle: `m${newId()}` });
  await addModerator(server.context, moderator.email);
  return moderator;
}

/** Scans new places, for 15 XP each, and gives the scans' ids. It moves the clock on by days. */
export async function scanNewPlaces(
  server: TestServer,
  user: TestUser,
  places: number,
): Promise<string[]> {
  const scanIds: string[] = [];
  for (let made = 0; made < places; made++) {
    if (made > 0 && made % SCANS_PER_DAY === 0) server.clock.advance(DAY);
    scanIds.push((await user.scan(await server.addPlace(), 10)).body.scan.id);
  }
  return scanIds;
}
