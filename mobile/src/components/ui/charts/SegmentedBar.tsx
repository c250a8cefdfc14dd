import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { Tone } from '@/theme/tokens';
import { getForegroundColor, getSeriesTone } from '@/theme/tones';

import { Legend } from './Legend';

export interface Segment {
  label: string;
  value: number;
  /** The value in the user's words. */
  valueLabel?: string;
  tone?: Tone;
}

interface SegmentedBarProps {
  segments: readonly Segment[];
  /** The value of a full bar. Defaults to the sum of the segments. */
  total?: number;
  hasLegend?: boolean;
}

export function SegmentedBar({ segments, total = 0, hasLegend }: SegmentedBarProps): ReactElement {
  const { colors } = useTheme();
  const parts = segments.map(({ label, value, valueLabel, tone }, index) => ({
    label: valueLabel ? `${label} ${valueLabel}` : label,
    tone: tone ?? getSeriesTone(index),
    value: Math.max(0, value),
  }));
  const sum = parts.reduce((subtotal, part) => subtotal + part.value, 0);
  const fullValue = Math.max(total, sum);

  return (
    <View className="gap-2">
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel={parts.map((part) => part.label).join(', ')}
        className="h-2 flex-row gap-0.5 overflow-hidden rounded-full bg-divider"
      >
        {parts.map(
          ({ value, tone }, index) =>
            value > 0 && (
              <View
                key={index}
                className="min-w-1 shrink"
                style={{
                  width: `${(value / fullValue) * 100}%`,
                  backgroundColor: getForegroundColor(colors, tone),
                }}
              />
            ),
        )}
      </View>
      {hasLegend && <Legend items={parts} />}
    </View>
  );
}
