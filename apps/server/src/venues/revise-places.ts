import { Register } from '@crowd/venues';
import { sql } from 'kysely';
import type { Db } from '../db/open';
import type { Work } from '../db/transact';
import { changesBetween, type Changes } from './changes';
import { saveChanges } from './save-changes';
import { readStoredPlaces, type StoredPlace } from './stored-places';

/** Any number that no other advisory lock uses. */
const VENUES_LOCK = 7_301_001;

/** Imports and catalogue loads take turns. Scans and readers never wait for this lock. */
export async function waitForTurn(db: Db): Promise<void> {
  await sql`select pg_advisory_xact_lock(${VENUES_LOCK})`.execute(db);
}

export interface Revision {
  register: Register;
  stored: Map<string, StoredPlace>;
  changes: Changes;
}

/** Works out, without writing, what `revise` would do to the places. */
export async function planRevision(
  db: Db,
  revise: (register: Register, stored: Map<string, StoredPlace>) => void,
): Promise<Revision> {
  const stored = await readStoredPlaces(db);
  const register = new Register([...stored.values()]);
  revise(register, stored);
  return { register, stored, changes: changesBetween(stored, register) };
}

/** Saves a revision and tells every server which cities changed. */
export async function saveRevision(
  work: Work,
  { changes, stored }: Revision,
  now: number,
): Promise<void> {
  const dropped = await saveChanges(work.db, changes, now);
  const before = [...changes.changed.map(({ id }) => id), ...dropped].flatMap(
    (id) => stored.get(id)?.facts ?? [],
  );
  for (const city of new Set(
    [...before, ...changes.added, ...changes.changed].map((place) => place.city),
  )) {
    work.publish({ kind: 'city', event: { type: 'places.changed', city } });
  }
}
