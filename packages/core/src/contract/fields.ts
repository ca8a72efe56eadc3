import { z } from 'zod';
import { CATEGORIES } from '../categories';
import { CITY_CODES } from '../cities';

export const idSchema = z.string().regex(/^[a-z0-9]{1,32}$/);
export const idParams = z.object({ id: idSchema });
export const timeSchema = z.iso.datetime({ offset: true });
export const citySchema = z.enum(CITY_CODES, `Choose one of ${CITY_CODES.join(', ')}`);
export const categorySchema = z.enum(CATEGORIES, `Choose one of ${CATEGORIES.join(', ')}`);

export const positionFields = {
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
};

// Control characters, halves of a surrogate pair, and overrides that reverse neighbouring text.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/u;
const VISIBLE = /[\p{L}\p{N}\p{P}\p{S}]/u;

/** Text that a person typed, as one line: runs of spaces and line breaks become one space. */
export function typedText(maxLength: number, emptyMessage?: string): z.ZodString {
  const text = z
    .string()
    .overwrite((typed) => typed.replace(/\s+/g, ' ').trim())
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((typed) => !UNPRINTABLE.test(typed), 'Remove the hidden control characters');
  return emptyMessage ? text.refine((typed) => VISIBLE.test(typed), emptyMessage) : text;
}
