import { expect, test } from 'vitest';
import { serveForTests } from '../testing/serve-for-tests';
import { Sessions } from './sessions';

const server = await serveForTests();

test('a session that ends while it is being looked up is not found', async () => {
  const user = await server.signUp();
  const { db, clock, bus } = server.context;
  const signOutBeforeTheAnswer = {
    transformQuery: ({ node }) => node,
    transformResult: ({ result }) => user.post('/auth/sign-out').then(() => result),
  };
  const sessions = new Sessions(db.withPlugin(signOutBeforeTheAnswer), clock, bus);

  expect(await sessions.find(user.token)).toBeNull();
});
