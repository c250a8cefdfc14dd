import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ProgressGradeTrend } from '@/api/schema';
import { Card, LineChart, Text } from '@/components/ui';
import { formatShortDate } from '@/utils/dates';

interface GradeTrendCardProps {
  title: string;
  grades: ProgressGradeTrend;
  hasAxes?: boolean;
  onPress?: () => void;
}

function describeGrades({ items, average }: ProgressGradeTrend): string {
  if (items.length === 0) return 'No grades yet';
  if (items.length === 1) return 'One grade so far';
  return `Last ${items.length} grades · average ${average}`;
}

export function GradeTrendCard({
  title,
  grades,
  hasAxes,
  onPress,
}: GradeTrendCardProps): ReactElement {
  const latestScore = grades.items.at(-1)?.score;
  const scores = grades.items.map((grade) => grade.score);
  return (
    <Card variant="outlined" onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="section">{title}</Text>
          <Text variant="caption">{describeGrades(grades)}</Text>
        </View>
        {latestScore !== undefined && (
          <View accessible className="items-end">
            <Text variant="figure">{latestScore}</Text>
            <Text variant="micro" color="muted">
              latest
            </Text>
          </View>
        )}
      </View>
      {scores.length > 1 && (
        <LineChart
          hasAxes={hasAxes}
          seriesLabel="Grade"
          points={grades.items.map(({ date, score }) => ({
            label: formatShortDate(date, date),
            value: score,
          }))}
          summary={`Grades from oldest to newest: ${scores.join(', ')}`}
        />
      )}
    </Card>
  );
}
