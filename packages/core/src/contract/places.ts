import { z } from 'zod';
import { OUTLOOKS } from '../rules/advice';
import { TRENDS, USUAL_COMPARISONS } from '../rules/evidence';
import { LEVELS } from '../rules/level';
import { endpoint } from './endpoint';
import {
  categorySchema,
  citySchema,
  idParams,
  idSchema,
  positionFields,
  timeSchema,
} from './fields';

/** The part of a place that counts and time change. Of two copies, the higher version wins. */
export const placeLevelSchema = z.object({
  id: idSchema,
  version: z.int(),
  level: z.enum(LEVELS),
  /** The head count behind the level; null when the level is unknown. */
  medianCount: z.number().nullable(),
  lastCount: z.int().nullable(),
  lastCountAt: timeSchema.nullable(),
});
export type PlaceLevel = z.infer<typeof placeLevelSchema>;

/** A place in a list. Optional fields are left out when unknown, to keep a city small. */
export const placeSummarySchema = placeLevelSchema.extend({
  name: z.string(),
  category: categorySchema,
  city: citySchema,
  area: z.string(),
  ...positionFields,
  branch: z.string().optional(),
  hours: z.array(z.tuple([z.int(), z.int()])).optional(),
});
export type PlaceSummary = z.infer<typeof placeSummarySchema>;

export const placeSchema = placeSummarySchema.extend({
  status: z.enum(['active', 'removed']),
  sourceId: z.string().nullable(),
  otherNames: z.array(z.string()),
  floor: z.string().nullable(),
  /** False when only a weak source has placed the pin. */
  pinConfirmed: z.boolean(),
  capacityEstimate: z.int(),
});
export type Place = z.infer<typeof placeSchema>;

export const listPlaces = endpoint({
  method: 'GET',
  path: '/places',
  summary:
    "A city's active places, at most 2 s behind, with last counts under a day old; honours If-None-Match",
  query: z.object({ city: citySchema }),
  reply: z.object({ places: z.array(placeSummarySchema), asOf: timeSchema }),
});

const placePageSchema = z.object({
  place: placeSchema,
  evidence: z.object({
    /** How many counts stand behind the level. */
    counts: z.int(),
    trend: z.enum(TRENDS).nullable(),
    versusUsual: z.enum(USUAL_COMPARISONS).nullable(),
    earlyEstimate: z.boolean(),
  }),
  /** Today, 06:00 to 05:59. */
  usually: z.array(z.object({ hour: z.int(), avgCount: z.number().nullable(), samples: z.int() })),
  advice: z
    .object({
      verdict: z.enum(['go_now', 'wait']),
      outlook: z.enum(OUTLOOKS),
      packed: z.boolean(),
      fromUsual: z.boolean(),
    })
    .nullable(),
  bestTime: z.object({ at: timeSchema, avgCount: z.number() }).nullable(),
  quieterNearby: z.array(placeSummarySchema),
  /** What would refuse the caller's scan here, wherever they stand. */
  scanLimit: z
    .object({ code: z.enum(['cooldown', 'daily_limit']), retryAt: timeSchema })
    .nullable(),
});
export type PlacePage = z.infer<typeof placePageSchema>;

export const getPlace = endpoint({
  method: 'GET',
  path: '/places/:id',
  summary: 'A place with its evidence, usual pattern and advice',
  params: idParams,
  reply: placePageSchema,
});
