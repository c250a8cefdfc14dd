import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { RefundRecord } from '@/api/schema';
import { Banner } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';

interface SavedRefundNoticeProps {
  refund: RefundRecord;
  onOpen: () => void;
}

/** Leads to a refund whose response was lost. It may have left no credit to save again with. */
export function SavedRefundNotice({ refund, onOpen }: SavedRefundNoticeProps): ReactElement {
  const { formatMoney } = useMoney();
  const openRefund = (): void => {
    onOpen();
    router.push(`/admin/refunds/${refund.id}`);
  };
  return (
    <Banner
      tone="success"
      title="Your refund was saved"
      message={`A refund of ${formatMoney(refund.amountMinor)} was recorded just before the connection dropped.`}
      action={{ label: 'View', onPress: openRefund }}
    />
  );
}
