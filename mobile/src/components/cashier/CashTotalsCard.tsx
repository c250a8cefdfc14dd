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
  StatRow,
  Text,
} from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { paymentMethodLabels } from '@/utils/paymentMethods';
import { formatCount, joinDetails } from '@/utils/text';

import type { CashPeriod } from './cashPeriod';
import { paymentMethodTones } from './paymentMethodTones';

interface CashTotalsCardProps {
  totals: CashTotals;
  unit: CashPeriod['unit'];
  onUnitChange: (unit: CashPeriod['unit']) => void;
}

export function CashTotalsCard({ totals, unit, onUnitChange }: CashTotalsCardProps): ReactElement {
  const { formatMoney } = useMoney();
  const methods = totals.methods.map(({ method, netMinor }) => ({
    label: paymentMethodLabels[method],
    tone: paymentMethodTones[method],
    value: netMinor,
    valueLabel: formatMoney(netMinor),
  }));
  return (
    <Card variant="outlined">
      <View className="flex-row flex-wrap-reverse items-end justify-between gap-x-3">
        <View className="max-w-full">
          <Text variant="caption">{formatCount(totals.paymentCount, 'payment')}</Text>
          <Text variant="display">{formatMoney(totals.netMinor)}</Text>
          {totals.refundedMinor > 0 && (
            <Text variant="caption">After {formatMoney(totals.refundedMinor)} refunded</Text>
          )}
        </View>
        <View className="-mt-1.5 flex-row gap-1.5">
          <Chip label="Day" isSelected={unit === 'day'} onPress={() => onUnitChange('day')} />
          <Chip label="Month" isSelected={unit === 'month'} onPress={() => onUnitChange('month')} />
        </View>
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
    </Card>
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
