import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';

import { useDebouncedValue } from './useDebouncedValue';

export interface LedgerPreviewOptions<Body, Preview> {
  queryKey: QueryKey;
  /** Undefined while the form is incomplete. */
  body: Body | undefined;
  requestPreview: (body: Body) => Promise<Preview>;
  /** Stops requests, such as the one that follows the invalidation after a save. */
  isPaused?: boolean;
}

export interface LedgerPreview<Preview> {
  /** While `isRefreshing`, this is the preview of an earlier body. */
  preview: Preview | undefined;
  previewError: Error | null;
  isRefreshing: boolean;
  reloadPreview: () => Promise<unknown>;
}

/** Asks the server what `body` would do, once the user has stopped typing. */
export function useLedgerPreview<Body, Preview>({
  queryKey,
  body,
  requestPreview,
  isPaused = false,
}: LedgerPreviewOptions<Body, Preview>): LedgerPreview<Preview> {
  const bodyJson = body === undefined ? undefined : JSON.stringify(body);
  const debouncedBodyJson = useDebouncedValue(bodyJson);
  const isSettled = debouncedBodyJson === undefined || debouncedBodyJson === bodyJson;
  const query = useQuery({
    queryKey: ['ledgerPreview', ...queryKey, body],
    queryFn: async () => (body === undefined ? null : requestPreview(body)),
    enabled: body !== undefined && isSettled && !isPaused,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    preview: body === undefined ? undefined : (query.data ?? undefined),
    previewError: query.error,
    isRefreshing: body !== undefined && (query.isPlaceholderData || query.isPending),
    reloadPreview: query.refetch,
  };
}
