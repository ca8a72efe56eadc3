import {
  exportedId,
  type Batch,
  type Outcome,
  type RowLabel,
  type VenueRecord,
} from '@crowd/venues';
import type { Context } from '../context';
import { transact } from '../db/transact';
import { planRevision, saveRevision, waitForTurn, type Revision } from './revise-places';
import type { StoredPlace } from './stored-places';

/** Every row read is added, merged, updated, unchanged, repeated or skipped. */
export interface ImportResult {
  rows: number;
  /** Further copies of a record that the same run also read. */
  repeated: number;
  taken: (RowLabel & { outcome: Outcome; placeId: string })[];
  skipped: Batch['skipped'];
  /** Places that were here before and now differ. */
  placesChanged: number;
  /** Places whose every source now says that they closed. */
  placesClosed: number;
}

/** Merges a batch into the places in one transaction. A dry run writes nothing. */
export async function importBatch(
  context: Pick<Context, 'db' | 'bus' | 'clock'>,
  batch: Batch,
  { dryRun = false } = {},
): Promise<ImportResult> {
  const revision = await transact(context, async (work) => {
    await waitForTurn(work.db);
    const planned = await planRevision(work.db, (register, stored) => {
      register.offer(batch.records.filter((record) => !exportedFrom(stored, record)));
      register.withdraw(batch.closures);
    });
    if (!dryRun) await saveRevision(work, planned, context.clock.now());
    return planned;
  });
  return resultOf(batch, revision);
}

/** An export shows moderators' fixes, so reading it back as a source would blur who said what. */
function exportedFrom(
  stored: Map<string, StoredPlace>,
  record: VenueRecord,
): StoredPlace | undefined {
  return stored.get(exportedId(record) ?? '');
}

function resultOf(batch: Batch, { register, stored, changes }: Revision): ImportResult {
  const taken: ImportResult['taken'] = [];
  const skipped = [...batch.skipped];
  for (const record of batch.records) {
    const label = batch.labels.get(record.key) as RowLabel;
    const offered = register.outcomes.get(record.key);
    const own = exportedFrom(stored, record);
    const fields = ['name', 'category', 'area', 'lat', 'lng'] as const;
    const edited = own && fields.find((field) => !isSame(own.shown[field], record[field]));
    if (edited) skipped.push({ ...label, reason: 'edited_export', detail: edited });
    else if (own) taken.push({ ...label, outcome: 'unchanged', placeId: own.id });
    else if (offered) taken.push({ ...label, outcome: offered.outcome, placeId: offered.venue.id });
  }
  return {
    rows: batch.rows,
    repeated: batch.rows - taken.length - skipped.length,
    taken,
    skipped,
    placesChanged: changes.changed.length,
    placesClosed: changes.abandoned.length,
  };
}

/** Imported positions are rounded to the metre; a moderator's may not be. */
function isSame(a: string | number, b: string | number | null): boolean {
  return typeof a === 'number' && typeof b === 'number' ? Math.abs(a - b) < 1e-5 : a === b;
}
