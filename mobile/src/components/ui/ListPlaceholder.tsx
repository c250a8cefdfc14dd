import type { ReactElement, ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { hasBlockingError, type QueryState } from './queryState';
import { SkeletonList } from './Skeleton';

export interface ListPlaceholderProps {
  query?: QueryState;
  skeleton?: ReactNode;
  empty?: ReactNode;
  offlineMessage?: string;
  unreachableTitle?: string;
}

/** What a list shows while it has no rows: its error, its skeleton or its empty state. */
export function ListPlaceholder({
  query,
  skeleton = <SkeletonList rowCount={7} />,
  empty,
  offlineMessage,
  unreachableTitle,
}: ListPlaceholderProps): ReactElement {
  if (query && hasBlockingError(query)) {
    return (
      <ErrorState
        error={query.error}
        onRetry={query.refetch}
        offlineMessage={offlineMessage}
        unreachableTitle={unreachableTitle}
      />
    );
  }
  return <>{query && query.data === undefined ? skeleton : empty}</>;
}
