import { blockPerson, listBlocked, unblockPerson, type Person } from '@crowd/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '@/api/client';
import { cacheKeys } from '@/constants/cache-keys';
import { useAction, type Action } from './action';

interface Block {
  person: Person;
  blocked: boolean;
}

/** A block hides a person from every list that can name people. */
const EVERY_KEY: [] = [];

export function useBlocked(): UseQueryResult<Person[]> {
  return useQuery({
    queryKey: cacheKeys.blocked,
    queryFn: async ({ signal }) => (await request(listBlocked, { signal })).people,
  });
}

export function useSetBlocked(onDone?: () => void): Action<Block, void> {
  return useAction({
    run: ({ person, blocked }: Block) =>
      request(blocked ? blockPerson : unblockPerson, { params: { userId: person.id } }),
    changes: [EVERY_KEY],
    onDone,
  });
}
