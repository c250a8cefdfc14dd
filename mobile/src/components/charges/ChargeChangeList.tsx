import type { ReactElement } from 'react';

import type { LedgerChargeChange } from '@/api/schema';
import { IconTile, ListCard, ListRow } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { describeChargeBasis, describeCharge } from '@/utils/statement';

/** The charges of a preview that are new or get another amount. */
export function ChargeChangeList({
  changes,
}: {
  changes: readonly LedgerChargeChange[];
}): ReactElement | null {
  const { currency, formatMoney } = useMoney();
  const today = useToday();
  const repriced = changes.filter(
    ({ charge, isNew, amountBeforeMinor }) => isNew || charge.amountMinor !== amountBeforeMinor,
  );
  if (repriced.length === 0) return null;
  return (
    <ListCard>
      {repriced.map(({ charge, isNew, amountBeforeMinor }) => (
        <ListRow
          key={charge.id}
          leading={<IconTile icon="receipt-outline" tone={isNew ? 'danger' : 'warning'} />}
          title={describeCharge(charge, today)}
          subtitle={describeChargeBasis(charge, currency)}
          value={formatMoney(charge.amountMinor)}
          valueCaption={isNew ? 'new' : `was ${formatMoney(amountBeforeMinor)}`}
        />
      ))}
    </ListCard>
  );
}
