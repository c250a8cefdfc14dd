import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/tokens';

import { Text } from '../Text';
import { useForegroundColor } from '../useForegroundColor';

export interface LegendItem {
  label: string;
  tone: Tone;
}

export function LegendDot({ tone }: { tone: Tone }): ReactElement {
  const backgroundColor = useForegroundColor(tone);
  return <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor }} />;
}

export function Legend({ items }: { items: readonly LegendItem[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      {items.map(({ label, tone }, index) => (
        <View key={index} className="max-w-full flex-row items-center gap-1.5">
          <LegendDot tone={tone} />
          <Text variant="caption" className="shrink">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
