import type { ReactElement, ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { hasBlockingError, type QueryState } from './queryState';
import { SkeletonList } from './Skeleton';
import { StaleDataNotice } from './StaleDataNotice';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's skeleton, its error with Retry, or its data. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryViewProps<Data>): ReactElement {
  if (hasBlockingError(query)) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  if (query.data === undefined) return <>{skeleton}</>;
  return (
    <>
      <StaleDataNotice query={query} />
      {children(query.data)}
    </>
  );
}
