import type { ReactElement } from 'react';

import { Avatar, EmptyState, type PickerProps, ReferencePicker } from '@/components/ui';
import { useTeacherOptions } from '@/hooks/useTeachers';

interface TeacherPickerProps extends PickerProps {
  includesDeactivated?: boolean;
}

/** Offers an admin the course's staff. */
export function TeacherPicker({
  title = 'Choose a teacher',
  includesDeactivated,
  ...props
}: TeacherPickerProps): ReactElement {
  return (
    <ReferencePicker
      {...props}
      title={title}
      query={useTeacherOptions({ enabled: props.isOpen, includesDeactivated })}
      renderLeading={({ name }) => <Avatar name={name} />}
      empty={<EmptyState icon="school" title="No other teachers yet" />}
    />
  );
}
