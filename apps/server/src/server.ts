import { openContext, type Context, type Replacements } from './context';
import { buildApp } from './http/app';
import { startJobs } from './jobs/schedule';
import type { Settings } from './settings';

export interface RunningServer {
  url: string;
  context: Context;
  /** Finishes the requests and jobs under way, then lets go of the database. */
  close(): Promise<void>;
}

export async function startServer(
  settings: Settings,
  replacements?: Replacements,
): Promise<RunningServer> {
  const context = await openContext(settings, replacements);
  try {
    await context.bus.listenToOtherServers();
    const app = await buildApp(context);
    const url = await app.listen({ port: settings.port, host: settings.host, backlog: 4096 });
    const stopJobs = startJobs(context);
    return {
      url,
      context,
      async close() {
        await Promise.all([app.close(), stopJobs()]);
        await context.close();
      },
    };
  } catch (error) {
    await context.close();
    throw error;
  }
}
