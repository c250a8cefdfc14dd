import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ExamAverage, ExamBand, ExamStatistics } from '@/api/schema';
import { Card, Ring, Text } from '@/components/ui';
import { formatRoundedPercent, FULL_BASIS_POINTS } from '@/utils/percent';
import { formatScore } from '@/utils/score';
import { formatCount, joinClassNames } from '@/utils/text';

interface ExamStatisticsCardProps {
  maxScore: number;
  average: ExamAverage;
  statistics: ExamStatistics;
}

const MAX_BAR_HEIGHT = 44;
const MIN_BAR_HEIGHT = 4;

export function ExamStatisticsCard({
  maxScore,
  average,
  statistics,
}: ExamStatisticsCardProps): ReactElement {
  const { lowestHundredths, highestHundredths, distribution } = statistics;
  return (
    <Card variant="outlined">
      <View className="flex-row items-center gap-4">
        <View className="flex-1">
          <Text variant="caption">{`Average out of ${maxScore}`}</Text>
          <Text variant="display">{formatScore(average.scoreHundredths)}</Text>
          <Text variant="caption">
            {`Scores from ${formatScore(lowestHundredths)} to ${formatScore(highestHundredths)}`}
          </Text>
        </View>
        <Ring
          fraction={average.basisPoints / FULL_BASIS_POINTS}
          label={formatRoundedPercent(average.basisPoints)}
        />
      </View>
      <Distribution bands={distribution} />
    </Card>
  );
}

function Distribution({ bands }: { bands: ExamBand[] }): ReactElement {
  const largestCount = Math.max(...bands.map(({ studentCount }) => studentCount));
  return (
    <View className="flex-row items-end gap-1.5">
      {bands.map(({ minPercent, studentCount }, index) => {
        const nextMinPercent = bands[index + 1]?.minPercent;
        const range = nextMinPercent
          ? `${minPercent} to below ${nextMinPercent}%`
          : `${minPercent}% or more`;
        return (
          <View
            key={minPercent}
            accessible
            accessibilityRole="image"
            accessibilityLabel={`${range}: ${formatCount(studentCount, 'student')}`}
            className="flex-1 items-center gap-1"
          >
            <Text variant="captionStrong" color={studentCount > 0 ? 'text' : 'muted'}>
              {studentCount}
            </Text>
            <View
              className={joinClassNames(
                'self-stretch rounded-lg',
                studentCount > 0 ? 'bg-accent-text' : 'bg-divider',
              )}
              style={{ height: MIN_BAR_HEIGHT + (MAX_BAR_HEIGHT * studentCount) / largestCount }}
            />
            <Text variant="micro" color="muted" numberOfLines={1} adjustsFontSizeToFit>
              {index === 0 ? `<${nextMinPercent}%` : `${minPercent}%+`}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
