import { useEffect } from 'react';

import { useApi, useSession, useSessionStore } from '@/contexts/SessionContext';

/** Keeps the session's course, role, linked students and clock in step with the server. */
export function useProfileRefresh(): void {
  const api = useApi();
  const store = useSessionStore();
  const isPortal = useSession().stage === 'portal';
  const accountQuery = api.useQuery('get', '/account', undefined, { enabled: isPortal });
  const membershipQuery = api.useQuery('get', '/course', undefined, { enabled: !isPortal });

  useEffect(() => {
    if (!accountQuery.data) return;
    void store.updateProfile({ account: accountQuery.data }, accountQuery.dataUpdatedAt);
  }, [store, accountQuery.data, accountQuery.dataUpdatedAt]);

  useEffect(() => {
    const account = store.getSession()?.account;
    const membership = membershipQuery.data;
    if (!account || !membership) return;
    void store.updateProfile({ account, membership }, membershipQuery.dataUpdatedAt);
  }, [store, membershipQuery.data, membershipQuery.dataUpdatedAt]);
}
