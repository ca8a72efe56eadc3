import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../settings';
import { createScratchDatabase } from '../testing/scratch-database';
import { runCli, spawnServer } from '../testing/server-process';

test('while a server holds the built-in database, another command is told to stop it', async () => {
  const database = await createScratchDatabase('');
  const server = await spawnServer(database.env);
  onTestFinished(async () => {
    await server.stop();
    await database.drop();
  });

  expect(await runCli(['venues', 'export'], database.env)).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining('Stop the server first'),
  });
  expect(await (await fetch(`${server.url}/health`)).json()).toEqual({ status: 'ok' });
  expect((await fetch(server.url, { redirect: 'manual' })).headers.get('location')).toBe('/app/');
  expect(await server.stop()).toBe(0);
});

test.each([
  [{ NODE_ENV: 'production', SMTP_URL: 'smtp://127.0.0.1' }, 'needs DATABASE_URL and SMTP_URL'],
  [{ NODE_ENV: 'production', DATABASE_URL: 'postgres://x' }, 'needs DATABASE_URL and SMTP_URL'],
  [{ PORT: 'eighty' }, 'PORT'],
  [{ DATABASE_URL: 'mysql://x' }, 'DATABASE_URL'],
  [{ TRUSTED_PROXIES: '10.0.0.0/8, nginx' }, 'TRUSTED_PROXIES'],
  [{ MODERATOR_EMAILS: 'a@example.com, nobody' }, 'MODERATOR_EMAILS'],
])('the settings %j are refused by name', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});

test('empty settings count as unset, and moderators may be typed loosely', () => {
  expect(
    readSettings({ PORT: '', MODERATOR_EMAILS: ' A@example.com ,b@example.com,' }),
  ).toMatchObject({
    port: 4000,
    host: '127.0.0.1',
    moderatorEmails: new Set(['a@example.com', 'b@example.com']),
  });
});
