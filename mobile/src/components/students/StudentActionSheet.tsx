import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { StudentDetail } from '@/api/schema';
import { ActionSheet, type SheetAction } from '@/components/ui';

interface StudentActionSheetProps {
  student: StudentDetail;
  isOpen: boolean;
  onClose: () => void;
  onShareStatement: () => void;
}

export function StudentActionSheet({
  student,
  onShareStatement,
  ...sheetProps
}: StudentActionSheetProps): ReactElement {
  const { id, isActive } = student;
  const actions: (SheetAction | false)[] = [
    {
      label: 'Add a one-off charge',
      description: 'Books, registration or an earlier debt',
      icon: 'add-circle-outline',
      onPress: () => router.push(`/admin/charges/new?studentId=${id}`),
    },
    student.enrollments.length > 0 && {
      label: 'Freeze a month',
      description: 'No fee and no lessons for that month',
      icon: 'snow',
      onPress: () => router.push(`/admin/students/${id}/freeze`),
    },
    {
      label: 'Refund',
      description: 'Give back credit or a paid month',
      icon: 'arrow-undo-outline',
      onPress: () => router.push(`/admin/refunds/new?studentId=${id}`),
    },
    { label: 'Share statement', icon: 'share-outline', onPress: onShareStatement },
    {
      label: 'Activity',
      description: 'Who changed what, and when',
      icon: 'time-outline',
      onPress: () => router.push(`/admin/activity?studentId=${id}`),
    },
    {
      label: isActive ? 'Archive' : 'Restore',
      icon: 'archive-outline',
      isDestructive: isActive,
      onPress: () => router.push(`/admin/students/${id}/archive`),
    },
  ];
  return (
    <ActionSheet
      {...sheetProps}
      title={student.fullName}
      actions={actions.filter((action) => action !== false)}
    />
  );
}
