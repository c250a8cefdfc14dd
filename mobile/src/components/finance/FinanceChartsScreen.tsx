import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { FinanceGroup } from '@/api/schema';
import {
  Card,
  EmptyState,
  ListRow,
  ListScreen,
  MonthNavigator,
  ProgressBar,
  SkeletonCard,
  StatRow,
} from '@/components/ui';
import { useApi } from '@/contexts/SessionContext';
import { useCurrentMonth } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useMoney';
import { formatMonthName } from '@/utils/dates';

import { FinanceChartCards, getGroupName } from './FinanceChartCards';

export function FinanceChartsScreen(): ReactElement {
  const { formatMoney } = useMoney();
  const currentMonth = useCurrentMonth();
  const [month, setMonth] = useState(currentMonth);
  const query = useApi().useQuery('get', '/finance/charts', { params: { query: { month } } });
  const total = query.data?.months.at(-1);
  return (
    <ListScreen
      title="Charts"
      query={query}
      items={query.data?.groups}
      keyExtractor={(row) => row.group?.id ?? 'other'}
      renderItem={(row) => <GroupCollectionRow row={row} />}
      getSectionTitle={() => 'Every group'}
      header={
        <>
          <Card variant="outlined">
            <MonthNavigator month={month} onChange={setMonth} maxMonth={currentMonth} />
            {total && (
              <StatRow
                items={[
                  { label: 'Charged', value: formatMoney(total.chargedMinor) },
                  {
                    label: 'Collected',
                    value: formatMoney(total.collectedMinor),
                    color: 'success',
                  },
                ]}
              />
            )}
          </Card>
          {query.data && <FinanceChartCards charts={query.data} />}
        </>
      }
      skeleton={[290, 320].map((height) => (
        <SkeletonCard key={height} height={height} />
      ))}
      empty={
        <EmptyState
          icon="stats-chart"
          title={`Nothing in ${formatMonthName(month)}`}
          message="No fee was charged and no payment was taken. Try another month."
        />
      }
    />
  );
}

function GroupCollectionRow({ row }: { row: FinanceGroup }): ReactElement {
  const { formatMoney } = useMoney();
  const { group, chargedMinor, collectedMinor } = row;
  const charged = `${formatMoney(chargedMinor)} charged`;
  return (
    <View>
      <ListRow
        title={getGroupName(row)}
        subtitle={charged}
        value={formatMoney(collectedMinor)}
        valueCaption="collected"
        onPress={group && (() => router.push(`/admin/groups/${group.id}`))}
      />
      {chargedMinor > 0 && (
        <View className="-mt-1 pb-3.5">
          <ProgressBar
            fraction={collectedMinor / chargedMinor}
            label={`${formatMoney(collectedMinor)} collected of ${charged}`}
          />
        </View>
      )}
    </View>
  );
}
