import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { LessonStartTime, LessonSummary } from '@/api/schema';
import { useDoubleBookingConfirmation } from '@/components/lessons/useDoubleBookingConfirmation';
import {
  DateField,
  FormScreen,
  IconTile,
  ListCard,
  ListRow,
  navigateBack,
  QueryView,
  Screen,
  Text,
  TimeField,
  useToast,
} from '@/components/ui';
import { useApi } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/useClock';
import { useLesson } from '@/hooks/useLessons';
import { formatLongDate, formatTimeRange } from '@/utils/dates';

export function MoveLessonScreen({ lessonId }: { lessonId: string }): ReactElement {
  const query = useLesson(lessonId);
  if (query.data) return <MoveLessonForm lesson={query.data.lesson.summary} />;
  return (
    <Screen variant="modal" title="Move lesson">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function MoveLessonForm({ lesson }: { lesson: LessonSummary }): ReactElement {
  const today = useToday();
  const toast = useToast();
  const saveWithConfirmation = useDoubleBookingConfirmation();
  const move = useApi().useMutation('post', '/lessons/{id}/move');
  const form = useForm<LessonStartTime>({
    defaultValues: { date: lesson.date < today ? today : lesson.date, startTime: lesson.startTime },
  });
  const { control } = form;

  async function moveLesson(start: LessonStartTime): Promise<boolean> {
    const params = { path: { id: lesson.id } };
    const isSaved = await saveWithConfirmation((allowsDoubleBooking) =>
      move.mutateAsync({ params, body: { ...start, allowsDoubleBooking } }),
    );
    if (isSaved) {
      toast.showSuccess('Lesson moved');
      navigateBack();
    }
    return isSaved;
  }

  return (
    <FormScreen title="Move lesson" form={form} submitLabel="Move lesson" onSubmit={moveLesson}>
      <ListCard>
        <ListRow
          title={lesson.group.name}
          subtitle={`${formatLongDate(lesson.date)} · ${formatTimeRange(lesson.startTime, lesson.durationMinutes)}`}
          leading={<IconTile icon="calendar-outline" tone="info" />}
        />
      </ListCard>
      <DateField control={control} name="date" label="New date" today={today} minDate={today} />
      <TimeField control={control} name="startTime" label="New start time" />
      <Text variant="caption">
        Only this lesson moves. Its teacher, students and parents are told.
      </Text>
    </FormScreen>
  );
}
