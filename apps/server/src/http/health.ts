import { getHealth } from '@crowd/core';
import { sql } from 'kysely';
import { route } from './route';

export default route(getHealth, async ({ context }) => {
  await sql`select`.execute(context.db);
  return { status: 'ok', demo: context.demo || undefined } as const;
});
