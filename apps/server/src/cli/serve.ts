import { Command } from 'commander';

export function serveCommand(): Command {
  return new Command('serve')
    .description('Run the API, the event socket and the web app')
    .action(async () => {
      const { runUntilStopped } = await import('./run-until-stopped');
      const { startServer } = await import('../server');
      const { readSettings } = await import('../settings');
      await runUntilStopped(await startServer(readSettings()));
    });
}
