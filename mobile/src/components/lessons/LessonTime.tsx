import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { formatDuration } from '@/utils/dates';

interface LessonTimeProps {
  startTime: string;
  durationMinutes: number;
  isMuted: boolean;
}

/** The leading column of a lesson's row. */
export function LessonTime({ startTime, durationMinutes, isMuted }: LessonTimeProps): ReactElement {
  return (
    <View className="min-w-[46px]">
      <Text variant="strong" color={isMuted ? 'muted' : 'text'}>
        {startTime}
      </Text>
      <Text variant="caption">{formatDuration(durationMinutes)}</Text>
    </View>
  );
}
