import {
  capacityOf,
  expireLevel,
  type Place,
  type PlaceLevel,
  type PlaceSummary,
} from '@crowd/core';
import type { Selectable } from 'kysely';
import type { Tables } from '../db/tables';

export type PlaceRow = Selectable<Tables['places']>;

export const SUMMARY_COLUMNS = [
  'places.id',
  'places.name',
  'places.category',
  'places.city',
  'places.area',
  'places.lat',
  'places.lng',
  'places.branch',
  'places.hours',
  'places.version',
  'places.level',
  'places.medianCount',
  'places.lastCount',
  'places.lastCountAt',
] as const;

type SummaryRow = Pick<PlaceRow, keyof PlaceSummary>;

export function toPlaceLevel(row: Pick<PlaceRow, keyof PlaceLevel>): PlaceLevel {
  const { id, version, level, medianCount, lastCount, lastCountAt } = row;
  return {
    id,
    version,
    level,
    medianCount,
    lastCount,
    lastCountAt: lastCountAt?.toISOString() ?? null,
  };
}

export function toPlaceSummary(row: SummaryRow, now: number): PlaceSummary {
  const { name, category, city, area, lat, lng } = row;
  const branch = row.branch ?? undefined;
  const hours = row.hours ?? undefined;
  // The fields that seldom vary come together, which compresses a city's list better.
  const summary = { name, ...toPlaceLevel(row), city, area, category, lat, lng, branch, hours };
  return expireLevel(summary, now);
}

export function toPlace(row: PlaceRow, now: number): Place {
  const { status, sourceId, otherNames, floor, pinConfirmed } = row;
  const details = { status, sourceId, otherNames, floor, pinConfirmed };
  return { ...toPlaceSummary(row, now), ...details, capacityEstimate: capacityOf(row) };
}
