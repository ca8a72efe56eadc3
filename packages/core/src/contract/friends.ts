import { z } from 'zod';
import { handleSchema, personSchema, tidyHandle } from './accounts';
import { endpoint } from './endpoint';
import { idSchema, timeSchema, typedText } from './fields';

export const REPORT_KINDS = ['person', 'avatar'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];
export const reportNoteSchema = typedText(200);

const personParams = z.object({ userId: idSchema });
const friendshipReply = z.object({ status: z.enum(['pending', 'accepted']) });

const friendSchema = personSchema.extend({ freeUntil: timeSchema.nullable() });
export type Friend = z.infer<typeof friendSchema>;

export const listFriends = endpoint({
  method: 'GET',
  path: '/friends',
  summary: 'Your friends, with who is free, and the requests that wait on either side',
  reply: z.object({
    friends: z.array(friendSchema),
    incoming: z.array(personSchema),
    outgoing: z.array(personSchema),
  }),
});

export const searchPeople = endpoint({
  method: 'GET',
  path: '/friends/search',
  summary: 'Find people by the start of their handle',
  query: z.object({ q: typedText(100).overwrite(tidyHandle) }),
  reply: z.object({ people: z.array(personSchema) }),
});

export const requestFriend = endpoint({
  method: 'POST',
  path: '/friends/requests',
  summary: 'Ask to be friends; if they have asked you, this accepts',
  body: z.strictObject({ handle: handleSchema }),
  reply: friendshipReply,
  status: 201,
});

export const acceptFriend = endpoint({
  method: 'POST',
  path: '/friends/requests/:userId/accept',
  summary: 'Accept a request',
  params: personParams,
  reply: friendshipReply,
});

export const removeFriend = endpoint({
  method: 'DELETE',
  path: '/friends/:userId',
  summary: 'Unfriend, decline their request or take back your own',
  params: personParams,
});

export const listBlocked = endpoint({
  method: 'GET',
  path: '/me/blocks',
  summary: 'The people whom you have blocked',
  reply: z.object({ people: z.array(personSchema) }),
});

export const blockPerson = endpoint({
  method: 'PUT',
  path: '/me/blocks/:userId',
  summary: 'Hide the two of you from each other, without telling them',
  params: personParams,
});

export const unblockPerson = endpoint({
  method: 'DELETE',
  path: '/me/blocks/:userId',
  summary: 'Lift your block',
  params: personParams,
});

export const reportPerson = endpoint({
  method: 'POST',
  path: '/reports',
  summary: 'Report a person or their avatar to the moderators',
  body: z.strictObject({
    userId: idSchema,
    kind: z.enum(REPORT_KINDS),
    note: reportNoteSchema.optional(),
  }),
});
