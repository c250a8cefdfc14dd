import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui';

export function EmptyRoster(): ReactElement {
  return (
    <EmptyState
      icon="people"
      title="No students on this date"
      message="The roster lists students who are enrolled on the lesson's date and not frozen that month."
    />
  );
}
