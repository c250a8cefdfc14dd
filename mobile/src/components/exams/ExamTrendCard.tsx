import type { ReactElement } from 'react';

import type { ExamSummary } from '@/api/schema';
import { Card, LineChart, SectionHeader } from '@/components/ui';
import { formatRoundedPercent } from '@/utils/percent';

const MAX_POINT_COUNT = 10;

/** Charts the latest averages of `exams`, which are newest first, once there are two. */
export function ExamTrendCard({ exams }: { exams: ExamSummary[] }): ReactElement | null {
  const points = exams
    .flatMap(({ title, average }) =>
      average ? [{ label: title, value: average.basisPoints }] : [],
    )
    .slice(0, MAX_POINT_COUNT)
    .reverse();
  const latestPoint = points.at(-1);
  if (!latestPoint || points.length < 2) return null;

  const descriptions = points.map(({ label, value }) => `${label}: ${formatRoundedPercent(value)}`);
  return (
    <Card variant="outlined">
      <SectionHeader
        title="Group average"
        subtitle={`Last ${points.length} exams`}
        value={formatRoundedPercent(latestPoint.value)}
      />
      <LineChart
        points={points}
        seriesLabel="Average"
        formatValue={formatRoundedPercent}
        summary={descriptions.join(', ')}
      />
    </Card>
  );
}
