import type { ReactElement } from 'react';

import { IconTile, ListRow } from '@/components/ui';
import { formatTimeRange } from '@/utils/dates';
import { formatWeekdays, type SlotPattern } from '@/utils/slots';

interface SlotPatternRowProps {
  pattern: SlotPattern;
  onPress?: () => void;
}

export function SlotPatternRow({ pattern, onPress }: SlotPatternRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon="time-outline" tone="info" />}
      title={formatWeekdays(pattern.weekdays)}
      subtitle={formatTimeRange(pattern.startTime, pattern.durationMinutes)}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
