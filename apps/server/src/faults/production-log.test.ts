import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createLog } from '../log';
import { TestServer } from '../testing/test-server';

test('the production log holds no token, code, e-mail or coordinate, even when queries fail', async () => {
  let log = '';
  const replacements = { log: createLog(true, { write: (line) => (log += line) }) };
  const server = await TestServer.start({ replacements });
  onTestFinished(() => server.close());
  const [user, place] = [
    await server.signUp(),
    await server.addPlace({ lat: 12.91234, lng: 77.65432 }),
  ];
  await server.anonymous.post('/auth/code', { email: user.email });
  const code = server.lastCodeFor(user.email);

  // PostgreSQL quotes the whole failing row in these errors.
  for (const table of ['scans', 'sessions']) {
    await sql.raw(`alter table ${table} add check (false) not valid`).execute(server.context.db);
  }
  const answers = [
    await user.scan(place, 12),
    await server.anonymous.post('/auth/verify', { email: user.email, code }),
  ];

  const opaque = { code: 'internal', message: 'Something went wrong on our side.' };
  expect(answers.map(({ body }) => body)).toEqual([opaque, opaque]);
  expect(log.match(/"code":"23514"/g)).toHaveLength(2);
  const withoutTimes = log.replace(/"(time|pid)":\d+/g, '');
  for (const secret of [user.token, code, user.email, '12.912', '77.654']) {
    expect(withoutTimes).not.toContain(secret);
  }
});
