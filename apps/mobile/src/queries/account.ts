import { deleteMe, getMe, signOut as signOutEndpoint, updateMe, type RequestOf } from '@crowd/core';
import { useQuery } from '@tanstack/react-query';
import { request } from '@/api/client';
import { cacheKeys } from '@/constants/cache-keys';
import { endSession, endSessionAfter, setUser, useSession } from '@/stores/session';
import { useAction, type Action } from './action';

/** Keeps the session's copy of the account current. Invalidate `cacheKeys.me` to refresh it. */
export function useAccountRefresh(): void {
  useQuery({
    queryKey: cacheKeys.me,
    queryFn: async ({ signal }) => {
      const { user } = await request(getMe, { signal });
      setUser(user);
      return user;
    },
  });
}

type AccountChange = RequestOf<typeof updateMe>['body'];

export function useUpdateMe(): Action<AccountChange, void> {
  return useAction({
    run: async (body: AccountChange) => setUser((await request(updateMe, { body })).user),
    changes: [cacheKeys.me],
  });
}

export function useDeleteAccount(onDone: () => void): Action<void, void> {
  return useAction({ run: () => endSessionAfter(() => request(deleteMe)), changes: [], onDone });
}

/** Works offline too: the device forgets the token, and the server's copy then expires unused. */
export function signOut(): void {
  const { token } = useSession.getState();
  endSession();
  if (token) request(signOutEndpoint, { token }).catch(() => undefined);
}
