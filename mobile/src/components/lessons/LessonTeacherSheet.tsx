import type { ReactElement } from 'react';

import type { LessonDetail, NamedReference } from '@/api/schema';
import { OptionSheet } from '@/components/ui';
import { useTeacherOptions } from '@/hooks/useTeachers';

interface LessonTeacherSheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  lesson: LessonDetail;
  onSelect: (teacher: NamedReference) => void;
}

/** Lists the lesson's own teachers first. They come with the lesson, so they are there offline. */
export function LessonTeacherSheet({
  lesson,
  onSelect,
  ...sheetProps
}: LessonTeacherSheetProps): ReactElement {
  const allTeachers = useTeacherOptions().data ?? [];
  const teachersById = new Map(
    [lesson.summary.teacher, ...lesson.groupTeachers, ...allTeachers].map((teacher) => [
      teacher.id,
      teacher,
    ]),
  );
  const options = [...teachersById.values()].map(({ id, name }) => ({
    value: id,
    label: name,
    description: lesson.groupTeachers.some((teacher) => teacher.id === id)
      ? 'Teaches this group'
      : undefined,
  }));
  return (
    <OptionSheet
      {...sheetProps}
      options={options}
      value={lesson.summary.teacher.id}
      onSelect={(id) => onSelect(teachersById.get(id) ?? lesson.summary.teacher)}
    />
  );
}
