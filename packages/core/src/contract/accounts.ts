import { z } from 'zod';
import { endpoint } from './endpoint';
import { citySchema, idSchema, timeSchema, typedText } from './fields';

export const CODE_DIGITS = 6;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long')
  .regex(z.regexes.email, 'Enter an e-mail address like name@example.com');

/** Any other wrong code is "not valid" too, so its form is not checked here. */
const codeSchema = z
  .string()
  .max(64)
  .overwrite((pasted) => pasted.replace(/[\s-]/g, ''));

export function tidyHandle(typed: string): string {
  return typed.trim().replace(/^@/, '').toLowerCase();
}

export const handleSchema = z
  .string()
  .overwrite(tidyHandle)
  .regex(/^[a-z0-9_]{3,20}$/, 'Use 3 to 20 letters, digits or underscores');

export const displayNameSchema = typedText(40, 'Enter your name');

export const birthDateSchema = z.iso
  .date('Enter a real date, as YYYY-MM-DD')
  .refine((date) => date >= '1900', 'Check the year');

const avatarSchema = z.object({
  pixels: z.string(),
  accessories: z.array(z.string()),
  updatedAt: timeSchema,
});
export type Avatar = z.infer<typeof avatarSchema>;

/** All that one person may learn of another's account. */
export const personSchema = z.object({
  id: idSchema,
  handle: z.string(),
  displayName: z.string(),
  avatar: avatarSchema,
});
export type Person = z.infer<typeof personSchema>;

/** An account as its owner sees it. */
export const userSchema = personSchema.extend({
  email: z.string(),
  birthDate: z.string(),
  city: citySchema,
  role: z.enum(['user', 'moderator']),
  xp: z.int(),
  freeUntil: timeSchema.nullable(),
  shareLocation: z.boolean(),
  notificationsOn: z.boolean(),
  hiddenFromBoard: z.boolean(),
  createdAt: timeSchema,
});
export type User = z.infer<typeof userSchema>;

const userReply = z.object({ user: userSchema });

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/code',
  summary: 'E-mail a one-time sign-in code',
  access: 'public',
  body: z.object({ email: emailSchema }),
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Trade a code for a session token; user is null for a new address',
  access: 'public',
  body: z.object({ email: emailSchema, code: codeSchema }),
  reply: z.object({ token: z.string(), user: userSchema.nullable() }),
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End this session and its sockets',
  access: 'verified',
});

export const createUser = endpoint({
  method: 'POST',
  path: '/users',
  summary: 'Create the account for a verified address',
  access: 'verified',
  body: z.strictObject({
    birthDate: birthDateSchema,
    city: citySchema,
    handle: handleSchema,
    displayName: displayNameSchema,
  }),
  reply: userReply,
  status: 201,
});

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'Your account',
  reply: userReply,
});

export const updateMe = endpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change your profile or settings',
  body: z
    .strictObject({
      displayName: displayNameSchema,
      handle: handleSchema,
      city: citySchema,
      freeTonight: z.boolean(),
      shareLocation: z.boolean(),
      notificationsOn: z.boolean(),
      hiddenFromBoard: z.boolean(),
    })
    .partial(),
  reply: userReply,
});
