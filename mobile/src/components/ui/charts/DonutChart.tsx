import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DonutChart as KitDonutChart } from 'react-native-chart-kit/v2';

import { useTheme } from '@/contexts/ThemeContext';
import { getForegroundColor, getSeriesTone } from '@/theme/tones';

import { Text } from '../Text';
import { ChartFrame } from './ChartFrame';
import { LegendDot } from './Legend';
import type { Segment } from './SegmentedBar';
import { useChartTheme } from './useChartTheme';

interface DonutChartProps {
  slices: readonly Segment[];
  centerValue: string;
  centerLabel: string;
  summary: string;
}

const chartHeight = 196;

export function DonutChart({
  slices,
  centerValue,
  centerLabel,
  summary,
}: DonutChartProps): ReactElement {
  const { colors } = useTheme();
  const chartTheme = useChartTheme();
  const rows = slices.map(({ label, value, valueLabel, tone }, index) => {
    const sliceTone = tone ?? getSeriesTone(index);
    const color = getForegroundColor(colors, sliceTone);
    return { label, valueLabel, value: Math.max(0, value), tone: sliceTone, color };
  });

  return (
    <View className="gap-2">
      <ChartFrame summary={summary} height={chartHeight}>
        {(width) => (
          <KitDonutChart
            data={rows}
            valueKey="value"
            labelKey="label"
            colorKey="color"
            width={width}
            height={chartHeight}
            theme={chartTheme}
            innerRadiusRatio={0.76}
            legend={false}
            sliceSeparator={{ color: colors.card, width: 3 }}
            centerLabel={
              <View className="max-w-32 items-center">
                <Text variant="figure">{centerValue}</Text>
                <Text variant="caption" numberOfLines={1}>
                  {centerLabel}
                </Text>
              </View>
            }
          />
        )}
      </ChartFrame>
      {rows.map(({ label, valueLabel, tone }, index) => (
        <View key={index} accessible className="flex-row items-center gap-2">
          <LegendDot tone={tone} />
          <Text color="muted" numberOfLines={1} className="flex-1">
            {label}
          </Text>
          <Text variant="strong">{valueLabel}</Text>
        </View>
      ))}
    </View>
  );
}
