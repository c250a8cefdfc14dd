import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { CashEntry } from '@/api/schema';
import { getReceiptTitle } from '@/components/payments/receiptDocument';
import { IconTile, ListRow } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { paymentMethodIcons, paymentMethodLabels } from '@/utils/paymentMethods';
import { getFirstName, joinDetails } from '@/utils/text';

import { paymentMethodTones } from './paymentMethodTones';

export function CashEntryRow({ entry }: { entry: CashEntry }): ReactElement {
  const { formatMoney } = useMoney();
  const isRefund = entry.kind === 'refund';
  const tone = isRefund ? 'warning' : paymentMethodTones[entry.method];
  return (
    <ListRow
      leading={
        <IconTile
          icon={isRefund ? 'arrow-undo-outline' : paymentMethodIcons[entry.method]}
          tone={entry.isVoided ? 'neutral' : tone}
        />
      }
      title={entry.student.name}
      subtitle={joinDetails(
        isRefund ? 'Refund' : getReceiptTitle(entry),
        getFirstName(entry.staffName),
      )}
      value={formatMoney(entry.amountMinor)}
      valueColor={isRefund ? 'warning' : 'text'}
      valueCaption={entry.isVoided ? 'Voided' : paymentMethodLabels[entry.method]}
      isStruck={entry.isVoided}
      onPress={() => router.push(`/admin/${isRefund ? 'refunds' : 'payments'}/${entry.id}`)}
    />
  );
}
