import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui';
import { useDocumentShare } from '@/components/documents/useDocumentShare';

interface PayslipButtonProps {
  membershipId: string;
  month: string;
}

export function PayslipButton({ membershipId, month }: PayslipButtonProps): ReactElement {
  const { shareDocument, isSharing } = useDocumentShare();
  return (
    <IconButton
      icon="share-outline"
      label="Share payslip"
      disabled={isSharing}
      onPress={() => shareDocument({ kind: 'payslip', membershipId, month })}
    />
  );
}
