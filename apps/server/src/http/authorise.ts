import type { Access } from '@crowd/core';
import type { Session } from '../accounts/sessions';
import { loadUser, sessionEnded } from '../accounts/users';
import type { Context } from '../context';
import { Refusal } from './refusal';

export async function authorise(
  context: Context,
  access: Exclude<Access, 'public'>,
  authorization = '',
): Promise<Session> {
  const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  const session = token ? await context.sessions.find(token) : null;
  if (!session) throw sessionEnded();
  if (access === 'verified') return session;
  if (!session.userId) throw new Refusal('profile_required', 'Finish setting up your profile.');
  if (access === 'moderator' && (await loadUser(context, session.userId)).role !== 'moderator') {
    throw new Refusal('forbidden', 'Only moderators can do that.');
  }
  return session;
}
