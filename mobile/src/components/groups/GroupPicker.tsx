import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, type PickerProps, ReferencePicker } from '@/components/ui';
import { useIsAdmin } from '@/hooks/useCourse';
import { useGroupOptions } from '@/hooks/useGroups';

/** Offers an admin every active group, and a teacher their own. */
export function GroupPicker({ title = 'Choose a group', ...props }: PickerProps): ReactElement {
  const isAdmin = useIsAdmin();
  const createAction = {
    label: 'Create group',
    onPress: () => {
      props.onClose();
      router.push('/admin/groups/new');
    },
  };
  return (
    <ReferencePicker
      {...props}
      title={title}
      query={useGroupOptions({ enabled: props.isOpen })}
      empty={
        <EmptyState
          icon="albums"
          title="No groups to choose from"
          secondaryAction={isAdmin ? createAction : undefined}
        />
      }
    />
  );
}
