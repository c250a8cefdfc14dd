import type { ReactElement } from 'react';

import type { StudentSummary } from '@/api/schema';

import { StudentRow } from './StudentRow';
import { StudentSearchSheet, type StudentSheetProps } from './StudentSearchSheet';

interface StudentPickerProps extends StudentSheetProps {
  onSelect: (student: StudentSummary) => void;
}

/** A sheet for choosing one student. It closes on the choice. */
export function StudentPicker({ onSelect, ...sheetProps }: StudentPickerProps): ReactElement {
  return (
    <StudentSearchSheet
      {...sheetProps}
      renderStudent={(student) => (
        <StudentRow
          student={student}
          onPress={() => {
            sheetProps.onClose();
            onSelect(student);
          }}
        />
      )}
    />
  );
}
