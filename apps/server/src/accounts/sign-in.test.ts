import { DAY, HOUR, MINUTE } from '@crowd/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { newId } from '../db/ids';
import { ApiClient } from '../testing/api-client';
import { dumpTables } from '../testing/dump-tables';
import { serveForTests } from '../testing/serve-for-tests';
import { FRIDAY_EVENING, ist } from '../testing/test-clock';
import { MODERATOR_EMAIL } from '../testing/test-server';

const server = await serveForTests();
const { anonymous, clock } = server;
let email, profile;

beforeEach(() => {
  clock.set(FRIDAY_EVENING);
  email = `${newId()}@example.com`;
  profile = { birthDate: '2009-01-08', city: 'GOA', handle: newId(), displayName: 'Test' };
});

const askForCode = (address = email) => anonymous.post('/auth/code', { email: address });
const verify = (code = server.lastCodeFor(email)) =>
  anonymous.post('/auth/verify', { email, code });
const everythingStored = async () => JSON.stringify(await dumpTables(server.context.db));

describe('codes', () => {
  test('a known and an unknown address get the same empty reply', async () => {
    const known = await server.signUp();
    for (const address of [known.email, email]) {
      expect(await askForCode(address)).toMatchObject({ status: 204, body: undefined });
    }
  });

  test('case, outer spaces and a pasted code with spaces all work', async () => {
    await askForCode(`  ${email.toUpperCase()} `);
    const spaced = ` ${server.lastCodeFor(email).replace(/^.../, '$& ')}\n`;
    expect(await verify(spaced)).toMatchObject({ status: 200, body: { user: null } });
  });

  test('a code works once, even under a race, and neither it nor the token is stored', async () => {
    await askForCode();
    expect(await everythingStored()).not.toContain(`,${server.lastCodeFor(email)},`);
    const answers = await Promise.all(Array.from({ length: 8 }, () => verify()));

    const [winner, ...losers] = answers.sort((a, b) => a.status - b.status);
    expect(winner.status).toBe(200);
    expect(losers.map(({ body }) => body)).toEqual(
      Array(7).fill({ code: 'code_not_valid', message: 'Code not valid' }),
    );
    expect(await everythingStored()).not.toContain(winner.body.token);
  });

  test('a code ends at ten minutes', async () => {
    await askForCode();
    clock.advance(10 * MINUTE);
    expect((await verify()).status).toBe(401);
  });

  test('five wrong tries add up across resends, and then the address must wait', async () => {
    await askForCode();
    await Promise.all([verify('x'), verify('x'), verify('x')]);
    await askForCode();
    await Promise.all([verify('x'), verify('x')]);

    expect((await verify()).status).toBe(401);
    expect((await askForCode()).body).toMatchObject({
      code: 'rate_limited',
      retryAt: new Date(FRIDAY_EVENING + HOUR).toISOString(),
    });
    clock.advance(HOUR);
    await askForCode();
    expect((await verify()).status).toBe(200);
  });

  test('an address gets five codes an hour', async () => {
    const answers = await Promise.all(Array.from({ length: 7 }, () => askForCode()));
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429, 429]);
  });

  test('one IP address may ask for 60 codes a minute, which others do not feel', async () => {
    const from = (ip) =>
      anonymous.post('/auth/code', { email: `${newId()}@example.com` }, { 'x-forwarded-for': ip });
    const answers = await Promise.all(Array.from({ length: 61 }, () => from('192.0.2.1')));

    expect(answers.filter(({ status }) => status === 429)).toHaveLength(1);
    expect((await from('192.0.2.2')).status).toBe(204);
  });
});

describe('making an account', () => {
  test('acceptance 1: a 17-year-old is refused, and nothing about them is kept', async () => {
    const verified = await server.signIn(email);

    expect(await verified.post('/users', { ...profile, birthDate: '2009-01-09' })).toMatchObject({
      status: 403,
      body: { code: 'under_age' },
    });
    expect(await everythingStored()).not.toContain(email);
    expect((await verified.post('/users', profile)).status).toBe(401);
  });

  test('a minor who verified twice and asked for another code leaves nothing either', async () => {
    await server.signIn(email);
    const verified = await server.signIn(email);
    await askForCode();

    await verified.post('/users', { ...profile, birthDate: '2009-01-09' });
    expect(await everythingStored()).not.toContain(email);
  });

  test('a spare token of an address that has an account by now cannot sign it out', async () => {
    const spare = await server.signIn(email);
    const user = await server.signUp({ email });

    const { status } = await spare.post('/users', { ...profile, birthDate: '2009-01-09' });
    expect([status, (await user.get('/me')).status]).toEqual([403, 200]);
  });

  test("a new address's token only makes the profile, and is then a full session", async () => {
    const verified = await server.signIn(email);
    expect((await verified.get('/places?city=GOA')).body.code).toBe('profile_required');

    const typed = { ...profile, handle: ` @${profile.handle.toUpperCase()} ` };
    const { status, body } = await verified.post('/users', typed);
    expect(status).toBe(201);
    expect(body.user).toMatchObject({ ...profile, role: 'user', xp: 0, shareLocation: false });
    expect((await verified.get('/me')).body).toEqual(body);
    expect((await verified.post('/users', profile)).body.code).toBe('already_registered');
  });

  test('of two people who want one handle at once, one gets it', async () => {
    const both = [await server.signIn(email), await server.signIn(`b${email}`)];
    const answers = await Promise.all(both.map((one) => one.post('/users', profile)));
    expect(answers.map(({ body }) => body.code).sort()).toEqual(['handle_taken', undefined]);
  });

  test.each([
    { birthDate: '2001-02-30' },
    { birthDate: '0000-01-01' },
    { handle: 'ab' },
    { handle: 'has space' },
    { displayName: ' \u200b ' },
    { displayName: 'a\u0000b' },
    { city: 'PUNE' },
    { role: 'moderator' },
  ])('%j is refused by name', async (change) => {
    const answer = await (await server.signIn(email)).post('/users', { ...profile, ...change });
    expect(answer.status).toBe(422);
    expect(answer.body.message).toContain(Object.keys(change)[0]);
  });

  test('an address in MODERATOR_EMAILS is a moderator', async () => {
    expect((await server.signUp({ email: MODERATOR_EMAIL })).user.role).toBe('moderator');
  });
});

describe('sessions', () => {
  test('signing out ends that session and its socket, and no other', async () => {
    const user = await server.signUp({ email });
    const otherPhone = await server.signIn(email);
    const socket = await user.listen();
    await user.post('/auth/sign-out');

    expect(await socket.closed).toBe(4401);
    expect((await user.get('/me')).status).toBe(401);
    expect((await otherPhone.get('/me')).status).toBe(200);
  });

  test('a session outlives a restart, ends at 90 days and is then forgotten', async () => {
    const user = await server.signUp();
    await server.restart();
    const socket = await user.listen();
    clock.advance(90 * DAY);

    expect((await user.get('/me')).body.code).toBe('unauthorized');
    await server.runJobs();
    expect(await socket.closed).toBe(4401);
    expect((await dumpTables(server.context.db)).sessions).toEqual([]);
  });

  test('a missing or made-up token is refused', async () => {
    expect((await anonymous.get('/me')).status).toBe(401);
    expect((await new ApiClient(server, 'made-up').get('/me')).status).toBe(401);
  });

  test('free tonight lasts until the next 06:00', async () => {
    const user = await server.signUp();
    const { body } = await user.patch('/me', { freeTonight: true });
    expect(Date.parse(body.user.freeUntil)).toBe(ist('2027-01-09 06:00'));
    clock.set(ist('2027-01-09 06:00'));
    expect((await user.me()).freeUntil).toBeNull();
  });
});
