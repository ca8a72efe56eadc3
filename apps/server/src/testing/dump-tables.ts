import { sql } from 'kysely';
import type { Db } from '../db/open';

/** Every row of every table as text, to compare a database before and after, or to search it. */
export async function dumpTables(db: Db): Promise<Record<string, string[]>> {
  const dump: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    const query = sql<{ row: string }>`select t::text as row from ${sql.raw(name)} t order by 1`;
    dump[name] = (await query.execute(db)).rows.map(({ row }) => row);
  }
  return dump;
}
