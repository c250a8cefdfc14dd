import type { ReactElement } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Banner } from './Banner';
import { hasBlockingError, type QueryState } from './queryState';

/** Marks cached data whose refetch failed. While offline, the screen's own notice does that. */
export function StaleDataNotice({ query }: { query: QueryState }): ReactElement | null {
  const isOnline = useIsOnline();
  if (!isOnline || !query.error || hasBlockingError(query)) return null;
  return (
    <Banner
      tone="warning"
      message="Couldn't refresh. This may be out of date."
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
    />
  );
}
