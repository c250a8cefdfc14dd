import type { ReactElement, ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { hasBlockingError, type QueryState } from './queryState';
import { SkeletonList } from './Skeleton';

export interface ListPlaceholderProps {
  query?: QueryState;
  skeleton?: ReactNode;
  empty?: ReactNode;
  unreachableTitle?: string;
}

/** What a list shows while it has no rows: its error, its skeleton or its empty state. */
export function ListPlaceholder({
  query,
  skeleton = <SkeletonList rowCount={7} />,
  empty,
  unreachableTitle,
}: ListPlaceholderProps): ReactElement {
  if (query && hasBlockingError(query)) {
    return (
      <ErrorState error={query.error} onRetry={query.refetch} unreachableTitle={unreachableTitle} />
    );
  }
  return <>{query && query.data === undefined ? skeleton : empty}</>;
}
