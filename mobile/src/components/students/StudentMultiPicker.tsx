import { type ReactElement, useState } from 'react';

import type { NamedReference, StudentSummary } from '@/api/schema';
import { Avatar, Button, ChoiceRow } from '@/components/ui';
import { formatCount } from '@/utils/text';

import { describeStudentGroups } from './StudentRow';
import { StudentSearchSheet, type StudentSheetProps } from './StudentSearchSheet';

interface StudentMultiPickerProps extends StudentSheetProps {
  onConfirm: (students: NamedReference[]) => void;
}

/** A sheet for choosing several students. It closes on confirmation. */
export function StudentMultiPicker({
  onConfirm,
  title = 'Choose students',
  ...sheetProps
}: StudentMultiPickerProps): ReactElement {
  const [picked, setPicked] = useState<NamedReference[]>([]);
  const [wasOpen, setWasOpen] = useState(sheetProps.isOpen);
  if (wasOpen !== sheetProps.isOpen) {
    setWasOpen(sheetProps.isOpen);
    if (sheetProps.isOpen) setPicked([]);
  }

  const isPicked = (id: string): boolean => picked.some((student) => student.id === id);
  const toggleStudent = ({ id, fullName }: StudentSummary): void =>
    setPicked(
      isPicked(id)
        ? picked.filter((student) => student.id !== id)
        : [...picked, { id, name: fullName }],
    );

  return (
    <StudentSearchSheet
      {...sheetProps}
      title={title}
      renderStudent={(student) => (
        <ChoiceRow
          kind="checkbox"
          leading={<Avatar name={student.fullName} />}
          title={student.fullName}
          subtitle={describeStudentGroups(student)}
          isSelected={isPicked(student.id)}
          onPress={() => toggleStudent(student)}
        />
      )}
      footer={
        <Button
          label={picked.length > 0 ? `Choose ${formatCount(picked.length, 'student')}` : 'Done'}
          onPress={() => {
            sheetProps.onClose();
            onConfirm(picked);
          }}
        />
      }
    />
  );
}
