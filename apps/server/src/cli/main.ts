import { Command } from 'commander';
import { countCommand } from './count';
import { describeFailure } from './describe-failure';
import { moderatorsCommand } from './moderators';
import { serveCommand } from './serve';
import { venuesCommand } from './venues';

const program = new Command('live-venue-crowd')
  .description('Live crowd levels from on-device head counts')
  .addCommand(serveCommand())
  .addCommand(venuesCommand())
  .addCommand(moderatorsCommand())
  .addCommand(countCommand());

try {
  await program.parseAsync();
} catch (error) {
  console.error(describeFailure(error));
  process.exitCode = 1;
}
