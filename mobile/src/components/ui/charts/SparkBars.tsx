import type { ReactElement } from 'react';
import { View } from 'react-native';

import { joinClassNames } from '@/utils/text';

import { useForegroundColor } from '../useForegroundColor';
import { clampFraction } from './fractions';

interface SparkBarsProps {
  values: readonly number[];
  summary: string;
  height?: number;
}

/** A small trend without axes, whose last bar is the current period. */
export function SparkBars({ values, summary, height = 62 }: SparkBarsProps): ReactElement {
  const backgroundColor = useForegroundColor('accent');
  const maxValue = Math.max(...values);
  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={summary}
      className="flex-row items-end gap-[5px]"
      style={{ height }}
    >
      {values.map((value, index) => (
        <View
          key={index}
          className={joinClassNames(
            'min-h-1.5 w-[11px] rounded-full',
            index < values.length - 1 && 'opacity-30',
          )}
          style={{ height: clampFraction(value / maxValue) * height, backgroundColor }}
        />
      ))}
    </View>
  );
}
