import type { ReactElement } from 'react';

import { useAccountActions } from '@/components/accounts/useAccountActions';
import { IconTile, ListCard, ListRow, SectionHeader } from '@/components/ui';

interface AccountSectionProps {
  canDeleteAccount: boolean;
}

export function AccountSection({ canDeleteAccount }: AccountSectionProps): ReactElement {
  const { signOut, deleteAccount, isDeleting } = useAccountActions();
  return (
    <>
      <SectionHeader title="Account" />
      <ListCard>
        <ListRow
          title="Sign out"
          leading={<IconTile icon="log-out-outline" tone="neutral" />}
          onPress={signOut}
        />
        {canDeleteAccount && (
          <ListRow
            title={isDeleting ? 'Deleting…' : 'Delete account'}
            titleColor="danger"
            leading={<IconTile icon="trash-outline" tone="danger" />}
            onPress={isDeleting ? undefined : deleteAccount}
          />
        )}
      </ListCard>
    </>
  );
}
