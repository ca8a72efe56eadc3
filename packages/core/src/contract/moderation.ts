import { z } from 'zod';
import { personSchema } from './accounts';
import { endpoint } from './endpoint';
import { idParams, idSchema, timeSchema, typedText } from './fields';
import { fixSchema } from './fixes';
import { REPORT_KINDS } from './friends';
import { placeSummarySchema } from './places';

/** How many of each queue are sent; more follow as these are dealt with. */
export const QUEUE_PAGE = 30;

export const reasonSchema = typedText(200, 'Give a reason');

const verdictSchema = z.strictObject({
  decision: z.enum(['approve', 'reject'], 'Choose approve or reject'),
  reason: reasonSchema,
});
export type Decision = z.infer<typeof verdictSchema>['decision'];

export const REPORT_ACTIONS = ['dismiss', 'reset_avatar', 'reset_name', 'suspend'] as const;
export type ReportAction = (typeof REPORT_ACTIONS)[number];

/** Never who counted, or where they stood. */
const countSchema = z.object({
  id: idSchema,
  count: z.int(),
  createdAt: timeSchema,
  status: z.enum(['accepted', 'flagged', 'void']),
});
export type ReviewedCount = z.infer<typeof countSchema>;

const fixToReviewSchema = fixSchema.extend({
  /** The place as it is now; null for a new one. */
  place: placeSummarySchema.nullable(),
  /** Listed places around a new one, which it may duplicate. */
  nearby: z.array(z.string()),
});
export type FixToReview = z.infer<typeof fixToReviewSchema>;

const scanToReviewSchema = countSchema.extend({
  placeId: idSchema,
  placeName: z.string(),
  capacityEstimate: z.int(),
  /** The place's counts just before and after, this one among them, oldest first. */
  around: z.array(countSchema),
});
export type ScanToReview = z.infer<typeof scanToReviewSchema>;

/** Never who reported. */
const reportToReviewSchema = z.object({
  id: idSchema,
  person: personSchema,
  kind: z.enum(REPORT_KINDS),
  note: z.string().nullable(),
  createdAt: timeSchema,
});
export type ReportToReview = z.infer<typeof reportToReviewSchema>;

export const getQueues = endpoint({
  method: 'GET',
  path: '/moderation',
  summary: 'The oldest fixes, scans and reports that wait for a moderator',
  access: 'moderator',
  reply: z.object({
    fixes: z.array(fixToReviewSchema),
    scans: z.array(scanToReviewSchema),
    reports: z.array(reportToReviewSchema),
  }),
});

export const reviewFix = endpoint({
  method: 'POST',
  path: '/fixes/:id/review',
  summary: 'Approve or reject a fix, once; its author is told',
  access: 'moderator',
  params: idParams,
  body: verdictSchema,
  reply: z.object({ fix: fixSchema.extend({ reviewerId: idSchema }) }),
});

export const reviewScan = endpoint({
  method: 'POST',
  path: '/scans/:id/review',
  summary: 'Approve a flagged or unusual scan, or reject and so void it, once',
  access: 'moderator',
  params: idParams,
  body: verdictSchema,
});

export const listPlaceScans = endpoint({
  method: 'GET',
  path: '/places/:id/scans',
  summary: "A place's counts, newest first; `before` is the id of the last one of the page before",
  access: 'moderator',
  params: idParams,
  query: z.object({ before: idSchema.optional() }),
  reply: z.object({ scans: z.array(countSchema), more: z.boolean() }),
});

export const voidScan = endpoint({
  method: 'POST',
  path: '/scans/:id/void',
  summary: 'Undo any scan, as if it had never been made',
  access: 'moderator',
  params: idParams,
  body: z.strictObject({ reason: reasonSchema }),
});

export const reviewReport = endpoint({
  method: 'POST',
  path: '/reports/:id/review',
  summary: 'Dismiss a report, or act on the reported person, once',
  access: 'moderator',
  params: idParams,
  body: z.strictObject({
    action: z.enum(REPORT_ACTIONS, `Choose one of ${REPORT_ACTIONS.join(', ')}`),
    reason: reasonSchema,
  }),
});
