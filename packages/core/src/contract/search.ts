import { z } from 'zod';
import { endpoint } from './endpoint';
import { citySchema, positionFields, typedText } from './fields';
import { placeSummarySchema } from './places';

export const searchPlaces = endpoint({
  method: 'GET',
  path: '/places/search',
  summary: 'Find places and areas by name, other name or area',
  query: z.object({ city: citySchema, q: typedText(100) }),
  reply: z.object({
    places: z.array(
      placeSummarySchema.extend({
        otherNames: z.array(z.string()),
        /** Lower is a better match. Branches share a rank, so the app can put the nearest first. */
        rank: z.int(),
      }),
    ),
    areas: z.array(z.object({ name: z.string(), ...positionFields })),
  }),
});
