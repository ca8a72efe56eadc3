import { z } from 'zod';
import { endpoint } from './endpoint';
import {
  categorySchema,
  citySchema,
  idSchema,
  positionFields,
  timeSchema,
  typedText,
} from './fields';

export const FIX_TYPES = ['name', 'area', 'position', 'not_real', 'new_place'] as const;
export type FixType = (typeof FIX_TYPES)[number];

export const MAX_FIX_NOTE = 200;
export const fixNoteSchema = typedText(MAX_FIX_NOTE);
export const placeNameSchema = typedText(100, 'Enter the name');
export const areaNameSchema = typedText(60, 'Enter the area');

/** Five decimals are about a metre, as every other pin has. */
const toPinPrecision = (degrees: number): number => Number(degrees.toFixed(5));
const pinFields = {
  lat: positionFields.lat.overwrite(toPinPrecision),
  lng: positionFields.lng.overwrite(toPinPrecision),
};
const optionalNote = fixNoteSchema.nullish();

function changeOf<const T extends FixType, P extends z.ZodType, I extends z.ZodType>(
  type: T,
  placeId: I,
  proposed: P,
): z.ZodObject<{ type: z.ZodLiteral<T>; placeId: I; proposed: P; note: typeof optionalNote }> {
  return z.object({ type: z.literal(type), placeId, proposed, note: optionalNote });
}

const suggestionSchema = z.discriminatedUnion(
  'type',
  [
    changeOf('name', idSchema, z.strictObject({ name: placeNameSchema })),
    changeOf('area', idSchema, z.strictObject({ area: areaNameSchema })),
    changeOf('position', idSchema, z.strictObject(pinFields)),
    changeOf('not_real', idSchema, z.strictObject({}).nullish()),
    changeOf(
      'new_place',
      z.null('A new place has no placeId').optional(),
      z.strictObject({
        name: placeNameSchema,
        category: categorySchema,
        ...pinFields,
        area: areaNameSchema.optional(),
        city: citySchema.optional(),
      }),
    ),
  ],
  `Choose one of ${FIX_TYPES.join(', ')}`,
);
export type Suggestion = z.infer<typeof suggestionSchema>;

export const fixSchema = z.object({
  id: idSchema,
  /** Null for a new place, until it is approved. */
  placeId: idSchema.nullable(),
  type: z.enum(FIX_TYPES),
  proposed: z
    .object({ name: z.string(), area: z.string(), category: categorySchema, ...positionFields })
    .partial(),
  note: z.string().nullable(),
  status: z.enum(['pending', 'approved', 'rejected']),
  reason: z.string().nullable(),
  createdAt: timeSchema,
});
export type Fix = z.infer<typeof fixSchema>;

export const suggestFix = endpoint({
  method: 'POST',
  path: '/fixes',
  summary: 'Suggest a change to a place, or a new place; nothing changes until it is approved',
  body: suggestionSchema,
  reply: z.object({ fix: fixSchema.extend({ userId: idSchema }) }),
  status: 201,
});

export const listOwnFixes = endpoint({
  method: 'GET',
  path: '/me/fixes',
  summary: 'Your latest suggestions, newest first',
  reply: z.object({ fixes: z.array(fixSchema.extend({ placeName: z.string() })) }),
});
