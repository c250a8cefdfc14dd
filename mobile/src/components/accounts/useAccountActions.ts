import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/api/errors';
import { useConfirm, useToast } from '@/components/ui';
import { useApiClient, useSession, useSessionStore } from '@/contexts/SessionContext';
import { collectSignOutWarnings } from '@/hooks/useSignOut';

interface AccountActions {
  /** Each action asks for confirmation first. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  isDeleting: boolean;
}

export function useAccountActions(): AccountActions {
  const store = useSessionStore();
  const client = useApiClient();
  const isPortal = useSession().stage === 'portal';
  const confirm = useConfirm();
  const toast = useToast();

  const deletion = useMutation({
    mutationFn: async () => {
      await client.DELETE('/account');
      await store.signOut();
      toast.showSuccess('Your account was deleted');
    },
    onError: (error) => toast.showError(getErrorMessage(error)),
  });

  async function signOut(): Promise<void> {
    const warnings = await collectSignOutWarnings();
    const consequence = isPortal
      ? 'You will need your access code to sign in again.'
      : 'Course data is removed from this phone, and reminders stop.';
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: warnings.length > 0 ? warnings.join(' ') : consequence,
      confirmLabel: 'Sign out',
      isDestructive: warnings.length > 0,
    });
    if (isConfirmed) await store.signOut();
  }

  async function deleteAccount(): Promise<void> {
    const warnings = await collectSignOutWarnings();
    const consequence =
      'You lose access to all of your courses. The courses keep their lessons, payments and salary records. This cannot be undone.';
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: [consequence, ...warnings].join(' '),
      confirmLabel: 'Delete account',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return { signOut, deleteAccount, isDeleting: deletion.isPending };
}
