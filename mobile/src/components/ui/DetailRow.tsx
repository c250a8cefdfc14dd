import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ForegroundColor } from '@/theme/tones';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ForegroundColor;
}

export function DetailRow({ label, value, valueColor }: DetailRowProps): ReactElement {
  return (
    <View accessible className="flex-row items-start justify-between gap-4 py-3">
      <Text color="muted" className="flex-1">
        {label}
      </Text>
      <Text variant="label" color={valueColor} align="right" className="max-w-[60%]">
        {value}
      </Text>
    </View>
  );
}
