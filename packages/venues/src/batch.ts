import { tidy } from './clean/names';
import { toRecord } from './clean/to-record';
import { listFiles, readRows } from './read/files';
import { RefusedFile, type Problem, type SkipReason } from './read/row';
import { isOlder, openSourceOf, type VenueRecord } from './record';
import { compareText } from './text';

/** Bounds the memory of one run: several times all five cities' venues in every open source. */
const MAX_VENUE_ROWS = 200_000;

/** A source that now says one of these about its own record takes that record back. */
const ENDS_A_VENUE: SkipReason[] = ['closed', 'other_kind', 'not_a_venue'];

export interface RowLabel {
  file: string;
  where: string;
  name: string;
}

export interface Closure {
  key: string;
  date: string | null;
}

/** Everything in some files, cleaned and ready to merge. */
export interface Batch {
  rows: number;
  /** A record read twice is here once, in its newest form. */
  records: VenueRecord[];
  labels: Map<string, RowLabel>;
  /** Records that their source says have closed, or are now something else. */
  closures: Closure[];
  skipped: (RowLabel & Problem)[];
}

/** Reads every file before anything is saved, so one refused file refuses the run. */
export async function readBatch(
  paths: string[],
  onProgress: (file: string, rows: number) => void = () => {},
): Promise<Batch> {
  const batch: Batch = { rows: 0, records: [], labels: new Map(), closures: [], skipped: [] };
  const newest = new Map<string, VenueRecord>();
  for (const file of await listFiles(paths)) {
    await readRows(file, (row) => {
      onProgress(file, ++batch.rows);
      const label = { file, where: row.where, name: tidy(row.names[0] ?? '') };
      const record = toRecord(row);
      if ('reason' in record) {
        batch.skipped.push({
          ...label,
          ...record,
          ...(record.detail && { detail: tidy(record.detail) }),
        });
        if (ENDS_A_VENUE.includes(record.reason) && openSourceOf(row.sourceId)) {
          batch.closures.push({ key: `${row.source}:${row.sourceId}`, date: row.date ?? null });
        }
        return;
      }
      const rival = newest.get(record.key);
      if (rival && newestFirst(rival, record) <= 0) return;
      newest.set(record.key, record);
      batch.labels.set(record.key, label);
      if (newest.size > MAX_VENUE_ROWS) {
        throw new RefusedFile(`the run is over the limit of ${MAX_VENUE_ROWS} venues; split it`);
      }
    });
  }
  for (const { key, date } of batch.closures) {
    const open = newest.get(key);
    if (open && !isOlder(date, open.date)) newest.delete(key);
  }
  return { ...batch, records: [...newest.values()] };
}

/** Of two copies from one day, the fuller. The order of the files never decides. */
function newestFirst(a: VenueRecord, b: VenueRecord): number {
  const [textA, textB] = [JSON.stringify(a), JSON.stringify(b)];
  return (
    compareText(b.date ?? '', a.date ?? '') ||
    textB.length - textA.length ||
    compareText(textA, textB)
  );
}
