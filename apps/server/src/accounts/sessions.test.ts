import { expect, test } from 'vitest';
import { POSTGRES_URL } from '../testing/scratch-database';
import { serveForTests } from '../testing/serve-for-tests';
import { Sessions } from './sessions';

const server = await serveForTests();

// PGlite has one connection, so nothing can happen there during a query.
test.runIf(POSTGRES_URL)('a session that ends during its lookup is not found', async () => {
  const user = await server.signUp();
  const { db, clock, bus } = server.context;
  const signOutBeforeTheAnswer = {
    transformQuery: ({ node }) => node,
    transformResult: ({ result }) => user.post('/auth/sign-out').then(() => result),
  };
  const sessions = new Sessions(db.withPlugin(signOutBeforeTheAnswer), clock, bus);

  expect(await sessions.find(user.token)).toBeNull();
});
