import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createLog } from '../log';
import { TestServer } from '../testing/test-server';

const email = 'reader@example.com';

async function startSmtp(port = 0, refusing = false) {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(refusing ? new Error(`No mailbox ${address}`) : undefined),
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo[0].address, message: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  const stop = () => new Promise((resolve) => smtp.close(resolve));
  onTestFinished(stop);
  return { received, stop, port: smtp.server.address().port };
}

async function serve(options) {
  const server = await TestServer.start(options);
  onTestFinished(() => server.close());
  const ask = () => server.anonymous.post('/auth/code', { email });
  const verify = (mail) =>
    server.anonymous.post('/auth/verify', { email, code: /code is (\d{6})/.exec(mail)[1] });
  return { server, ask, verify };
}

test('with no SMTP_URL the code lands in the outbox', async () => {
  const { server, ask, verify } = await serve({ replacements: { mailer: undefined } });
  await ask();

  const outbox = await readFile(join(server.database.env.DATA_DIR, 'outbox.jsonl'), 'utf8');
  const mail = JSON.parse(outbox);
  expect(mail).toEqual({ to: email, subject: expect.any(String), text: expect.any(String) });
  expect((await verify(mail.text)).status).toBe(200);
});

test('while SMTP is down the error is clear, logs no address, and costs no tries', async () => {
  const log = [];
  const first = await startSmtp();
  const { ask, verify } = await serve({
    env: { SMTP_URL: `smtp://127.0.0.1:${first.port}` },
    replacements: { log: createLog(true, { write: (line) => log.push(line) }) },
  });
  const unavailable = { status: 503, body: { code: 'mail_unavailable' } };
  await ask();
  await first.stop();

  for (let tries = 0; tries < 6; tries++) expect(await ask()).toMatchObject(unavailable);
  const refusing = await startSmtp(first.port, true);
  expect(await ask()).toMatchObject(unavailable);
  await refusing.stop();
  expect(log.join()).toContain('EENVELOPE');
  expect(log.join()).not.toContain(email);
  expect((await verify(first.received[0].message)).status).toBe(200);

  const second = await startSmtp(first.port);
  expect((await ask()).status).toBe(204);
  expect(second.received[0].to).toBe(email);
  expect((await verify(second.received[0].message)).status).toBe(200);
});
