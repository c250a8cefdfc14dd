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

export function CashHeroCard({ cash, date }: CashHeroCardProps): ReactElement {
  const { formatMoney } = useMoney();
  const trendSummary = cash.trend
    .map(({ month, amountMinor }) => `${formatMonthName(month)} ${formatMoney(amountMinor)}`)
    .join(', ');
  return (
    <Card variant="hero">
      <View>
        <View className="flex-row flex-wrap items-end justify-between gap-x-3">
          <Touchable
            className="max-w-full"
            onPress={() => router.navigate('/admin/finance?section=cashier&period=month')}
          >
            <Text variant="caption">Received in {formatMonthName(getMonthOf(date))}</Text>
            <Text variant="display">{formatMoney(cash.monthMinor)}</Text>
          </Touchable>
          <Touchable
            accessibilityLabel={`Charts. ${trendSummary}`}
            onPress={() => router.push('/admin/insights')}
          >
            <SparkBars
              values={cash.trend.map((month) => month.amountMinor)}
              summary={trendSummary}
            />
          </Touchable>
        </View>
        <Touchable
          className="-my-3 min-h-11 justify-center self-start"
          onPress={() => router.navigate('/admin/finance?section=cashier&period=day')}
        >
          <Text variant="caption">
            {joinDetails(
              `Today ${formatMoney(cash.todayMinor)}`,
              formatCount(cash.todayPaymentCount, 'payment'),
            )}
          </Text>
        </Touchable>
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
