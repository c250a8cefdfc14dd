import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { GroupMonthTotals } from '@/api/schema';
import { Card, ProgressBar, Text } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { formatMonthName } from '@/utils/dates';

export function GroupTotalsCard({ totals }: { totals: GroupMonthTotals }): ReactElement {
  const { formatMoney } = useMoney();
  const { month, chargedMinor, collectedMinor, unpaidMinor } = totals;
  return (
    <Card variant="outlined">
      <View>
        <Text variant="caption">Collected in {formatMonthName(month)}</Text>
        <Text variant="display">{formatMoney(collectedMinor)}</Text>
      </View>
      <ProgressBar
        fraction={collectedMinor / Math.max(chargedMinor, 1)}
        label="Collected against charged"
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption">{formatMoney(chargedMinor)} charged</Text>
        {unpaidMinor > 0 && (
          <Text variant="captionStrong" color="danger">
            {formatMoney(unpaidMinor)} owed in total
          </Text>
        )}
      </View>
    </Card>
  );
}
