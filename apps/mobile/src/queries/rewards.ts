import {
  boardCutOff,
  getLeaderboard,
  listBadges,
  saveAvatar,
  type BoardPeriod,
  type City,
  type ReplyOf,
  type RequestOf,
} from '@crowd/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '@/api/client';
import { useServerEvent } from '@/api/server-events';
import { cacheKeys } from '@/constants/cache-keys';
import { useNow } from '@/stores/clock';
import { setUser } from '@/stores/session';
import { refetch, useAction, type Action } from './action';

export type Board = ReplyOf<typeof getLeaderboard>;

export function useBoard(city: City, period: BoardPeriod): UseQueryResult<Board> {
  const cutOff = boardCutOff(useNow());
  return useQuery({
    queryKey: cacheKeys.board(city, period, cutOff),
    queryFn: ({ signal }) => request(getLeaderboard, { query: { city, period }, signal }),
  });
}

export function useBadges(): UseQueryResult<ReplyOf<typeof listBadges>> {
  return useQuery({
    queryKey: cacheKeys.badges,
    queryFn: ({ signal }) => request(listBadges, { signal }),
  });
}

export function useSaveAvatar(): Action<RequestOf<typeof saveAvatar>['body'], void> {
  return useAction({
    run: async (body) => setUser((await request(saveAvatar, { body })).user),
    changes: [cacheKeys.me],
  });
}

export function useModeratorEvents(): void {
  useServerEvent('account.changed', () => refetch(cacheKeys.me));
  useServerEvent('notification', ({ notification }) => {
    if (notification.kind === 'moderation') void refetch(cacheKeys.ownFixes);
  });
}
