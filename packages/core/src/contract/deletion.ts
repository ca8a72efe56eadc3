import { z } from 'zod';
import { userSchema } from './accounts';
import { endpoint } from './endpoint';
import { timeSchema } from './fields';

export const deleteMe = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete your account: hidden and signed out at once, purged within two days',
  reply: z.object({ user: userSchema.extend({ deletionRequestedAt: timeSchema }) }),
});
