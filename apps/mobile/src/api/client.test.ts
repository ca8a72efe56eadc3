import { getMe, getPlace, HOUR, SERVER_TIME_HEADER, verifyCode } from '@crowd/core';
import { onlineManager } from '@tanstack/react-query';
import { cache } from '@/queries/cache';
import { serverNow } from '@/stores/clock';
import {
  endSessionAfter,
  expireSession,
  restoreSession,
  setUser,
  startSession,
  useSession,
} from '@/stores/session';
import { request } from './client';
import { Unreachable } from './errors';

const mockSend = jest.fn();
jest.mock('axios', () => ({
  create: () => ({ request: (config) => mockSend(config) }),
  isCancel: () => false,
}));

const THEN = '2027-01-08T13:30:00.000Z';
const USER = {
  id: 'u1',
  handle: 'tester',
  displayName: 'Tester',
  email: 'tester@example.com',
  birthDate: '1995-06-15',
  avatar: { pixels: '', accessories: [], updatedAt: THEN },
  city: 'GOA',
  role: 'user',
  xp: 0,
  freeUntil: null,
  shareLocation: false,
  notificationsOn: true,
  hiddenFromBoard: false,
  createdAt: THEN,
};

function replyWith(status, data, at = Date.now()) {
  mockSend.mockResolvedValue({
    status,
    data,
    headers: { [SERVER_TIME_HEADER]: new Date(at).toISOString() },
  });
}

beforeEach(() => startSession('first', USER));
afterAll(() => cache.clear());

it('keeps a parameter inside its part of the path, and takes the time from the reply', async () => {
  replyWith(200, {}, Date.now() + 3 * HOUR);
  await request(getPlace, { params: { id: '../me?x' } });
  expect(mockSend.mock.lastCall[0]).toMatchObject({
    url: '/places/..%2Fme%3Fx',
    headers: { Authorization: 'Bearer first' },
  });
  expect((serverNow() - Date.now()) / HOUR).toBeCloseTo(3, 1);
});

it('ends the session on a 401, and forgets all that it read', async () => {
  cache.setQueryData(['private'], 1);
  replyWith(401, { code: 'unauthorized', message: 'Sign in' });
  await expect(request(getMe)).rejects.toMatchObject({ code: 'unauthorized' });
  await restoreSession();
  expect(useSession.getState()).toEqual({ token: null, user: null, expiredEmail: USER.email });
  expect(cache.getQueryData(['private'])).toBeUndefined();
});

it('keeps the session after a wrong code, or a late reply to an earlier session', async () => {
  replyWith(401, { code: 'code_not_valid', message: 'Code not valid' });
  await expect(request(verifyCode, { body: {} })).rejects.toThrow('Code not valid');
  const late = request(getMe);
  startSession('second', { ...USER, id: 'u2' });
  await expect(late).rejects.toThrow();
  setUser(USER);
  expect(useSession.getState()).toMatchObject({ token: 'second', user: { id: 'u2' } });
});

it.each([
  ['no reply', () => Promise.reject(new Error('Network Error'))],
  ['a Wi-Fi sign-in page', async () => ({ status: 200, data: '<html>', headers: {} })],
  ["a proxy's 401", async () => ({ status: 401, data: '', headers: {} })],
])('takes %s as offline, and signs nobody out', async (_, reply) => {
  onlineManager.setOnline(true);
  mockSend.mockImplementation(reply);
  await expect(request(getMe)).rejects.toBeInstanceOf(Unreachable);
  expect(onlineManager.isOnline()).toBe(false);
  expect(useSession.getState().token).toBe('first');
});

it('restores the session with no network', async () => {
  useSession.setState({ token: null, user: null });
  await restoreSession();
  expect(useSession.getState()).toMatchObject({ token: 'first', user: USER });
});

it('does not call it expiry when the user ends the session', async () => {
  await endSessionAfter(async () => {
    expireSession('first');
    expect(useSession.getState()).toEqual({ token: null, user: null, expiredEmail: null });
  });
});
