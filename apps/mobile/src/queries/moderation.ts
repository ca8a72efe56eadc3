import { getQueues, listPlaceScans, type ReplyOf, type ReviewedCount } from '@crowd/core';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request } from '@/api/client';
import { cacheKeys } from '@/constants/cache-keys';
import { useAction, type Action } from './action';

export type Queues = ReplyOf<typeof getQueues>;

export function useQueues(): UseQueryResult<Queues> {
  return useQuery({
    queryKey: cacheKeys.moderation,
    queryFn: ({ signal }) => request(getQueues, { signal }),
    staleTime: 0,
  });
}

export function usePlaceCounts(id: string): UseInfiniteQueryResult<ReviewedCount[]> {
  return useInfiniteQuery({
    queryKey: cacheKeys.placeCounts(id),
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam: before, signal }) =>
      request(listPlaceScans, { params: { id }, query: { before }, signal }),
    getNextPageParam: ({ scans, more }) => (more ? scans.at(-1)?.id : undefined),
    select: ({ pages }) => pages.flatMap(({ scans }) => scans),
    staleTime: 0,
  });
}

/** One thing that a moderator can decide, always with a reason. */
export interface Verdict {
  label: string;
  /** Said before it is done, and `outcome` after. */
  effect: string;
  outcome: string;
  destructive?: boolean;
  send: (reason: string) => Promise<unknown>;
}

interface Decided {
  verdict: Verdict;
  reason: string;
}

export function useVerdict(onDone: (verdict: Verdict) => void): Action<Decided> {
  return useAction({
    run: ({ verdict, reason }: Decided) => verdict.send(reason),
    changes: [cacheKeys.moderation],
    onDone: (_, { verdict }) => onDone(verdict),
  });
}
