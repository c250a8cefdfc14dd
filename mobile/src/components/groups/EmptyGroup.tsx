import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { flattenPages } from '@/api/paging';
import { EmptyState, SkeletonCard } from '@/components/ui';
import { useStudentSearch } from '@/hooks/useStudents';

interface EmptyGroupProps {
  onChooseStudents: () => void;
  onCreateStudent: () => void;
}

/** An active group without members. It offers the picker only when the course has students. */
export function EmptyGroup({ onChooseStudents, onCreateStudent }: EmptyGroupProps): ReactElement {
  const query = useStudentSearch({ searchText: '', filter: 'active' });
  if (query.isPending) return <SkeletonCard height={280} />;

  const isCourseEmpty = flattenPages(query.data)?.length === 0;
  const chooseAction = { label: 'Add students', onPress: onChooseStudents };
  const createAction = { label: 'New student', onPress: onCreateStudent };
  const importAction = { label: 'Import from Excel', onPress: () => router.push('/admin/import') };
  return (
    <EmptyState
      icon="people"
      title="No students yet"
      message="Monthly charges start when they join."
      action={{ ...(isCourseEmpty ? createAction : chooseAction), icon: 'add' }}
      secondaryAction={isCourseEmpty ? importAction : createAction}
    />
  );
}
