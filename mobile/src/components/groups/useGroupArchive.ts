import { getErrorMessage } from '@/api/errors';
import type { GroupDetail } from '@/api/schema';
import { useConfirm, useToast } from '@/components/ui';
import { useApi } from '@/contexts/SessionContext';
import { formatCount } from '@/utils/text';

interface GroupArchive {
  archiveGroup: (group: GroupDetail) => Promise<void>;
  restoreGroup: () => void;
  isSaving: boolean;
}

export function useGroupArchive(groupId: string): GroupArchive {
  const api = useApi();
  const confirm = useConfirm();
  const toast = useToast();
  const request = { params: { path: { id: groupId } } };
  const onError = (error: unknown): void => toast.showError(getErrorMessage(error));

  const restore = api.useMutation('post', '/groups/{id}/restore', {
    onSuccess: ({ name }) => toast.showSuccess(`${name} is restored`),
    onError,
  });
  const restoreGroup = (): void => restore.mutate(request);
  const archive = api.useMutation('post', '/groups/{id}/archive', {
    onSuccess: ({ name }) =>
      toast.showSuccess(`${name} is archived`, { label: 'Undo', onPress: restoreGroup }),
    onError,
  });

  async function archiveGroup({ name, members }: GroupDetail): Promise<void> {
    const memberConsequence =
      members.length > 0
        ? `The enrollment of ${formatCount(members.length, 'student')} ends, and this month is charged only up to now. Debts stay payable. `
        : '';
    const isConfirmed = await confirm({
      title: `Archive ${name}?`,
      message: `${memberConsequence}Future lessons are removed. You can restore the group later.`,
      confirmLabel: 'Archive',
      isDestructive: true,
    });
    if (isConfirmed) archive.mutate(request);
  }

  return { archiveGroup, restoreGroup, isSaving: archive.isPending || restore.isPending };
}
