import type { Estimate } from '@crowd/counter';
import { Command } from 'commander';

const LIGHT_MESSAGES: Record<string, string> = {
  too_dark: 'is too dark to count',
  lens_covered: 'looks like a covered lens',
};

function describeEstimate({ count, low, high, atLeast }: Estimate): string {
  return `${atLeast ? 'at least ' : ''}${count} (likely ${low} to ${high})`;
}

async function countPaths(paths: string[], { json }: { json?: boolean }): Promise<void> {
  const { countPath, loadCounter, PictureError } = await import('@crowd/counter/node');
  const { shippedFiles } = await import('../shipped-files');
  const run = await loadCounter(shippedFiles);

  const refuse = (path: string, error: string, message: string): void => {
    if (json) console.log(JSON.stringify({ path, error }));
    console.error(message);
  };

  for (const path of paths) {
    try {
      const { estimate, hint, doubtful } = await countPath(path, run);
      if (!estimate) {
        refuse(path, hint!, `${path} ${LIGHT_MESSAGES[hint!]}.`);
        continue;
      }
      const { count, low, high } = estimate;
      const line = JSON.stringify({ path, count, low, high });
      console.log(json ? line : `${path}: ${describeEstimate(estimate)}`);
      for (const file of doubtful) {
        console.error(`${file} is dark or overlaps no view before it, so the count may be low.`);
      }
    } catch (error) {
      if (!(error instanceof PictureError)) throw error;
      refuse(path, error.code, error.message);
      process.exitCode = 1;
    }
  }
}

export function countCommand(): Command {
  return new Command('count')
    .description("Count the people in pictures, with the app's own counting code")
    .argument('<paths...>', 'a picture is one view; a folder is one sweep, frames in name order')
    .option('--json', 'print a line of JSON for each path')
    .action(countPaths);
}
