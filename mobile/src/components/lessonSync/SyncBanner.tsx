import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useSyncStatus } from '@/hooks/useLessonQueue';

/** Leads to the queue while it is stuck. Changes that are on their way need no banner. */
export function SyncBanner(): ReactElement | null {
  const status = useSyncStatus();
  if (status === 'synced' || status === 'saving') return null;
  const isFailed = status === 'failed';
  return (
    <Banner
      tone={isFailed ? 'danger' : 'warning'}
      icon={isFailed ? 'alert-circle' : 'cloud-upload'}
      title="Pending sync"
      message={
        isFailed ? 'Some lesson changes need your attention.' : 'Saved on this phone for now.'
      }
      onPress={() => router.push('/staff/sync')}
    />
  );
}
