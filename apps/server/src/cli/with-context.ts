import type { Context } from '../context';

/** Opens the database for one command. Loaded on demand, so that other commands start quickly. */
export async function withContext<T>(command: (context: Context) => Promise<T>): Promise<T> {
  const [{ openContext }, { readSettings }] = await Promise.all([
    import('../context'),
    import('../settings'),
  ]);
  const context = await openContext(readSettings());
  try {
    return await command(context);
  } finally {
    await context.close();
  }
}
