import { HOUR } from '@crowd/core';
import { beforeEach, expect, test } from 'vitest';
import { scanNewPlaces, signUpModerator } from '../testing/moderation';
import { serveForTests } from '../testing/serve-for-tests';
import { runCli } from '../testing/server-process';
import { befriend, inboxOf } from '../testing/social';
import { MODERATOR_EMAIL } from '../testing/test-server';
import { deleteForOwner, reinstate, removeModerator } from './operator-tasks';

const server = await serveForTests();
const moderator = await signUpModerator(server);
let reporter, subject;

beforeEach(async () => {
  reporter = await server.signUp();
  subject = await server.signUp({ displayName: 'Rude Name' });
});

const queued = async (by = moderator, about = subject) =>
  (await by.get('/moderation')).body.reports.find(({ person }) => person.id === about.id);
const decide = ({ id }, action, by = moderator) =>
  by.post(`/reports/${id}/review`, { action, reason: 'House rules' });
async function report(about = subject) {
  await reporter.post('/reports', { userId: about.id, kind: 'person', note: 'Look' });
  return queued(moderator, about);
}

test('a report is decided once, by a moderator who is not told who made it', async () => {
  const item = await report();
  expect(item).toMatchObject({ note: 'Look', person: { handle: subject.handle } });
  expect(JSON.stringify(item)).not.toContain(reporter.id);
  expect((await decide(item, 'suspend', reporter)).status).toBe(403);
  const answers = await Promise.all([decide(item, 'dismiss'), decide(item, 'dismiss')]);
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
  expect(await subject.me()).toEqual(subject.user);
  expect(await inboxOf(subject)).toEqual([]);
  expect(await inboxOf(reporter)).toMatchObject([{ title: 'Your report was reviewed' }]);
});

test('a reset avatar is replaced, and its owner is told why', async () => {
  await subject.put('/me/avatar', { pixels: '7'.repeat(256) });
  await decide(await report(), 'reset_avatar');
  expect(new Set((await subject.me()).avatar.pixels).size).toBeGreaterThan(2);
  expect(await inboxOf(subject)).toMatchObject([{ kind: 'moderation', body: 'House rules' }]);
});

test("a reset name is gone from other people's inboxes too", async () => {
  await subject.post('/friends/requests', { handle: reporter.handle });
  await decide(await report(), 'reset_name');
  const seen = JSON.stringify([await inboxOf(reporter), (await reporter.get('/friends')).body]);
  expect(seen).toContain(subject.id);
  expect(seen).not.toMatch(new RegExp(`Rude Name|${subject.handle}`));
});

test('a suspended person is signed out and unseen until reinstated, and blocks stay', async () => {
  const friend = await server.signUp();
  await befriend(subject, friend);
  await reporter.put(`/me/blocks/${subject.id}`);
  await scanNewPlaces(server, subject, 1);
  server.clock.advance(6 * HOUR);
  const board = async () => (await friend.get('/leaderboard?city=BLR')).body.rows;
  expect(await board()).toHaveLength(1);
  const socket = await subject.listen();
  await decide(await report(), 'suspend');

  expect(await socket.closed).toBe(4401);
  expect(server.mail.at(-1)).toMatchObject({
    to: subject.email,
    text: expect.stringContaining('House rules'),
  });
  expect(await board()).toEqual([]);
  expect((await friend.get('/friends')).body.friends).toEqual([]);
  expect((await friend.get(`/friends/search?q=${subject.handle}`)).body.people).toEqual([]);
  expect((await friend.post('/friends/requests', { handle: subject.handle })).status).toBe(404);
  const { email } = subject;
  await server.anonymous.post('/auth/code', { email });
  const again = await server.anonymous.post('/auth/verify', {
    email,
    code: server.lastCodeFor(email),
  });
  expect(again).toMatchObject({ status: 403, body: { code: 'suspended' } });

  await reinstate(server.context, email);
  expect((await (await server.signIn(email)).get('/me')).status).toBe(200);
  expect(await board()).toHaveLength(1);
  expect((await reporter.get('/me/blocks')).body.people).toHaveLength(1);
});

test('the operator can delete a suspended account for its owner', async () => {
  await decide(await report(), 'suspend');
  await deleteForOwner(server.context, subject.email);
  await expect(reinstate(server.context, subject.email)).rejects.toThrow('No account');
});

test('a report about a moderator is for the others, and losing the role is immediate', async () => {
  const accused = await signUpModerator(server);
  const item = await report(accused);
  expect(await queued(accused, accused)).toBeUndefined();
  expect((await decide(item, 'dismiss', accused)).status).toBe(403);
  await removeModerator(server.context, accused.email);
  expect((await accused.get('/moderation')).status).toBe(403);
});

test('moderators come from MODERATOR_EMAILS and from the command', async () => {
  const named = await server.signUp({ email: MODERATOR_EMAIL });
  expect((await named.get('/moderation')).status).toBe(200);
  await expect(removeModerator(server.context, MODERATOR_EMAIL)).rejects.toThrow('Take it out');

  await server.stop();
  const cli = (...words) => runCli(['moderators', ...words], server.database.env);
  expect((await cli('add', ` ${reporter.email.toUpperCase()}`)).exitCode).toBe(0);
  expect((await cli('list')).stdout).toContain(reporter.email);
  await server.resume();
  expect((await reporter.me()).role).toBe('moderator');
});
