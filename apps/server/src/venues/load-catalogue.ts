import { catalogueRecord } from '@crowd/venues';
import { CatalogueError, readCatalogue } from '@crowd/venues/catalogue';
import { GEOGRAPHY } from '@crowd/venues/geography';
import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../context';
import type { Db } from '../db/open';
import { transact } from '../db/transact';
import { OperatorError } from '../operator-error';
import { planRevision, saveRevision, waitForTurn } from './revise-places';

/** Brings the database in line with the catalogue in `folder`. One query if it already is. */
export async function loadCatalogue(
  context: Pick<Context, 'db' | 'bus' | 'clock'>,
  folder: string,
): Promise<void> {
  const fingerprint = await fingerprintOf(folder);
  if (await isLoaded(context.db, fingerprint)) return;

  const records = readEntries(folder).map(catalogueRecord);
  const listed = new Set(records.map(({ key }) => key));
  await transact(context, async (work) => {
    await waitForTurn(work.db);
    if (await isLoaded(work.db, fingerprint)) return;
    const revision = await planRevision(work.db, (register, stored) => {
      const held = [...stored.values()].flatMap((place) => place.records);
      // First, so that an entry under a new key finds the place that the old key leaves.
      register.withdraw(
        held.filter(({ source, key }) => source === 'catalogue' && !listed.has(key)),
      );
      register.offer(records);
    });
    await work.db.deleteFrom('loadedCatalogue').execute();
    await work.db.insertInto('loadedCatalogue').values({ fingerprint }).execute();
    await saveRevision(work, revision, context.clock.now());
  });
}

function readEntries(folder: string): ReturnType<typeof readCatalogue> {
  try {
    return readCatalogue(folder);
  } catch (error) {
    throw error instanceof CatalogueError ? new OperatorError(error.message) : error;
  }
}

/** Covers the gazetteer too, since imported places take their areas from it. */
async function fingerprintOf(folder: string): Promise<string> {
  const hash = createHash('sha256').update(JSON.stringify(GEOGRAPHY));
  const names = (await readdir(folder)).filter((name) => name.endsWith('.csv')).sort();
  for (const name of names) hash.update(name).update(await readFile(join(folder, name)));
  return hash.digest('hex');
}

async function isLoaded(db: Db, fingerprint: string): Promise<boolean> {
  const loaded = await db.selectFrom('loadedCatalogue').select('fingerprint').executeTakeFirst();
  return loaded?.fingerprint === fingerprint;
}
