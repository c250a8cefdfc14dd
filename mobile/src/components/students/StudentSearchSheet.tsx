import { type ReactElement, type ReactNode, useState } from 'react';

import { flattenPages } from '@/api/paging';
import type { StudentSummary } from '@/api/schema';
import { EmptyState, ListSheet } from '@/components/ui';
import { useStudentSearch } from '@/hooks/useStudents';

export interface StudentSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  excludedIds?: readonly string[];
  includesArchived?: boolean;
  /** Offered when the list is empty. The sheet closes first. */
  onCreateStudent?: () => void;
}

interface StudentSearchSheetProps extends StudentSheetProps {
  renderStudent: (student: StudentSummary) => ReactElement;
  footer?: ReactNode;
}

/** The searchable list that both student pickers show. */
export function StudentSearchSheet({
  title = 'Choose a student',
  excludedIds = [],
  includesArchived = false,
  onCreateStudent,
  renderStudent,
  ...sheetProps
}: StudentSearchSheetProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [wasOpen, setWasOpen] = useState(sheetProps.isOpen);
  if (wasOpen !== sheetProps.isOpen) {
    setWasOpen(sheetProps.isOpen);
    if (sheetProps.isOpen) setSearchText('');
  }
  const query = useStudentSearch({
    searchText,
    filter: includesArchived ? 'all' : 'active',
    isEnabled: sheetProps.isOpen,
  });
  const createAction = onCreateStudent && {
    label: 'New student',
    onPress: () => {
      sheetProps.onClose();
      onCreateStudent();
    },
  };

  return (
    <ListSheet
      {...sheetProps}
      title={title}
      query={query}
      items={flattenPages(query.data)?.filter(({ id }) => !excludedIds.includes(id))}
      keyExtractor={({ id }) => id}
      renderItem={renderStudent}
      search={{
        value: searchText,
        onChangeText: setSearchText,
        placeholder: 'Search by name or phone',
      }}
      empty={
        searchText ? (
          <EmptyState
            icon="search"
            title="No matches"
            message="Try another name or number."
            secondaryAction={createAction}
          />
        ) : (
          <EmptyState
            icon="people"
            title="No students to choose"
            message={createAction ? undefined : 'Add students from the Students tab.'}
            action={createAction}
          />
        )
      }
    />
  );
}
