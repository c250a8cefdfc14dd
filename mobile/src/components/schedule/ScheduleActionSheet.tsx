import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/ui';

interface ScheduleActionSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** The date and group that a new lesson's form starts with. */
  date: string;
  groupId?: string;
}

export function ScheduleActionSheet({
  date,
  groupId,
  ...sheetProps
}: ScheduleActionSheetProps): ReactElement {
  const params = { date, ...(groupId && { groupId }) };
  return (
    <ActionSheet
      {...sheetProps}
      title="Add to schedule"
      actions={[
        {
          label: 'Add an extra lesson',
          description: "Outside a group's weekly times",
          icon: 'add',
          onPress: () => router.push({ pathname: '/admin/lessons/new', params }),
        },
        {
          label: 'Record a past lesson',
          description: "It took place, but wasn't on the schedule",
          icon: 'checkmark-done',
          onPress: () => router.push({ pathname: '/admin/lessons/record', params }),
        },
        {
          label: 'Closed dates',
          description: 'Cancel every lesson of a holiday',
          icon: 'sunny',
          onPress: () => router.push('/admin/closed-dates'),
        },
      ]}
    />
  );
}
