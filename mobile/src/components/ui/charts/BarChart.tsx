import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart as KitBarChart } from 'react-native-chart-kit/v2';

import { useTheme } from '@/contexts/ThemeContext';
import type { Tone } from '@/theme/tokens';
import { getForegroundColor, getSeriesTone } from '@/theme/tones';

import { ChartFrame } from './ChartFrame';
import { Legend } from './Legend';
import { useChartTheme } from './useChartTheme';

interface BarSeries {
  label: string;
  /** One value for each of the chart's labels. */
  values: readonly number[];
  tone?: Tone;
}

interface BarChartProps {
  labels: readonly string[];
  series: readonly BarSeries[];
  summary: string;
  formatValue?: (value: number) => string;
  height?: number;
}

export function BarChart({
  labels,
  series,
  summary,
  formatValue = String,
  height = 190,
}: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const chartTheme = useChartTheme();
  const legendItems = series.map(({ label, tone }, index) => ({
    label,
    tone: tone ?? getSeriesTone(index),
  }));
  // The x values are indexes, because the library merges categories that have the same label.
  const rows = labels.map((_, labelIndex): Record<string, string | number> => {
    const entries = series.map(({ values }, index) => [`y${index}`, values[labelIndex] ?? 0]);
    return { x: String(labelIndex), ...Object.fromEntries(entries) };
  });

  return (
    <View className="gap-2">
      <ChartFrame summary={summary} height={height}>
        {(width) => (
          <KitBarChart
            data={rows}
            xKey="x"
            series={legendItems.map(({ label, tone }, index) => ({
              yKey: `y${index}`,
              label,
              color: getForegroundColor(colors, tone),
            }))}
            width={width}
            height={height}
            theme={chartTheme}
            legend={false}
            barRadius={5}
            yTickCount={4}
            showHorizontalGridLines
            interaction="tap"
            tooltip
            formatXLabel={(labelIndex) => labels[Number(labelIndex)] ?? ''}
            formatYLabel={(value) => (Number.isInteger(value) ? formatValue(value) : '')}
          />
        )}
      </ChartFrame>
      {series.length > 1 && <Legend items={legendItems} />}
    </View>
  );
}
