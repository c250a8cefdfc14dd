import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DashboardCash } from '@/api/schema';
import { Button, Card, SparkBars, Text, Touchable } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { getMonthOf } from '@/utils/calendar';
import { formatMonthName } from '@/utils/dates';
import { formatCount, joinDetails } from '@/utils/text';

interface CashHeroCardProps {
  cash: DashboardCash;
  /** The day that `cash` was computed for. */
  date: string;
}

/** A longer amount takes the card's whole width, and the trend moves down a line. */
const MAX_SHORT_AMOUNT_LENGTH = 9;

export function CashHeroCard({ cash, date }: CashHeroCardProps): ReactElement {
  const { formatMoney } = useMoney();
  const trendSummary = cash.trend
    .map(({ month, amountMinor }) => `${formatMonthName(month)} ${formatMoney(amountMinor)}`)
    .join(', ');
  const monthAmount = formatMoney(cash.monthMinor);
  const isAmountShort = monthAmount.length <= MAX_SHORT_AMOUNT_LENGTH;
  const trend = (
    <Touchable
      accessibilityLabel={`Charts. ${trendSummary}`}
      onPress={() => router.push('/admin/insights')}
    >
      <SparkBars
        values={cash.trend.map((month) => month.amountMinor)}
        summary={trendSummary}
        height={isAmountShort ? 62 : 44}
      />
    </Touchable>
  );

  return (
    <Card variant="hero">
      <View>
        <View className="flex-row items-end gap-3">
          <Touchable
            className="flex-1"
            onPress={() => router.navigate('/admin/finance?section=cashier&period=month')}
          >
            <Text variant="caption">Received in {formatMonthName(getMonthOf(date))}</Text>
            <Text variant="display">{monthAmount}</Text>
          </Touchable>
          {isAmountShort && trend}
        </View>
        <View className="flex-row items-center justify-between gap-3">
          <Touchable
            className="-my-3 min-h-11 shrink justify-center"
            onPress={() => router.navigate('/admin/finance?section=cashier&period=day')}
          >
            <Text variant="caption">
              {joinDetails(
                `Today ${formatMoney(cash.todayMinor)}`,
                formatCount(cash.todayPaymentCount, 'payment'),
              )}
            </Text>
          </Touchable>
          {!isAmountShort && trend}
        </View>
      </View>
      <Button
        label="Take payment"
        icon="add"
        variant="inverse"
        size="small"
        onPress={() => router.push('/admin/payments/new')}
      />
    </Card>
  );
}
