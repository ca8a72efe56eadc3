import { z } from 'zod';
import { MAX_PLAN_PEOPLE, MAX_PLAN_VENUES, MEMBER_STATUSES, PLAN_STATUSES } from '../rules/plan';
import { personSchema } from './accounts';
import { endpoint } from './endpoint';
import { idParams, idSchema, positionFields, timeSchema } from './fields';
import { placeSummarySchema } from './places';
import { idempotencyHeaders } from './scans';

const planMemberSchema = z.object({
  userId: idSchema,
  /** Someone who has arrived is "going" to all but their friends. */
  status: z.enum(MEMBER_STATUSES),
  arrivedAt: timeSchema.nullable(),
  arrivedPlaceId: idSchema.nullable(),
  person: personSchema,
});
export type PlanMember = z.infer<typeof planMemberSchema>;

/** A plan as the caller may see it. */
const planSchema = z.object({
  id: idSchema,
  ownerId: idSchema.nullable(),
  coOwnerIds: z.array(idSchema),
  placeIds: z.array(idSchema),
  places: z.array(placeSummarySchema),
  /** Added by someone else, and left out of automatic arrival until the caller opens the plan. */
  unseenPlaceIds: z.array(idSchema),
  startAt: timeSchema,
  /** When it drops out of lists and place pages. */
  endsAt: timeSchema,
  status: z.enum(PLAN_STATUSES),
  /** Whether to show "You made it". */
  madeIt: z.boolean(),
  /** For If-Match. Only a change of time or venues raises it. */
  version: z.int(),
  createdAt: timeSchema,
  members: z.array(planMemberSchema),
});
export type Plan = z.infer<typeof planSchema>;

const planReply = z.object({ plan: planSchema });
/** Null when the call has taken the caller out of the plan. */
const planIfStillIn = z.object({ plan: planSchema.nullable() });

const distinctIds = z.array(idSchema).overwrite((ids) => [...new Set(ids)]);
const placeIdsSchema = distinctIds
  .min(1, 'A plan needs a venue')
  .max(MAX_PLAN_VENUES, `A plan holds at most ${MAX_PLAN_VENUES} venues`);
const inviteeIdsSchema = distinctIds.max(
  MAX_PLAN_PEOPLE - 1,
  `A plan holds at most ${MAX_PLAN_PEOPLE} people`,
);

export const listPlans = endpoint({
  method: 'GET',
  path: '/plans',
  summary: 'Your current plans and invitations, soonest first',
  reply: z.object({ plans: z.array(planSchema) }),
});

export const createPlan = endpoint({
  method: 'POST',
  path: '/plans',
  summary: 'Make a plan and invite friends; a repeated Idempotency-Key gives the same plan',
  headers: idempotencyHeaders,
  body: z.strictObject({
    placeIds: placeIdsSchema,
    startAt: timeSchema,
    inviteeIds: inviteeIdsSchema.default([]),
  }),
  reply: planReply,
  status: 201,
});

export const getPlan = endpoint({
  method: 'GET',
  path: '/plans/:id',
  summary: 'Open a plan, which counts as seeing its venues',
  params: idParams,
  reply: planReply,
});

export const editPlan = endpoint({
  method: 'PATCH',
  path: '/plans/:id',
  summary: "Change the time or the venues; If-Match takes the plan's version or ETag",
  params: idParams,
  headers: z.object({ 'if-match': z.string().optional() }),
  body: z.strictObject({ startAt: timeSchema, placeIds: placeIdsSchema }).partial(),
  reply: planReply,
});

export const cancelPlan = endpoint({
  method: 'DELETE',
  path: '/plans/:id',
  summary: 'Call off a plan that you own',
  params: idParams,
  reply: planReply,
});

export const answerPlan = endpoint({
  method: 'POST',
  path: '/plans/:id/response',
  summary: 'Say that you are going, or decline or leave',
  params: idParams,
  body: z.strictObject({ going: z.boolean() }),
  reply: planIfStillIn,
});

export const inviteToPlan = endpoint({
  method: 'POST',
  path: '/plans/:id/invitations',
  summary: 'Invite more of your friends',
  params: idParams,
  body: z.strictObject({ inviteeIds: inviteeIdsSchema }),
  reply: planReply,
});

export const promoteMember = endpoint({
  method: 'POST',
  path: '/plans/:id/co-owners',
  summary: 'Make a member a co-owner',
  params: idParams,
  body: z.strictObject({ userId: idSchema }),
  reply: planReply,
});

export const removeMember = endpoint({
  method: 'DELETE',
  path: '/plans/:id/members/:userId',
  summary: 'Take anyone but the owner out of a plan',
  params: idParams.extend({ userId: idSchema }),
  reply: planIfStillIn,
});

export const reportArrival = endpoint({
  method: 'POST',
  path: '/plans/:id/arrival',
  summary: 'Arrive at a venue of the plan; the position is checked and not kept',
  params: idParams,
  body: z.strictObject({ ...positionFields, manual: z.boolean().default(false) }),
  reply: planReply,
});
