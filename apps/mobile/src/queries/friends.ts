import {
  acceptFriend,
  listFriends,
  removeFriend,
  reportPerson,
  requestFriend,
  searchPeople,
  tidyHandle,
  type Person,
  type ReplyOf,
  type RequestOf,
} from '@crowd/core';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '@/api/client';
import { useServerEvent } from '@/api/server-events';
import { cacheKeys } from '@/constants/cache-keys';
import { refetch, useAction, type Action } from './action';

export type Circle = ReplyOf<typeof listFriends>;
export type Standing = keyof Circle | 'stranger';
type FriendshipStep = 'request' | 'accept' | 'remove';

/** Whose arrival shows, and what the inbox may say, both follow friendships. */
export const FOLLOWS_FRIENDSHIPS = [cacheKeys.friends, cacheKeys.plans, cacheKeys.inbox];

export function useFriends(): UseQueryResult<Circle> {
  return useQuery({
    queryKey: cacheKeys.friends,
    queryFn: ({ signal }) => request(listFriends, { signal }),
  });
}

export function standingOf(circle: Circle, personId: string): Standing {
  const lists = ['friends', 'incoming', 'outgoing'] as const;
  return lists.find((list) => circle[list].some(({ id }) => id === personId)) ?? 'stranger';
}

export function usePeopleSearch(typed: string): UseQueryResult<Person[]> {
  const q = tidyHandle(typed);
  return useQuery({
    queryKey: cacheKeys.peopleSearch(q),
    queryFn: async ({ signal }) => (await request(searchPeople, { query: { q }, signal })).people,
    placeholderData: keepPreviousData,
  });
}

export function useFriendshipStep(person: Person, onDone?: () => void): Action<FriendshipStep> {
  const params = { userId: person.id };
  return useAction({
    run: (step: FriendshipStep): Promise<unknown> =>
      step === 'request'
        ? request(requestFriend, { body: { handle: person.handle } })
        : request(step === 'accept' ? acceptFriend : removeFriend, { params }),
    changes: FOLLOWS_FRIENDSHIPS,
    onDone,
  });
}

type Report = RequestOf<typeof reportPerson>['body'];

export function useReportPerson(onDone: () => void): Action<Report, void> {
  return useAction({ run: (body: Report) => request(reportPerson, { body }), changes: [], onDone });
}

export function useFriendEvents(): void {
  useServerEvent('friends.changed', () => refetch(...FOLLOWS_FRIENDSHIPS));
}
