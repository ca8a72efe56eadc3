import { openSourceOf } from '../record';
import { squash } from '../text';
import { osmIdOf } from './ids';

import type { SourceRow } from './row';

/** What people call each column, the plainest first. */
const HEADINGS = {
  name: 'name venuename placename businessname outletname venue place title outlet',
  category: 'category venuecategory placecategory type venuetype placetype kind amenity cat',
  latitude: 'latitude lat gpslatitude gpslat y',
  longitude: 'longitude lng lon long gpslongitude gpslng gpslon x',
  id: 'sourceid osmid id venueid placeid',
  hours: 'openinghours hours timings',
  branch: 'branch',
  floor: 'floor',
};
export type Column = keyof typeof HEADINGS;
export type Columns = Partial<Record<Column, number>>;

/** Where each known column is among the headings. A note in brackets, "Lat (°N)", is ignored. */
export function findColumns(headings: string[]): Columns {
  const plain = headings.map((heading) => squash(heading.replace(/[([].*/s, '')));
  const columns: Columns = {};
  for (const [column, names] of Object.entries(HEADINGS)) {
    const name = names.split(' ').find((candidate) => plain.includes(candidate));
    if (name) columns[column as Column] = plain.indexOf(name);
  }
  return columns;
}

/** A row of a plain table. An open id in it shows where the row came from. */
export function readCells(
  cell: (column: Column) => string | undefined,
): Omit<SourceRow, 'where' | 'position'> {
  const id = cell('id');
  // "n12" or "a12" may be anyone's own numbering, so only the long form counts here.
  const sourceId = (id?.includes('/') ? osmIdOf(id) : null) ?? id ?? null;
  const name = cell('name');
  return {
    source: openSourceOf(sourceId) ?? 'list',
    sourceId,
    names: name ? [name] : [],
    kinds: cell('category')?.split(/[/,;|]/) ?? [],
    hours: cell('hours'),
    branch: cell('branch'),
    floor: cell('floor'),
  };
}
