import type { ReactElement } from 'react';
import { LineChart as KitLineChart } from 'react-native-chart-kit/v2';

import { useForegroundColor } from '../useForegroundColor';
import { ChartFrame } from './ChartFrame';
import { useChartTheme } from './useChartTheme';

interface LineChartProps {
  points: readonly { label: string; value: number }[];
  summary: string;
  /** Names the values in the tooltip. */
  seriesLabel?: string;
  hasAxes?: boolean;
  formatValue?: (value: number) => string;
}

export function LineChart({
  points,
  summary,
  seriesLabel = 'Value',
  hasAxes = false,
  formatValue = String,
}: LineChartProps): ReactElement {
  const height = hasAxes ? 180 : 104;
  const color = useForegroundColor('accent');
  const chartTheme = useChartTheme();
  // The x values are indexes, because the library merges points that have the same label.
  const rows = points.map(({ value }, index) => ({ x: String(index), y: value }));

  return (
    <ChartFrame summary={summary} height={height}>
      {(width) => (
        <KitLineChart
          data={rows}
          xKey="x"
          series={[{ yKey: 'y', label: seriesLabel, color, strokeWidth: 3 }]}
          width={width}
          height={height}
          theme={chartTheme}
          area
          areaFill={{ fromOpacity: 0.26, toOpacity: 0.06 }}
          dots={{ radius: points.length > 16 ? 2.5 : 4, fill: color, strokeWidth: 0 }}
          yDomain={{ min: 'dataMin', max: 'dataMax', nice: true }}
          legend={false}
          showHorizontalGridLines={hasAxes}
          labelStrategy={hasAxes ? 'skip' : 'hide'}
          interaction={hasAxes ? 'tap' : 'none'}
          tooltip={hasAxes}
          formatXLabel={(index) => points[Number(index)]?.label ?? ''}
          formatYLabel={(value) => (hasAxes ? formatValue(value) : '')}
        />
      )}
    </ChartFrame>
  );
}
