import { isWebAppBuilt, WEB_APP_PATH } from '../http/web-app';
import type { RunningServer } from '../server';

/** Says where the server is, and drains it on Ctrl-C or SIGTERM. */
export async function runUntilStopped(server: RunningServer): Promise<void> {
  // Left in place while draining, since npm and the terminal may each pass on the same signal.
  const stopped = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  console.log(
    isWebAppBuilt()
      ? `Live Venue Crowd is at ${server.url}${WEB_APP_PATH}`
      : `The API is at ${server.url} (the web app is not built)`,
  );
  if (!server.context.settings.smtpUrl) console.log('Sign-in codes will be printed here.');
  await stopped;
  await server.close();
}
