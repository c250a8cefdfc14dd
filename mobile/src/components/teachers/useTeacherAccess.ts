import { router } from 'expo-router';

import { getErrorMessage } from '@/api/errors';
import type { Teacher } from '@/api/schema';
import { useConfirm, useToast } from '@/components/ui';
import { useApi } from '@/contexts/SessionContext';
import { formatList } from '@/utils/text';

import { useInvitationToast } from './useInvitation';

interface TeacherAccess {
  resendInvitation: () => void;
  deactivateTeacher: () => Promise<void>;
  reactivateTeacher: () => void;
  isSaving: boolean;
}

/** The actions that grant or end a teacher's access, with their confirmations and toasts. */
export function useTeacherAccess({ id, displayName, groups }: Teacher): TeacherAccess {
  const api = useApi();
  const confirm = useConfirm();
  const toast = useToast();
  const request = { params: { path: { id } } };
  const onError = (error: unknown): void => toast.showError(getErrorMessage(error));

  const resend = api.useMutation('post', '/teachers/{id}/invitation', {
    onSuccess: useInvitationToast(),
    onError,
  });
  const deactivate = api.useMutation('post', '/teachers/{id}/deactivate', {
    onSuccess: () => toast.showSuccess(`${displayName} is deactivated`),
    onError,
  });
  const reactivate = api.useMutation('post', '/teachers/{id}/reactivate', {
    onSuccess: () => toast.showSuccess(`${displayName} has access again`),
    onError,
  });

  async function deactivateTeacher(): Promise<void> {
    const [firstGroup] = groups;
    if (firstGroup) {
      const shouldOpenEditor = await confirm({
        title: 'Reassign their groups first',
        message: `${displayName} still teaches ${formatList(groups.map(({ name }) => name))}.`,
        confirmLabel: 'Reassign',
      });
      if (shouldOpenEditor) router.push(`/admin/groups/${firstGroup.id}/edit`);
      return;
    }
    const isConfirmed = await confirm({
      title: `Deactivate ${displayName}?`,
      message: 'Their access ends now. Their lessons and salary stay on record.',
      confirmLabel: 'Deactivate',
      isDestructive: true,
    });
    if (isConfirmed) deactivate.mutate(request);
  }

  return {
    resendInvitation: () => {
      if (!resend.isPending) resend.mutate(request);
    },
    deactivateTeacher,
    reactivateTeacher: () => reactivate.mutate(request),
    isSaving: deactivate.isPending || reactivate.isPending,
  };
}
