import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/open';
import type { Changes } from './changes';

/** Rows travel as one JSON parameter a statement; this keeps it to a few megabytes. */
const ROWS_PER_STATEMENT = 4000;

async function inPortions(
  db: Db,
  rows: unknown[],
  statement: (json: RawBuilder<unknown>) => RawBuilder<unknown>,
): Promise<void> {
  for (let from = 0; from < rows.length; from += ROWS_PER_STATEMENT) {
    const json = JSON.stringify(rows.slice(from, from + ROWS_PER_STATEMENT));
    await statement(sql`${json}::text::jsonb`).execute(db);
  }
}

const SOURCE_COLUMNS = sql`city, category, source_id, source_name, source_area, source_lat,
  source_lng, source_pin_confirmed, other_names, branch, floor, hours`;
const SOURCE_VALUES = sql`f.city, f.category, f."sourceId", f.name, f.area, f.lat,
  f.lng, f."pinConfirmed", f."otherNames", f.branch, f.floor, f.hours`;
const factsIn = (
  json: RawBuilder<unknown>,
): RawBuilder<unknown> => sql`jsonb_to_recordset(${json}) as f(
  id text, city text, category text, "sourceId" text, name text, area text, lat float8, lng float8,
  "pinConfirmed" boolean, "otherNames" text[], branch text, floor text, hours jsonb)`;

/**
 * Writes source columns only, so fixes and removals stand. A scan locks its place's row, so rows
 * that exist are touched last, when the commit is near. Returns the ids of the places dropped.
 */
export async function saveChanges(db: Db, changes: Changes, now: number): Promise<string[]> {
  await inPortions(
    db,
    changes.added,
    (json) =>
      sql`insert into places (id, ${SOURCE_COLUMNS}) select f.id, ${SOURCE_VALUES} from ${factsIn(json)}`,
  );
  await sql`delete from place_records where key = any(${changes.replacedKeys}::text[])`.execute(db);
  await inPortions(
    db,
    changes.records,
    (json) => sql`insert into place_records (key, place_id, record)
      select * from jsonb_to_recordset(${json}) as r(key text, "placeId" text, record jsonb)
      on conflict (key) do update set record = excluded.record`,
  );
  // A new category has a new default capacity, so the level is due to be worked out again.
  await inPortions(
    db,
    changes.changed,
    (json) => sql`update places set (${SOURCE_COLUMNS}) = (${SOURCE_VALUES}),
        next_change_at = case when places.category <> f.category and level <> 'unknown'
          then ${new Date(now)}::timestamptz else next_change_at end
      from ${factsIn(json)} where places.id = f.id`,
  );
  return dropUnused(db, changes.abandoned);
}

/** A place that anyone has scanned, watched, planned or fixed stays until a moderator removes it. */
async function dropUnused(db: Db, ids: string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const chosen = sql`id = any(${ids}::text[])`;
  await sql`select from places where ${chosen} order by id for update`.execute(db);
  // Asking the schema means that no feature's table can be forgotten here.
  const references = await sql<{ source: string; field: string }>`
    select conrelid::regclass::text as source, quote_ident(attname) as field
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'places'::regclass and conrelid <> 'place_records'::regclass`.execute(db);
  const unused = references.rows.map(
    ({ source, field }) =>
      sql`not exists (select from ${sql.raw(source)} r where r.${sql.raw(field)} = places.id)`,
  );
  const untouched = sql`status = 'active' and num_nonnulls(fixed_name, fixed_area, fixed_lat) = 0`;
  const conditions = sql.join([chosen, untouched, ...unused], sql` and `);
  const dropped = await sql<{
    id: string;
  }>`delete from places where ${conditions} returning id`.execute(db);
  return dropped.rows.map(({ id }) => id);
}
