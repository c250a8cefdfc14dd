import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/tokens';

import { useForegroundColor } from '../useForegroundColor';
import { clampFraction } from './fractions';

interface ProgressBarProps {
  fraction: number;
  tone?: Tone;
  /** The accessibility label. */
  label?: string;
}

export function ProgressBar({ fraction, tone = 'success', label }: ProgressBarProps): ReactElement {
  const percent = clampFraction(fraction) * 100;
  const backgroundColor = useForegroundColor(tone);
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="h-2 overflow-hidden rounded-full bg-divider"
    >
      <View className="h-2 rounded-full" style={{ width: `${percent}%`, backgroundColor }} />
    </View>
  );
}
