import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { StudentFilter } from '@/api/schema';
import { EmptyState } from '@/components/ui';
import { formatCount } from '@/utils/text';

interface StudentsEmptyStateProps {
  filter: StudentFilter;
  /** A search or a group narrows the list. */
  isNarrowed: boolean;
  archivedCount: number;
  onClearFilters: () => void;
}

export function StudentsEmptyState({
  filter,
  isNarrowed,
  archivedCount,
  onClearFilters,
}: StudentsEmptyStateProps): ReactElement {
  const showAll = { label: 'Show all students', onPress: onClearFilters };
  if (isNarrowed) {
    const showArchived = {
      label: `Show ${formatCount(archivedCount, 'archived student')}`,
      onPress: () => router.setParams({ filter: 'archived' }),
    };
    return (
      <EmptyState
        icon="search"
        title="No students found"
        message="Try another name, a few digits of a phone, or another filter."
        action={archivedCount > 0 ? showArchived : undefined}
        secondaryAction={showAll}
      />
    );
  }
  if (filter === 'debt') {
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title="Nobody owes anything"
        message="Students with an unpaid charge appear here."
        secondaryAction={showAll}
      />
    );
  }
  if (filter === 'archived') {
    return (
      <EmptyState
        icon="archive"
        title="No archived students"
        message="Archive a student who has left. Their history and debt are kept."
        secondaryAction={showAll}
      />
    );
  }
  return (
    <EmptyState
      icon="people"
      title="Bring in your students"
      message="Add them one by one, or import the list you keep in Excel."
      action={{
        label: 'Add a student',
        icon: 'add',
        onPress: () => router.push('/admin/students/new'),
      }}
      secondaryAction={{
        label: 'Import from Excel',
        icon: 'cloud-upload-outline',
        onPress: () => router.push('/admin/import'),
      }}
    />
  );
}
