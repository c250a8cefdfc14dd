import type { ComponentProps, ReactElement } from 'react';

import { Badge } from '@/components/ui';
import type { SyncStatus } from '@/hooks/useLessonQueue';

type Appearance = Omit<ComponentProps<typeof Badge>, 'label'>;

const appearances: Record<Exclude<SyncStatus, 'synced'>, Appearance> = {
  saving: { tone: 'neutral', icon: 'cloud-upload-outline' },
  pending: { tone: 'warning', icon: 'cloud-offline-outline' },
  failed: { tone: 'danger', icon: 'alert-circle' },
};

export function SyncBadge({ status }: { status: SyncStatus }): ReactElement | null {
  return status === 'synced' ? null : <Badge label="Pending sync" {...appearances[status]} />;
}
