import type { LatLng } from '@crowd/core';
import type { VenueRecord } from '../record';

export const SKIP_REASONS = {
  unreadable: 'the row cannot be read',
  no_position: 'no usable position',
  swapped: 'latitude and longitude are swapped',
  outside: 'outside the five cities',
  no_name: 'no name',
  empty_name: 'the name names nothing, or is only in a foreign script',
  closed: 'closed, or unlikely to exist',
  other_kind: 'not a gym, café, pub or party venue',
  not_a_venue: 'the name shows that it is not a venue',
  unsupported: 'a loose category that the name does not bear out',
  edited_export: 'an exported place that differs from the one here; an import does not edit it',
} as const;
export type SkipReason = keyof typeof SKIP_REASONS;

export interface Problem {
  reason: SkipReason;
  /** The value at fault. */
  detail?: string;
}

/** One row of any format, before cleaning. */
export interface SourceRow {
  /** Such as "row 7" or "node/123". */
  where: string;
  source: 'osm' | 'overture' | 'list';
  sourceId: string | null;
  /** The main name first. */
  names: string[];
  /** The source's own categories, the most telling first. */
  kinds: string[];
  position: LatLng | null;
  date?: string;
  hours?: string;
  floor?: string;
  branch?: string;
  cuisine?: string;
  problem?: Problem;
  /** Set on a row of `venues export`, which needs no cleaning. */
  exported?: VenueRecord;
}

export function unreadableRow(where: string, detail: string): SourceRow {
  const problem: Problem = { reason: 'unreadable', detail };
  return { where, source: 'list', sourceId: null, names: [], kinds: [], position: null, problem };
}

/** A whole file is unusable. The message is for the operator. */
export class RefusedFile extends Error {}
