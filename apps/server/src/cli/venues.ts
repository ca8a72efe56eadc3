import { Command } from 'commander';
import { OperatorError } from '../operator-error';
import { withContext } from './with-context';

/** A run that ends sooner says nothing but its result. */
const PROGRESS_EVERY_MS = 2000;

export function venuesCommand(): Command {
  const venues = new Command('venues').description('Import, export and count the places');
  venues
    .command('import')
    .description('Merge Overpass JSON, GeoJSON, GeoJSON sequences or CSV into the places')
    .argument('<paths...>', 'files or folders')
    .option('--dry-run', 'say what would happen, and save nothing')
    .option('--verbose', 'say what became of every row')
    .action(runImport);
  venues
    .command('export')
    .description('Print the active places as GeoJSON')
    .action(async () => {
      const { exportPlaces } = await import('../venues/export-places');
      process.stdout.write(await withContext(({ db }) => exportPlaces(db)));
    });
  venues
    .command('report')
    .description('Print coverage by city, category and area, and the age of the data')
    .action(async () => {
      const { coverageReport } = await import('../venues/coverage-report');
      console.log(await withContext(({ db }) => coverageReport(db)));
    });
  return venues;
}

async function runImport(
  paths: string[],
  options: { dryRun?: boolean; verbose?: boolean },
): Promise<void> {
  const { readBatch, RefusedFile } = await import('@crowd/venues');
  const { importBatch } = await import('../venues/import-batch');
  const { describeImport } = await import('../venues/describe-import');

  const startedAt = Date.now();
  let spokeAt = startedAt;
  const batch = await readBatch(paths, (file, rows) => {
    if (Date.now() - spokeAt < PROGRESS_EVERY_MS) return;
    spokeAt = Date.now();
    console.error(`Reading ${file}: ${rows} rows so far`);
  }).catch((error: unknown) => {
    throw error instanceof RefusedFile
      ? new OperatorError(`${error.message}. Nothing was imported.`)
      : error;
  });
  if (spokeAt > startedAt) console.error(`Merging ${batch.records.length} venue records`);
  console.log(
    describeImport(await withContext((context) => importBatch(context, batch, options)), options),
  );
}
