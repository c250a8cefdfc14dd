import type { ReactElement } from 'react';

import type { ProgressExamResult } from '@/api/schema';
import { IconTile, ListCard, ListRow } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { formatShortDate } from '@/utils/dates';
import { formatScore } from '@/utils/score';
import { joinDetails } from '@/utils/text';

export function ExamResultList({
  results,
}: {
  results: readonly ProgressExamResult[];
}): ReactElement {
  const today = useToday();
  return (
    <ListCard>
      {results.map((result) => (
        <ListRow
          key={result.examId}
          leading={<IconTile icon="ribbon-outline" tone="warning" />}
          title={result.title}
          subtitle={joinDetails(formatShortDate(result.date, today), result.groupName)}
          value={`${formatScore(result.scoreHundredths)} / ${result.maxScore}`}
        />
      ))}
    </ListCard>
  );
}
