import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CashReceiverTotal, CashTotals } from '@/api/schema';
import {
  Avatar,
  Card,
  Chip,
  ListCard,
  ListRow,
  SectionHeader,
  SegmentedBar,
  Skeleton,
  StatRow,
  Text,
} from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { paymentMethodLabels } from '@/utils/paymentMethods';
import { formatCount, joinDetails } from '@/utils/text';

import type { CashPeriod } from './cashPeriod';
import { paymentMethodTones } from './paymentMethodTones';

interface CashTotalsCardProps {
  /** Undefined while the period is loading. */
  totals: CashTotals | undefined;
  unit: CashPeriod['unit'];
  onUnitChange: (unit: CashPeriod['unit']) => void;
}

export function CashTotalsCard({ totals, unit, onUnitChange }: CashTotalsCardProps): ReactElement {
  return (
    <Card variant="outlined">
      <View className="-mb-3 -mt-2 flex-row items-center gap-1.5">
        <Text variant="caption" className="flex-1">
          {totals ? formatCount(totals.paymentCount, 'payment') : 'Payments'}
        </Text>
        <Chip label="Day" isSelected={unit === 'day'} onPress={() => onUnitChange('day')} />
        <Chip label="Month" isSelected={unit === 'month'} onPress={() => onUnitChange('month')} />
      </View>
      {totals ? <CashFigures totals={totals} /> : <Skeleton className="mt-2 h-9 w-1/2" />}
    </Card>
  );
}

function CashFigures({ totals }: { totals: CashTotals }): ReactElement {
  const { formatMoney } = useMoney();
  const methods = totals.methods.map(({ method, netMinor }) => ({
    label: paymentMethodLabels[method],
    tone: paymentMethodTones[method],
    value: netMinor,
    valueLabel: formatMoney(netMinor),
  }));
  return (
    <>
      <View className="-mb-1">
        <Text variant="display">{formatMoney(totals.netMinor)}</Text>
        {totals.refundedMinor > 0 && (
          <Text variant="caption">After {formatMoney(totals.refundedMinor)} refunded</Text>
        )}
      </View>
      {totals.receivers.length > 0 && (
        <>
          <SegmentedBar segments={methods} />
          <StatRow
            items={methods.map(({ label, valueLabel, tone }) => ({
              label,
              value: valueLabel,
              color: tone,
            }))}
          />
        </>
      )}
    </>
  );
}

/** What each staff member should have in hand, by method. */
export function CashReceiverTotals({
  receivers,
}: {
  receivers: CashReceiverTotal[];
}): ReactElement | null {
  const { formatMoney } = useMoney();
  if (receivers.length === 0) return null;
  return (
    <>
      <SectionHeader title="Received by" />
      <ListCard>
        {receivers.map(({ receiver, netMinor, methods }) => (
          <ListRow
            key={receiver.id}
            leading={<Avatar name={receiver.name} />}
            title={receiver.name}
            subtitle={joinDetails(
              ...methods.map(
                (total) =>
                  `${paymentMethodLabels[total.method]}\u00a0${formatMoney(total.netMinor)}`,
              ),
            )}
            value={formatMoney(netMinor)}
          />
        ))}
      </ListCard>
    </>
  );
}
