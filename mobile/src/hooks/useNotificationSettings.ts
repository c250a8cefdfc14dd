import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { NotificationPreferences, NotificationSettings, Problem } from '@/api/schema';
import { useServices } from '@/contexts/ServicesContext';
import { useApi } from '@/contexts/SessionContext';
import type { PushPermission } from '@/services/types';

const PERMISSION_QUERY_KEY = ['pushPermission'];

export function useNotificationSettings(): UseQueryResult<NotificationSettings, Problem> {
  return useApi().useQuery('get', '/notification-preferences', undefined, {
    meta: { persist: true },
  });
}

interface PreferencesUpdate {
  /** The preferences that are being saved, to show at once. */
  pendingPreferences?: NotificationPreferences;
  savePreferences: (preferences: NotificationPreferences) => void;
}

export function usePreferencesUpdate(onError: (error: Problem) => void): PreferencesUpdate {
  const api = useApi();
  const queryClient = useQueryClient();
  const { queryKey } = api.queryOptions('get', '/notification-preferences');
  const mutation = api.useMutation('put', '/notification-preferences', {
    // Saves in one scope run in order, so the last tap wins.
    scope: { id: 'notificationPreferences' },
    onSuccess: (settings) => queryClient.setQueryData(queryKey, settings),
    onError,
  });
  return {
    pendingPreferences: mutation.isPending ? mutation.variables.body : undefined,
    savePreferences: (body) => mutation.mutate({ body }),
  };
}

interface PushPermissionState {
  permission?: PushPermission;
  requestPermission: () => void;
}

/** The permission is read again when the app returns from the system's settings. */
export function usePushPermission(): PushPermissionState {
  const { pushGateway } = useServices();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => pushGateway.getPermission(),
  });
  const queryClient = useQueryClient();
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => pushGateway.requestPermission(),
    meta: { readOnly: true },
    onSuccess: (result) => queryClient.setQueryData(PERMISSION_QUERY_KEY, result),
  });
  return { permission, requestPermission };
}
