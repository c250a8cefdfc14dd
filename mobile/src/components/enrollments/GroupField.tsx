import { type ReactElement, useState } from 'react';

import type { NamedReference, StudentDetail } from '@/api/schema';
import { GroupPicker } from '@/components/groups/GroupPicker';
import { PickerBox } from '@/components/ui';
import { isOpenEnrollment } from '@/utils/enrollments';

interface GroupFieldProps {
  label: string;
  student: StudentDetail;
  value: NamedReference | null;
  onChange: (group: NamedReference) => void;
  error?: string;
}

/** Chooses a group that the student is not in. Its list opens at once, since nothing precedes it. */
export function GroupField({
  student,
  value,
  onChange,
  ...boxProps
}: GroupFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(value === null);
  return (
    <>
      <PickerBox
        {...boxProps}
        placeholder="Choose a group"
        value={value?.name}
        onPress={() => setIsOpen(true)}
      />
      <GroupPicker
        isOpen={isOpen}
        selectedId={value?.id}
        excludedIds={student.enrollments.filter(isOpenEnrollment).map(({ group }) => group.id)}
        onSelect={(group) => group && onChange(group)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
