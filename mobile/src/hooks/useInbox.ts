import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { cursorPaging } from '@/api/paging';
import type { InboxNotification, NotificationPage, Problem } from '@/api/schema';
import { useApi } from '@/contexts/SessionContext';

export const INBOX_QUERY_KEY = ['get', '/notifications'];

export function useInbox(): UseInfiniteQueryResult<InfiniteData<NotificationPage>, Problem> {
  const options = { ...cursorPaging, meta: { persist: true } };
  return useApi().useInfiniteQuery('get', '/notifications', {}, options);
}

/** Returns the newest notification and the unread count. */
export function useInboxSummary(): UseQueryResult<NotificationPage, Problem> {
  return useApi().useQuery('get', '/notifications', { params: { query: { limit: 1 } } });
}

/**
 * Marks `notifications` as read on the server, and returns the ids that were unread, so that the
 * inbox can highlight them for as long as it stays open.
 */
export function useMarkAsRead(notifications: InboxNotification[] | undefined): ReadonlySet<number> {
  const { mutate } = useApi().useMutation('post', '/notifications/read');
  const [newIds, setNewIds] = useState<ReadonlySet<number>>(new Set());

  const unreadIds = notifications?.filter(({ isRead }) => !isRead).map(({ id }) => id) ?? [];
  if (unreadIds.some((id) => !newIds.has(id))) setNewIds(new Set([...newIds, ...unreadIds]));

  const [lastId] = unreadIds;
  useEffect(() => {
    if (lastId !== undefined) mutate({ body: { lastId } });
  }, [lastId, mutate]);

  return newIds;
}
