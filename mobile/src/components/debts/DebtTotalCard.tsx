import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DebtList } from '@/api/schema';
import { Card, type Segment, SegmentedBar, Text } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { formatCount, joinDetails } from '@/utils/text';

export function DebtTotalCard({ summary }: { summary: DebtList }): ReactElement {
  const { formatMoney } = useMoney();
  const segments: Segment[] = [
    { label: 'By month', value: summary.monthlyMinor, tone: 'danger' },
    { label: 'Carried', value: summary.carriedMinor, tone: 'info' },
  ];
  return (
    <Card variant="outlined">
      <View className="-mb-1">
        <Text variant="caption">
          {joinDetails('Total debt', formatCount(summary.studentCount, 'student'))}
        </Text>
        <Text variant="display">{formatMoney(summary.totalMinor)}</Text>
      </View>
      <SegmentedBar
        hasLegend
        segments={segments.map((segment) => ({
          ...segment,
          valueLabel: formatMoney(segment.value),
        }))}
      />
    </Card>
  );
}
