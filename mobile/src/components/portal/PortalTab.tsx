import type { ComponentType, ReactElement } from 'react';

import type { NamedReference } from '@/api/schema';
import { EmptyState, Screen } from '@/components/ui';
import { useStudentSelection } from '@/contexts/SelectedStudentContext';
import { useAccount } from '@/hooks/useCourse';

import { ChildSwitcher } from './ChildSwitcher';

export interface PortalTabProps {
  student: NamedReference;
  /** Undefined for a code with one student. */
  childSwitcher: ReactElement | undefined;
}

/**
 * Renders a tab for the selected student. Switching child remounts it, so that no state or
 * recycled row of the other child can be drawn.
 */
export function PortalTab({
  screen: TabScreen,
}: {
  screen: ComponentType<PortalTabProps>;
}): ReactElement {
  const { students } = useAccount();
  const { selectedId, select } = useStudentSelection();
  const student = students.find(({ id }) => id === selectedId) ?? students[0];

  if (!student) {
    return (
      <Screen variant="tab">
        <EmptyState icon="key" title="No student" message="Ask your course for a new code." />
      </Screen>
    );
  }
  return (
    <TabScreen
      key={student.id}
      student={student}
      childSwitcher={
        students.length > 1 ? (
          <ChildSwitcher students={students} selectedId={student.id} onSelect={select} />
        ) : undefined
      }
    />
  );
}
