import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';

import type { Api, ApiClient } from '@/api/client';
import { type Session, SessionStore } from '@/services/session/SessionStore';

import { useServices } from './ServicesContext';

const SessionStoreContext = createContext<SessionStore | undefined>(undefined);
const SessionContext = createContext<Session | undefined>(undefined);

/** Renders nothing until the stored session has been read, which keeps the splash screen up. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement | null {
  const services = useServices();
  const [store] = useState(() => new SessionStore(services));
  const session = useSyncExternalStore(store.subscribe, store.getSession);

  useEffect(() => {
    void store.restore();
    return () => store.getSession()?.scope.dispose();
  }, [store]);

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => services.connectivity.subscribe(setOnline));
    const subscription = AppState.addEventListener('change', (status) => {
      focusManager.setFocused(status === 'active');
    });
    return () => subscription.remove();
  }, [services]);

  if (!session) return null;
  return (
    <SessionStoreContext value={store}>
      <SessionContext value={session}>
        <QueryClientProvider client={session.scope.queryClient}>{children}</QueryClientProvider>
      </SessionContext>
    </SessionStoreContext>
  );
}

export function useSessionStore(): SessionStore {
  const store = useContext(SessionStoreContext);
  if (!store) throw new Error('useSessionStore was called outside SessionProvider');
  return store;
}

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession was called outside SessionProvider');
  return session;
}

/** Returns query and mutation hooks that are bound to the account and the open course. */
export function useApi(): Api {
  return useSession().scope.api;
}

/** Returns the client behind `useApi`. Its calls invalidate no query. */
export function useApiClient(): ApiClient {
  return useSession().scope.client;
}
