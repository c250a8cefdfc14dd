import type { ReactElement } from 'react';

import { StudentProgressSection } from '@/components/progress/StudentProgressSection';
import { Screen } from '@/components/ui';
import { useProgressRefresh } from '@/hooks/useStudentProgress';

import type { PortalTabProps } from './PortalTab';

export function PortalProgressScreen({ student, childSwitcher }: PortalTabProps): ReactElement {
  return (
    <Screen variant="tab" title="Progress" toolbar={childSwitcher} onRefresh={useProgressRefresh()}>
      <StudentProgressSection studentId={student.id} />
    </Screen>
  );
}
