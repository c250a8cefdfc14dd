import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useSession, useSessionStore } from '@/contexts/SessionContext';
import { openEventStream } from '@/services/eventStream';

import { INBOX_QUERY_KEY } from './useInbox';
import { useIsOnline } from './useIsOnline';

/** One write publishes several topics, and a lesson in progress publishes every mark. */
const REFETCH_DELAY_MS = 500;

/** Refetches the mounted screens when the server reports a change. */
export function useLiveUpdates(): void {
  const services = useServices();
  const store = useSessionStore();
  const queryClient = useQueryClient();
  const courseId = useSession().membership?.course.id;
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    // React Query refetches by itself when the app returns to the network or the foreground.
    if (!isOnline || !isForeground) return undefined;

    let refetchTimer: ReturnType<typeof setTimeout> | undefined;
    function refetchAll(): void {
      clearTimeout(refetchTimer);
      refetchTimer = undefined;
      void queryClient.invalidateQueries();
    }

    const closeStream = openEventStream(services, {
      getCredentials: () => ({ sessionToken: store.getSessionToken(), courseId }),
      onChange: (topic) => {
        if (topic === 'inbox') void queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY });
        else refetchTimer ??= setTimeout(refetchAll, REFETCH_DELAY_MS);
      },
      onResume: refetchAll,
      // The API client then refreshes the token, leaves the course or ends the session.
      onUnauthorized: refetchAll,
    });
    return () => {
      clearTimeout(refetchTimer);
      closeStream();
    };
  }, [services, store, queryClient, courseId, isOnline, isForeground]);
}
