import { CATEGORIES, CITIES, CITY_CODES, type Category } from '@crowd/core';
import { sql } from 'kysely';
import type { Db } from '../db/open';

interface Counted {
  category: Category;
  area: string;
  pinConfirmed: boolean;
  hasHours: boolean;
  /** Of the place's newest record. */
  year: string | null;
}

type Row = (string | number)[];

/** Active places by city, category and area, and how old their data is. */
export async function coverageReport(db: Db): Promise<string> {
  const places = await db
    .selectFrom('places')
    .select(['city', 'category', 'area', 'pinConfirmed'])
    .select(sql<boolean>`hours is not null`.as('hasHours'))
    .select(
      sql<
        string | null
      >`(select left(max(record ->> 'date'), 4) from place_records where place_id = places.id)`.as(
        'year',
      ),
    )
    .where('status', '=', 'active')
    .execute();
  const cities = CITY_CODES.map((code): [string, Counted[]] => [
    CITIES[code].name,
    places.filter(({ city }) => city === code),
  ]);
  const scopes: [string, Counted[]][] = [...cities, ['All', places]];
  const years = [...new Set(places.flatMap(({ year }) => year ?? []))].sort().reverse();

  const coverage = table(
    ['City', 'places', ...CATEGORIES, 'areas', 'pin unconfirmed', 'with hours'],
    scopes.map(([name, group]) => [
      name,
      ...byCategory(group),
      new Set(group.map(({ area }) => area)).size,
      count(group, ({ pinConfirmed }) => !pinConfirmed),
      count(group, ({ hasHours }) => hasHours),
    ]),
  );
  const ages = table(
    ['Age of the data', ...years, 'undated'],
    scopes.map(([name, group]) => [
      name,
      ...[...years, null].map((year) => count(group, (place) => place.year === year)),
    ]),
  );
  return [coverage, ages, ...cities.map(([name, group]) => byArea(name, group))].join('\n\n');
}

function byArea(cityName: string, places: Counted[]): string {
  const areas = [...new Set(places.map(({ area }) => area))].sort();
  const rows = areas.map((area): Row => [
    area,
    ...byCategory(places.filter((place) => place.area === area)),
  ]);
  return table(
    [cityName, 'places', ...CATEGORIES],
    rows.sort((a, b) => Number(b[1]) - Number(a[1])),
  );
}

function byCategory(places: Counted[]): number[] {
  return [
    places.length,
    ...CATEGORIES.map((category) => count(places, (place) => place.category === category)),
  ];
}

function count(places: Counted[], test: (place: Counted) => boolean): number {
  return places.filter(test).length;
}

function table(headings: string[], rows: Row[]): string {
  const cells = [headings, ...rows.map((row) => row.map(String))];
  const widths = headings.map((_, column) =>
    Math.max(...cells.map((row) => row[column]?.length ?? 0)),
  );
  const pad = (cell: string, column: number): string =>
    cell[column === 0 ? 'padEnd' : 'padStart'](widths[column] ?? 0);
  return cells.map((row) => row.map(pad).join('  ')).join('\n');
}
