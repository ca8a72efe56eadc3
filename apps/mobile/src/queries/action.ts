import { useMutation, type QueryKey, type UseMutationResult } from '@tanstack/react-query';
import { showFailure } from '@/components/ui/toast';
import { cache } from './cache';

/** Fetches again whatever is on show under these keys, and marks the rest stale. */
export async function refetch(...keys: QueryKey[]): Promise<void> {
  await Promise.all(
    keys.map(async (queryKey) => {
      // A first load in flight may predate the change, and invalidation alone would not restart it.
      await cache.cancelQueries({ queryKey });
      await cache.invalidateQueries({ queryKey });
    }),
  );
}

interface ActionOptions<Input, Result> {
  run: (input: Input) => Promise<Result>;
  /** Fetched again whatever the outcome: a refusal often means that they were out of date. */
  changes: QueryKey[];
  /** Also runs after a retry, which a callback given to `mutate` would not. */
  onDone?: (result: Result, input: Input) => void;
}

export type Action<Input, Result = unknown> = UseMutationResult<Result, Error, Input>;

/** A write that is never queued: when it fails, a toast says why and offers a retry. */
export function useAction<Input, Result>({
  run,
  changes,
  onDone,
}: ActionOptions<Input, Result>): Action<Input, Result> {
  const action: Action<Input, Result> = useMutation({
    mutationFn: (input: Input) => run(input),
    onSuccess: (result, input) => onDone?.(result, input),
    onError: (error, input) => showFailure(error, () => action.mutate(input)),
    onSettled: () => refetch(...changes),
  });
  return action;
}
