import {
  INBOX_SIZE,
  listNotifications,
  markNotificationsRead,
  type InboxNotification,
} from '@crowd/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '@/api/client';
import { cacheKeys } from '@/constants/cache-keys';
import { refetch } from './action';
import { cache } from './cache';

export function useInbox(): UseQueryResult<InboxNotification[]> {
  return useQuery({
    queryKey: cacheKeys.inbox,
    queryFn: async ({ signal }) => (await request(listNotifications, { signal })).notifications,
    // With notifications off, nothing tells the app that the inbox has grown.
    staleTime: 0,
  });
}

/** With no request where it can, since a busy place alerts all of its watchers at once. */
export function addToInbox(notification: InboxNotification): void {
  const { data, fetchStatus } = cache.getQueryState<InboxNotification[]>(cacheKeys.inbox) ?? {};
  // A fetch under way may not have it, and would overwrite it.
  if (!data || fetchStatus !== 'idle') return void refetch(cacheKeys.inbox);
  if (data.some(({ id }) => id === notification.id)) return;
  cache.setQueryData(cacheKeys.inbox, [notification, ...data].slice(0, INBOX_SIZE));
}

/** If it fails they stay unread, which loses nothing. */
export function markRead(ids: string[]): void {
  request(markNotificationsRead, { body: { ids } }).then(
    () => refetch(cacheKeys.inbox),
    () => undefined,
  );
}
