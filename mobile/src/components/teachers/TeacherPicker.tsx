import type { ReactElement } from 'react';

import { Avatar, EmptyState, type PickerProps, ReferencePicker } from '@/components/ui';
import { useTeacherOptions } from '@/hooks/useTeachers';

/** Offers an admin the course's active staff. */
export function TeacherPicker({ title = 'Choose a teacher', ...props }: PickerProps): ReactElement {
  return (
    <ReferencePicker
      {...props}
      title={title}
      query={useTeacherOptions({ enabled: props.isOpen })}
      renderLeading={({ name }) => <Avatar name={name} />}
      empty={<EmptyState icon="school" title="No other teachers yet" />}
    />
  );
}
