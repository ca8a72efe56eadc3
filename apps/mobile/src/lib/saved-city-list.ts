import { timeSchema, type City, type LatLng, type PlaceSummary as Place } from '@crowd/core';
import { z } from 'zod';
import { diskKeys } from '@/constants/disk-keys';
import type { CityList } from './city-list';
import { readFromDisk, writeToDisk } from './disk';
import { nearestFirst } from './nearest';

const MOST_PLACES = 5000;
/** Android cannot read back a value over 2 MB, and all five cities share a store of 5 or 6 MB. */
const MOST_BYTES = 950_000;

/** Without field names a city is a third of the size, and that much quicker to read at launch. */
type Row = [
  id: string,
  name: string,
  category: Place['category'],
  area: string,
  lat: number,
  lng: number,
  version: number,
  rest?: Partial<Place>,
];

const savedSchema = z.object({
  format: z.literal(1),
  asOf: timeSchema,
  etag: z.string().nullable(),
  // The app wrote these itself, and checking each one would hold up the launch.
  rows: z.custom<Row[]>((rows) => Array.isArray(rows) && rows.every(Array.isArray)),
});

function toRow(place: Place): Row {
  const { id, name, category, area, lat, lng, version, branch, hours } = place;
  const { level, medianCount, lastCount, lastCountAt } = place;
  const counted = lastCountAt !== null && { level, medianCount, lastCount, lastCountAt };
  const row: Row = [id, name, category, area, lat, lng, version];
  if (counted || branch || hours) row.push({ ...counted, branch, hours });
  return row;
}

function fromRow(row: Row, city: City): Place {
  const place: Place = {
    id: row[0],
    name: row[1],
    category: row[2],
    area: row[3],
    lat: row[4],
    lng: row[5],
    version: row[6],
    city,
    level: 'unknown',
    medianCount: null,
    lastCount: null,
    lastCountAt: null,
  };
  return Object.assign(place, row[7]);
}

function thatFit(rows: Row[]): Row[] {
  const bytes = new TextEncoder().encode(JSON.stringify(rows)).length;
  if (bytes <= MOST_BYTES) return rows;
  return thatFit(rows.slice(0, Math.floor((rows.length * MOST_BYTES * 0.98) / bytes)));
}

/** Keeps the places nearest to `origin`, as many as the disk takes. */
export function saveCityList(city: City, list: CityList, origin: LatLng): Promise<void> {
  const { places, asOf } = list;
  const nearest = nearestFirst(places, origin).slice(0, MOST_PLACES);
  const rows = thatFit(nearest.map((index) => toRow(places[index] as Place)));
  // With the tag of the whole list, a part of it would be confirmed as complete.
  const etag = rows.length === places.length ? list.etag : null;
  return writeToDisk(diskKeys.cityPlaces(city), { format: 1, asOf, etag, rows });
}

export async function readCityList(city: City): Promise<CityList | null> {
  const saved = await readFromDisk(diskKeys.cityPlaces(city), savedSchema);
  if (!saved) return null;
  const places = saved.rows.map((row) => fromRow(row, city));
  return { places, roster: places, asOf: saved.asOf, etag: saved.etag, isFromDisk: true };
}
