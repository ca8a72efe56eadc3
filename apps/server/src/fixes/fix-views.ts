import type { Fix } from '@crowd/core';
import type { Selectable } from 'kysely';
import type { Tables } from '../db/tables';

export type FixRow = Selectable<Tables['placeFixes']>;

export function toFix(row: FixRow): Fix {
  const { id, placeId, type, proposed, note, status, reason, createdAt } = row;
  return { id, placeId, type, proposed, note, status, reason, createdAt: createdAt.toISOString() };
}
