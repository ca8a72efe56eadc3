// Readers take what they recognise from untrusted JSON, so one odd field costs only that field.
export type JsonObject = Record<string, unknown>;

export function isObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function objectOf(value: unknown): JsonObject {
  return isObject(value) ? value : {};
}

export function listOf(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

export function textOf(value: unknown): string | undefined {
  if (typeof value === 'number') return String(value);
  return typeof value === 'string' && value.trim() !== '' ? value.trim() : undefined;
}

export function textsOf(values: unknown[]): string[] {
  return values.flatMap((value) => textOf(value) ?? []);
}

/** The day, or as much of it as is known, from an ISO date or osmium's seconds since 1970. */
export function dateOf(value: unknown): string | undefined {
  const text = typeof value === 'number' ? new Date(value * 1000).toJSON() : value;
  return textOf(text)?.match(/^20\d\d(-\d\d){0,2}(?!\d)/)?.[0];
}
