import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { PushMessage } from '@/services/types';

import { INBOX_QUERY_KEY, useInboxSummary } from './useInbox';

/**
 * Reports each notification that arrives while the app is open, once. It can arrive as a push, in
 * the inbox (which needs no permission), or both.
 */
export function useIncomingMessages(onMessage: (message: PushMessage) => void): void {
  const { pushGateway } = useServices();
  const queryClient = useQueryClient();
  const inbox = useInboxSummary().data;
  const newestIdRef = useRef<number>(undefined);
  const lastMessageKeyRef = useRef<string>(undefined);

  const reportMessage = useCallback(
    (message: PushMessage) => {
      const messageKey = [message.target?.lessonId, message.title, message.body].join('/');
      if (messageKey !== lastMessageKeyRef.current) onMessage(message);
      lastMessageKeyRef.current = messageKey;
    },
    [onMessage],
  );

  useEffect(
    () =>
      pushGateway.onReceive((message) => {
        reportMessage(message);
        void queryClient.invalidateQueries({ queryKey: INBOX_QUERY_KEY });
      }),
    [pushGateway, queryClient, reportMessage],
  );

  useEffect(() => {
    if (!inbox) return;
    const [newest] = inbox.items;
    const previousId = newestIdRef.current;
    newestIdRef.current = newest?.id ?? 0;
    if (previousId !== undefined && newest && newest.id > previousId) reportMessage(newest);
  }, [inbox, reportMessage]);
}
