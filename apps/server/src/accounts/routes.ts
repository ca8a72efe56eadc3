import { getMe, signOut } from '@crowd/core';
import { transact } from '../db/transact';
import { route, type Route } from '../http/route';
import createUser from './create-user';
import requestCode from './request-code';
import { endSessions } from './sessions';
import updateMe from './update-me';
import { loadUser } from './users';
import verifyCode from './verify-code';

export const accountRoutes: Route[] = [
  requestCode,
  verifyCode,
  createUser,
  updateMe,
  route(getMe, async ({ context, userId }) => ({ user: await loadUser(context, userId) })),
  route(signOut, ({ context, session }) =>
    transact(context, (work) => endSessions(work, 'tokenHash', session.tokenHash)),
  ),
];
