import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ReportChart, ReportFigure } from '@/api/schema';
import { BarChart, Card, ProgressBar, SectionHeader, Text } from '@/components/ui';
import { useCourse } from '@/hooks/useCourse';
import { formatMoney } from '@/utils/money';

import { formatReportValue } from './formatReportValue';

/** Draws nothing for fewer than two bars, which compare nothing. */
export function ReportChartCard({ chart }: { chart: ReportChart }): ReactElement | null {
  const { currency } = useCourse();
  const visibleBars = chart.bars.filter(({ value }) => value.number !== 0);
  const [firstBar] = visibleBars;
  if (!firstBar || chart.bars.length < 2) return null;

  const formatAxisValue = (number: number): string =>
    firstBar.value.kind === 'amount'
      ? formatMoney(number, currency)
      : formatReportValue({ ...firstBar.value, number }, currency);
  const descriptions = visibleBars.map(
    ({ label, value }) => `${label}: ${formatReportValue(value, currency)}`,
  );
  return (
    <Card variant="outlined">
      <SectionHeader title={chart.title} />
      {chart.isRanking ? (
        visibleBars.map((bar, index) => (
          <RankingBar key={index} bar={bar} largestNumber={firstBar.value.number} />
        ))
      ) : (
        <BarChart
          labels={chart.bars.map(({ label }) => label)}
          series={[{ label: chart.title, values: chart.bars.map(({ value }) => value.number) }]}
          formatValue={formatAxisValue}
          summary={`${chart.title}. ${descriptions.join(', ')}`}
          height={150}
        />
      )}
    </Card>
  );
}

function RankingBar({
  bar,
  largestNumber,
}: {
  bar: ReportFigure;
  largestNumber: number;
}): ReactElement {
  const { currency } = useCourse();
  return (
    <View className="gap-1">
      <View className="flex-row gap-3">
        <Text variant="caption" numberOfLines={1} className="flex-1">
          {bar.label}
        </Text>
        <Text variant="captionStrong">{formatReportValue(bar.value, currency)}</Text>
      </View>
      <ProgressBar
        fraction={bar.value.number / Math.abs(largestNumber)}
        tone="accent"
        label={bar.label}
      />
    </View>
  );
}
