import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { dumpTables } from '../testing/dump-tables';
import { createScratchDatabase, POSTGRES_URL } from '../testing/scratch-database';
import { TestServer } from '../testing/test-server';

// The commands are those of docs/running.md.
test.runIf(POSTGRES_URL)(
  'a backup of a running server restores whole, and takes new scans',
  async () => {
    const original = await TestServer.start();
    onTestFinished(() => original.close());
    const [user, place] = [await original.signUp(), await original.addPlace()];
    await user.scan(place, 35);
    const empty = await createScratchDatabase();
    onTestFinished(empty.drop);

    const file = join(empty.env.DATA_DIR, 'crowd.dump');
    execFileSync('pg_dump', [
      '--format=custom',
      '--file',
      file,
      original.database.env.DATABASE_URL,
    ]);
    execFileSync('pg_restore', [
      '--single-transaction',
      '--no-owner',
      '--dbname',
      empty.env.DATABASE_URL,
      file,
    ]);
    const restored = await TestServer.start({ env: empty.env });
    onTestFinished(() => restored.close());

    expect(await dumpTables(restored.context.db)).toEqual(await dumpTables(original.context.db));
    await restored.count(place, 5);
    expect((await user.on(restored).get(`/places/${place.id}`)).body).toMatchObject({
      place: { medianCount: 20 },
      scanLimit: { code: 'cooldown' },
    });
  },
);
