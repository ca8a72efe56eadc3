import { sql, type RawBuilder } from 'kysely';

export function epochMilliseconds(column: string): RawBuilder<number> {
  return sql.raw(`round(date_part('epoch', ${column}) * 1000)`);
}

/**
 * A time that the planner cannot peek at. Given a plain parameter in a range, PostgreSQL plans a
 * prepared statement afresh on every call, which takes longer than running it.
 */
export function instant(at: number): RawBuilder<Date> {
  return sql`(select ${new Date(at).toISOString()}::timestamptz)`;
}
