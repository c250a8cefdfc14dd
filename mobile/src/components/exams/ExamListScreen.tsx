import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ExamSummary } from '@/api/schema';
import { Badge, Button, EmptyState, IconTile, ListRow, ListScreen } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useExamList } from '@/hooks/useExams';
import { formatShortDate } from '@/utils/dates';
import { formatScore } from '@/utils/score';
import { formatCount, joinDetails } from '@/utils/text';

import { ExamTrendCard } from './ExamTrendCard';

export function ExamListScreen({ groupId }: { groupId: string }): ReactElement {
  const query = useExamList(groupId);
  const today = useToday();
  const newExamAction = {
    label: 'New exam',
    icon: 'add',
    onPress: () => router.push(`/staff/exams/new?groupId=${groupId}`),
  } as const;

  return (
    <ListScreen
      title="Exams"
      eyebrow={query.data?.group.name}
      query={query}
      items={query.data?.items}
      keyExtractor={({ id }) => id}
      renderItem={(exam) => <ExamRow exam={exam} today={today} />}
      getSectionTitle={({ date }) => (date > today ? 'Upcoming' : 'Average scores')}
      header={query.data && <ExamTrendCard exams={query.data.items} />}
      empty={
        <EmptyState
          icon="ribbon"
          tone="warning"
          title="No exams yet"
          message="Add an exam, then enter the scores. Students and parents see their own result."
          action={newExamAction}
        />
      }
      footer={Boolean(query.data?.items.length) && <Button {...newExamAction} />}
    />
  );
}

function ExamRow({ exam, today }: { exam: ExamSummary; today: string }): ReactElement {
  const { average } = exam;
  const needsScores = !average && exam.date <= today;
  return (
    <ListRow
      title={exam.title}
      subtitle={joinDetails(
        formatShortDate(exam.date, today),
        average ? formatCount(exam.scoredCount, 'score') : `out of ${exam.maxScore}`,
      )}
      leading={<IconTile icon="ribbon-outline" tone="warning" />}
      value={average && formatScore(average.scoreHundredths)}
      valueCaption={average && `of ${exam.maxScore}`}
      trailing={needsScores && <Badge label="No scores" tone="warning" />}
      hasChevron={!average && !needsScores}
      onPress={() => router.push(`/staff/exams/${exam.id}`)}
    />
  );
}
