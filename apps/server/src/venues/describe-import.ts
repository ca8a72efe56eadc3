import { SKIP_REASONS, type Outcome, type RowLabel } from '@crowd/venues';
import type { ImportResult } from './import-batch';

const EXAMPLES_PER_REASON = 5;

const OUTCOMES: Record<Outcome, string> = {
  added: 'new places',
  merged: 'into a place that another record describes too',
  updated: 'newer forms of records already here',
  unchanged: 'already here',
};

const describeRow = ({ file, where, name }: RowLabel): string =>
  `${file}, ${where}${name && ` "${name}"`}`;

/** Totals with the first few rows skipped for each reason, or with `verbose` a line for every row. */
export function describeImport(result: ImportResult, { verbose = false, dryRun = false }): string {
  const { rows, repeated, taken, skipped, placesChanged, placesClosed } = result;
  const lines = verbose
    ? taken.map((row) => `${row.outcome} ${row.placeId}: ${describeRow(row)}`)
    : [];
  lines.push(`Read ${rows} rows.`);
  for (const [outcome, meaning] of Object.entries(OUTCOMES)) {
    lines.push(`${outcome}: ${taken.filter((row) => row.outcome === outcome).length} (${meaning})`);
  }
  if (repeated > 0) lines.push(`repeated: ${repeated} (further copies of a row)`);
  lines.push(`skipped: ${skipped.length}`);

  for (const [reason, meaning] of Object.entries(SKIP_REASONS)) {
    const group = skipped.filter((row) => row.reason === reason);
    if (group.length === 0) continue;
    const shown = verbose ? group : group.slice(0, EXAMPLES_PER_REASON);
    lines.push(`  ${meaning}: ${group.length}`);
    for (const row of shown)
      lines.push(`    ${describeRow(row)}${row.detail ? `: ${row.detail}` : ''}`);
    if (shown.length < group.length)
      lines.push(`    and ${group.length - shown.length} more; --verbose lists them`);
  }

  if (placesChanged > 0) lines.push(`Existing places with new details: ${placesChanged}.`);
  if (placesClosed > 0)
    lines.push(`Places that have closed: ${placesClosed}. Any that people have used stay listed.`);
  if (dryRun) lines.push('Dry run: nothing was saved.');
  return lines.join('\n');
}
