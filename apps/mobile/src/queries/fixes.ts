import { listOwnFixes, suggestFix, type ReplyOf } from '@crowd/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '@/api/client';
import { cacheKeys } from '@/constants/cache-keys';
import { suggestionFrom, type FixDraft } from '@/lib/fix-draft';
import { freshPosition } from '@/stores/position';
import { useAction, type Action } from './action';

export function useOwnFixes(): UseQueryResult<ReplyOf<typeof listOwnFixes>> {
  return useQuery({
    queryKey: cacheKeys.ownFixes,
    queryFn: ({ signal }) => request(listOwnFixes, { signal }),
    staleTime: 0,
  });
}

export function useSuggestFix(onDone: () => void): Action<FixDraft> {
  return useAction({
    run: async (draft: FixDraft): Promise<unknown> =>
      request(suggestFix, { body: await suggestionFrom(draft, freshPosition) }),
    changes: [cacheKeys.ownFixes],
    onDone,
  });
}
