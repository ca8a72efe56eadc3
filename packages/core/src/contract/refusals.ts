import { z } from 'zod';
import { timeSchema } from './fields';

/** Every reason the API gives for saying no, with its HTTP status. */
export const REFUSAL_STATUS = {
  bad_request: 400,
  unauthorized: 401,
  code_not_valid: 401,
  forbidden: 403,
  profile_required: 403,
  under_age: 403,
  cannot_invite: 403,
  suspended: 403,
  not_found: 404,
  already_registered: 409,
  handle_taken: 409,
  cooldown: 409,
  daily_limit: 409,
  place_removed: 409,
  plan_full: 409,
  plan_over: 409,
  stale_edit: 409,
  not_going: 409,
  too_early: 409,
  sharing_off: 409,
  venue_unseen: 409,
  place_exists: 409,
  already_reviewed: 409,
  accessory_locked: 409,
  too_large: 413,
  unsupported_type: 415,
  invalid_input: 422,
  too_far: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  mail_unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export const refusalSchema = z.object({
  code: z.enum(Object.keys(REFUSAL_STATUS) as [RefusalCode]),
  message: z.string(),
  retryAt: timeSchema.optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
