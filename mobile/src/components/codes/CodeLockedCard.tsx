import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Ring, Text } from '@/components/ui';
import { lockoutDurationMs } from '@/services/codeLockout';

function formatCountdown(secondCount: number): string {
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

export function CodeLockedCard({ secondCount }: { secondCount: number }): ReactElement {
  return (
    <Card variant="outlined">
      <View className="items-center gap-1.5 py-4">
        <Ring
          size={148}
          tone="warning"
          fraction={(secondCount * 1000) / lockoutDurationMs}
          label={formatCountdown(secondCount)}
        />
        <Text variant="heading" align="center" accessibilityRole="header" className="mt-4">
          Code entry is locked
        </Text>
        <Text color="muted" align="center">
          Too many wrong codes lock it for 15 minutes. If your code is lost, your course can give
          you a new one.
        </Text>
      </View>
    </Card>
  );
}
