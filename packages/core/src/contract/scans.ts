import { z } from 'zod';
import { BADGE_IDS } from '../rules/badges';
import { MAX_COUNT } from '../rules/scan';
import { endpoint } from './endpoint';
import { idParams, idSchema, positionFields, timeSchema } from './fields';
import { placeSchema } from './places';

const COUNT_RANGE = `Give a whole number from 0 to ${MAX_COUNT}`;

export const badgeSchema = z.object({ id: z.enum(BADGE_IDS), name: z.string(), rule: z.string() });

/** With the same key, a repeated request gets the first one's result and changes nothing. */
export const idempotencyHeaders = z.object({
  'idempotency-key': z
    .string()
    .regex(/^[ -~]{1,128}$/, 'Use 1 to 128 printable ASCII characters')
    .optional(),
});

const scanResultSchema = z.object({
  scan: z.object({
    id: idSchema,
    placeId: idSchema,
    userId: idSchema,
    count: z.int(),
    createdAt: timeSchema,
    flagged: z.boolean(),
  }),
  xpGained: z.int(),
  badges: z.array(badgeSchema),
  place: placeSchema,
});
export type ScanResult = z.infer<typeof scanResultSchema>;

export const submitScan = endpoint({
  method: 'POST',
  path: '/places/:id/scans',
  summary: 'Report a head count from within 150 m',
  params: idParams,
  headers: idempotencyHeaders,
  body: z.strictObject({
    count: z.int(COUNT_RANGE).min(0, COUNT_RANGE).max(MAX_COUNT, COUNT_RANGE),
    ...positionFields,
  }),
  reply: scanResultSchema,
  status: 201,
});
