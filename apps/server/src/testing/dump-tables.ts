import { sql } from 'kysely';
import type { Db } from '../db/open';

/** Every row of every table as text, to compare a database before and after, or to search it. */
export async function dumpTables(db: Db): Promise<Record<string, string[]>> {
  const tables = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = 'public'`.execute(db);
  const dumps = tables.rows.map(({ name }) => {
    const rows = `array(select t::text from ${name} t order by 1)`;
    return `select '${name}' as name, ${rows} as rows`;
  });
  const { rows } = await sql
    .raw<{ name: string; rows: string[] }>(dumps.join(' union all '))
    .execute(db);
  return Object.fromEntries(rows.map((table) => [table.name, table.rows]));
}
