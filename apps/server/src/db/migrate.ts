import { Migrator, sql, type Migration } from 'kysely';
import { migrations } from './migrations';
import type { Db } from './open';

function asMigration(statements: string[]): Migration {
  return {
    async up(db) {
      for (const statement of statements) await sql.raw(statement).execute(db);
    },
  };
}

/** Runs in one transaction under an advisory lock, so servers may start together. */
export async function migrate(db: Db): Promise<void> {
  const named = Object.entries(migrations).map(([name, steps]) => [name, asMigration(steps)]);
  const provider = { getMigrations: async () => Object.fromEntries(named) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
