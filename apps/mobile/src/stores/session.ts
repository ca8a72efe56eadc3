import { userSchema, type User } from '@crowd/core';
import { useState } from 'react';
import { create } from 'zustand';
import { diskKeys } from '@/constants/disk-keys';
import { readFromDisk, writeToDisk } from '@/lib/disk';
import { readSecret, writeSecret } from '@/lib/keychain';
import { restoreViewing, setLastPlace, viewCity } from './viewing';

interface Session {
  token: string | null;
  user: User | null;
  /** Set when the server ended the session, until the sign-in screen has said so. */
  expiredEmail: string | null;
}

export const useSession = create<Session>(() => ({ token: null, user: null, expiredEmail: null }));

let isLeaving = false;

/** For screens behind sign-in, which may render once more while a session ends. */
export function useUser(): User {
  const current = useSession((session) => session.user);
  const [atMount] = useState(current);
  const user = current ?? atMount;
  if (!user) throw new Error('useUser needs a signed-in screen');
  return user;
}

function keep(token: string | null, user: User | null): void {
  writeSecret(diskKeys.token, token).catch(console.warn);
  void writeToDisk(diskKeys.user, user);
}

/** Needs no network: the account is kept beside the token so that the app opens offline. */
export async function restoreSession(): Promise<void> {
  const [token, user] = await Promise.all([
    readSecret(diskKeys.token).catch(() => null),
    readFromDisk(diskKeys.user, userSchema),
  ]);
  if (!token || !user) return;
  await restoreViewing(user.city);
  useSession.setState({ token, user });
}

export function startSession(token: string, user: User): void {
  viewCity(user.city);
  keep(token, user);
  useSession.setState({ token, user, expiredEmail: null });
}

/** Takes a newer copy of the account from any reply. A late reply for another account is dropped. */
export function setUser(user: User): void {
  if (useSession.getState().user?.id !== user.id) return;
  useSession.setState({ user });
  void writeToDisk(diskKeys.user, user);
}

export function endSession(expiredEmail: string | null = null): void {
  setLastPlace(null);
  keep(null, null);
  useSession.setState({ token: null, user: null, expiredEmail });
}

/** The server refused `token`, which says nothing about a session begun since. */
export function expireSession(token: string): void {
  const session = useSession.getState();
  if (session.token === token) endSession(isLeaving ? null : session.user?.email);
}

/** For a call that itself ends the session, whose socket closes before its reply comes. */
export async function endSessionAfter(call: () => Promise<unknown>): Promise<void> {
  isLeaving = true;
  try {
    await call();
    endSession();
  } finally {
    isLeaving = false;
  }
}
