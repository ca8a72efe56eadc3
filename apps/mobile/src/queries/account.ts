import { getMe, signOut as signOutEndpoint } from '@crowd/core';
import { useQuery } from '@tanstack/react-query';
import { request } from '@/api/client';
import { cacheKeys } from '@/constants/cache-keys';
import { endSession, setUser, useSession } from '@/stores/session';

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

/** Works offline too: the device forgets the token, and the server's copy then expires unused. */
export function signOut(): void {
  const { token } = useSession.getState();
  endSession();
  if (token) request(signOutEndpoint, { token }).catch(() => undefined);
}
