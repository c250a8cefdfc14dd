import type { ReactElement } from 'react';

import type { FinanceCharts, FinanceGroup, FinanceMonth } from '@/api/schema';
import { BarChart, Card, DonutChart, SectionHeader, type Segment } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { formatMonthName, formatShortMonth } from '@/utils/dates';
import { formatCount } from '@/utils/text';

const MAX_SLICE_COUNT = 6;

export function getGroupName({ group }: FinanceGroup): string {
  return group?.name ?? 'Other';
}

export function FinanceChartCards({ charts }: { charts: FinanceCharts }): ReactElement | null {
  const { months, groups } = charts;
  const lastMonth = months.at(-1);
  const hasMoney = months.some((month) => month.chargedMinor !== 0 || month.collectedMinor !== 0);
  if (!lastMonth || !hasMoney) return null;
  return (
    <>
      <MonthsChart months={months} />
      {lastMonth.collectedMinor > 0 && <GroupsChart groups={groups} total={lastMonth} />}
    </>
  );
}

function MonthsChart({ months }: { months: FinanceMonth[] }): ReactElement {
  const { formatMoney } = useMoney();
  const summary = months
    .map(
      ({ month, chargedMinor, collectedMinor }) =>
        `${formatMonthName(month)}: ${formatMoney(chargedMinor)} charged, ${formatMoney(collectedMinor)} collected`,
    )
    .join('. ');
  return (
    <Card>
      <SectionHeader title="Charged against collected" subtitle="Six months, after refunds" />
      <BarChart
        labels={months.map(({ month }) => formatShortMonth(month))}
        series={[
          { label: 'Charged', tone: 'accent', values: months.map((month) => month.chargedMinor) },
          {
            label: 'Collected',
            tone: 'success',
            values: months.map((month) => month.collectedMinor),
          },
        ]}
        formatValue={formatMoney}
        summary={summary}
      />
    </Card>
  );
}

/** Gives each of the largest groups a slice, and the others one between them. */
function listSlices(groups: FinanceGroup[]): Segment[] {
  const slices = groups
    .filter((row) => row.collectedMinor !== 0)
    .map((row) => ({ label: getGroupName(row), value: row.collectedMinor }));
  if (slices.length <= MAX_SLICE_COUNT) return slices;
  const smallSlices = slices.slice(MAX_SLICE_COUNT - 1);
  return [
    ...slices.slice(0, MAX_SLICE_COUNT - 1),
    {
      label: formatCount(smallSlices.length, 'other group'),
      value: smallSlices.reduce((total, slice) => total + slice.value, 0),
      tone: 'neutral',
    },
  ];
}

function GroupsChart({
  groups,
  total,
}: {
  groups: FinanceGroup[];
  total: FinanceMonth;
}): ReactElement {
  const { formatMoney } = useMoney();
  const slices = listSlices(groups).map((slice) => ({
    ...slice,
    valueLabel: formatMoney(slice.value),
  }));
  return (
    <Card>
      <SectionHeader title="Collected by group" />
      <DonutChart
        slices={slices}
        centerValue={formatMoney(total.collectedMinor)}
        centerLabel={formatMonthName(total.month)}
        summary={slices.map((slice) => `${slice.label} ${slice.valueLabel}`).join(', ')}
      />
    </Card>
  );
}
