import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useLessonQueueState } from '@/hooks/useLessonQueue';

export function StorageErrorBanner(): ReactElement | null {
  const { hasStorageError, items } = useLessonQueueState();
  if (!hasStorageError || items.length === 0) return null;
  return (
    <Banner
      tone="danger"
      title="Couldn't save on this phone"
      message="Keep Classtally open until your changes have synced, and free up some storage."
    />
  );
}
