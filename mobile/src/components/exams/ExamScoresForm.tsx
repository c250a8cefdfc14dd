import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import type { ExamDetail } from '@/api/schema';
import { EmptyState, FormScreen, ListCard, SectionHeader, useToast } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { useSaveExamScores } from '@/hooks/useExams';
import { formatDate } from '@/utils/dates';
import { formatCount, joinDetails } from '@/utils/text';

import { ExamMenu } from './ExamMenu';
import { ExamStatisticsCard } from './ExamStatisticsCard';
import { createScoresSchema, toScoreTexts, type Scores } from './scoreForm';
import { ScoreRow } from './ScoreRow';

interface ExamScoresFormProps {
  detail: ExamDetail;
  onRefresh: () => unknown;
}

export function ExamScoresForm({ detail, onRefresh }: ExamScoresFormProps): ReactElement {
  const { exam, group, roster, statistics } = detail;
  const saveScores = useSaveExamScores(exam.id);
  const toast = useToast();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(createScoresSchema(exam.maxScore)),
    mode: 'onTouched',
    // A colleague's scores appear as they are saved, without replacing what is being typed here.
    values: toScoreTexts(roster),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { dirtyFields } = form.formState;
  const editedStudentIds = roster.map(({ student }) => student.id).filter((id) => dirtyFields[id]);

  const submitScores = async (scores: Scores): Promise<void> => {
    Keyboard.dismiss();
    const saved = await saveScores(
      editedStudentIds.map((studentId) => ({ studentId, scoreHundredths: scores[studentId] })),
    );
    form.reset(toScoreTexts(saved.roster), { keepDirtyValues: false });
    toast.showSuccess('Scores saved');
  };

  return (
    <FormScreen
      variant="pushed"
      title={exam.title}
      eyebrow={joinDetails(group.name, formatDate(exam.date, today))}
      actions={
        <ExamMenu
          exam={exam}
          onDiscardEdits={() => form.reset(undefined, { keepDirtyValues: false })}
        />
      }
      form={form}
      onRefresh={onRefresh}
      onSubmit={submitScores}
      submitLabel={
        editedStudentIds.length > 0
          ? `Save ${formatCount(editedStudentIds.length, 'score')}`
          : 'Save scores'
      }
      isSubmitDisabled={editedStudentIds.length === 0}
    >
      {exam.average && statistics && (
        <ExamStatisticsCard
          maxScore={exam.maxScore}
          average={exam.average}
          statistics={statistics}
        />
      )}
      {roster.length === 0 ? (
        <EmptyState
          icon="people"
          title="No students on this date"
          message="Nobody attends the group on the day of this exam. Change its date, or add students to the group."
        />
      ) : (
        <>
          <SectionHeader
            title={`Scores out of ${exam.maxScore}`}
            subtitle="An empty score is not a zero"
            value={`${exam.scoredCount} of ${roster.length}`}
          />
          <ListCard>
            {roster.map((entry, index) => {
              const nextStudentId = roster[index + 1]?.student.id;
              return (
                <ScoreRow
                  key={entry.student.id}
                  control={form.control}
                  entry={entry}
                  onNext={nextStudentId ? () => form.setFocus(nextStudentId) : undefined}
                />
              );
            })}
          </ListCard>
        </>
      )}
    </FormScreen>
  );
}
