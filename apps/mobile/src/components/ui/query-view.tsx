import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FailureView } from './empty-view';
import { LoadingView } from './loading-view';

interface Props<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A query's data, or its loading or failed state. Data that has loaded outlives a failed refetch. */
export function QueryView<Data>({ query, skeleton, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <FailureView error={query.error} onRetry={() => query.refetch()} />;
  return skeleton ?? <LoadingView />;
}
