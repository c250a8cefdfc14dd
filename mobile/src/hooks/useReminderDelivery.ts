import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useApi, useApiClient, useSession, useSessionStore } from '@/contexts/SessionContext';

import { useNotificationSettings, usePushPermission } from './useNotificationSettings';

/** Sets up remote pushes or local reminders, whichever the server asks for, and never both. */
export function useReminderDelivery(): void {
  const { stage } = useSession();
  const settings = useNotificationSettings().data;
  const { permission, requestPermission } = usePushPermission();

  // An admin may teach no lesson, so the prompt waits for them in Settings.
  const shouldRequestPermission =
    permission === 'undetermined' && stage !== 'admin' && settings?.preferences.remindersEnabled;
  useEffect(() => {
    if (shouldRequestPermission) requestPermission();
  }, [shouldRequestPermission, requestPermission]);

  const delivery = permission === 'granted' ? settings?.delivery : undefined;
  useDeviceRegistration(delivery === 'push');
  useLocalReminders(delivery === 'local');
}

/** A static query runs until it succeeds once: after a failure, again on reconnect or resume. */
function useDeviceRegistration(isEnabled: boolean): void {
  const { pushGateway } = useServices();
  const client = useApiClient();
  const { stage } = useSession();
  useQuery({
    // The server drops the token when the member's role changes.
    queryKey: ['deviceRegistration', stage],
    enabled: isEnabled,
    staleTime: 'static',
    queryFn: async () => {
      const token = await pushGateway.getDeviceToken();
      if (!token) throw new Error('pushGateway.getDeviceToken returned no token');
      await pushGateway.register(token);
      await client.PUT('/device-token', {
        body: { platform: token.platform, token: token.pushId },
      });
      return token;
    },
  });
}

function useLocalReminders(isEnabled: boolean): void {
  const { pushGateway } = useServices();
  const { clock } = useSessionStore();
  const { data } = useApi().useQuery('get', '/reminders', undefined, { enabled: isEnabled });

  useEffect(() => {
    if (!isEnabled || !data) return;
    const reminders = data.items.map(({ remindAt, ...message }) => ({
      ...message,
      deliverAt: new Date(Date.parse(remindAt) - clock.getOffsetMs()),
    }));
    void pushGateway.scheduleReminders(reminders);
  }, [isEnabled, data, pushGateway, clock]);
}
