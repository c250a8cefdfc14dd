import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ForegroundColor } from '@/theme/tones';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string | number;
  color?: ForegroundColor;
}

/** Centred figures with their labels. Figures that do not fit side by side wrap. */
export function StatRow({ items }: { items: readonly Stat[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {items.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${label}: ${value}`}
          className="min-w-[20%] grow items-center"
        >
          <Text variant="figure" color={color}>
            {value}
          </Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}
