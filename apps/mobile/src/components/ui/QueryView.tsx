import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { SkeletonCards } from './Skeleton';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A query's data whenever it has any, even after a failed refetch; otherwise why there is none. */
export function QueryView<Data>({ query, skeleton, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return skeleton ?? <SkeletonCards />;
}
