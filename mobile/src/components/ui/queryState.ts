import { isUnreachable } from '@/api/errors';

/** The part of a useQuery or useInfiniteQuery result that the design system reads. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
  isFetching?: boolean;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  fetchNextPage?: () => unknown;
}

/** Cached data outlives an unreachable server, but not a refusal such as a 404. */
export function hasBlockingError({ data, error }: QueryState): boolean {
  return Boolean(error) && (data === undefined || !isUnreachable(error));
}

export function requestNextPage(query: QueryState | undefined): void {
  if (query?.hasNextPage && !query.isFetching) query.fetchNextPage?.();
}

/** Hides cached data until it is refetched. An editor must not start from an outdated version. */
export function omitCachedData<Data>(
  query: QueryState<Data> & { isFetchedAfterMount: boolean },
): QueryState<Data> {
  const { data, error, refetch, isFetchedAfterMount } = query;
  return { data: isFetchedAfterMount ? data : undefined, error, refetch };
}
