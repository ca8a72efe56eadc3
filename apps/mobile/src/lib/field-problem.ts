import type { z } from 'zod';

/** What the contract's own rule says against a typed value, for the line under its field. */
export function problemWith(schema: z.ZodType, typed: unknown): string | undefined {
  return schema.safeParse(typed).error?.issues[0]?.message;
}
