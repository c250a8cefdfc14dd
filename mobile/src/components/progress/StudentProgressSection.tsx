import { useState, type ReactElement } from 'react';

import type { StudentProgress } from '@/api/schema';
import { Chip, ChipRow, EmptyState, QueryView, SectionHeader, SkeletonCard } from '@/components/ui';
import { useStudentProgress } from '@/hooks/useStudentProgress';

import { AttendanceCalendar } from './AttendanceCalendar';
import { AttendanceSummaryCard } from './AttendanceSummaryCard';
import { ExamResultList } from './ExamResultList';
import { GradeTrendCard } from './GradeTrendCard';
import { SyllabusProgressList } from './SyllabusProgressList';

interface StudentProgressSectionProps {
  studentId: string;
  /** The group that is selected at first. */
  groupId?: string;
}

/** A student's attendance, grades, exams and syllabus, for staff and for the portal. */
export function StudentProgressSection({
  studentId,
  groupId: initialGroupId,
}: StudentProgressSectionProps): ReactElement {
  const [groupId, setGroupId] = useState(initialGroupId);
  // The chips come from the first query, so they stay while another group loads or fails.
  const groups = useStudentProgress({ studentId, groupId: initialGroupId }).data?.groups ?? [];
  const query = useStudentProgress({ studentId, groupId });

  return (
    <>
      {groups.length > 1 && (
        <ChipRow>
          <Chip
            label="All groups"
            isSelected={groupId === undefined}
            onPress={() => setGroupId(undefined)}
          />
          {groups.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === groupId}
              onPress={() => setGroupId(id)}
            />
          ))}
        </ChipRow>
      )}
      <QueryView
        query={query}
        skeleton={
          <>
            <SkeletonCard height={134} />
            <SkeletonCard height={330} />
          </>
        }
      >
        {(progress) => <ProgressCards progress={progress} groupId={groupId} />}
      </QueryView>
    </>
  );
}

interface ProgressCardsProps {
  progress: StudentProgress;
  groupId: string | undefined;
}

function ProgressCards({ progress, groupId }: ProgressCardsProps): ReactElement {
  const { student, attendance, grades, examResults, syllabuses } = progress;
  const hasLessonMarks = attendance.markedCount > 0 || grades.items.length > 0;
  return (
    <>
      {hasLessonMarks ? (
        <>
          <AttendanceSummaryCard attendance={attendance} />
          <AttendanceCalendar
            studentId={student.id}
            groupId={groupId}
            initialMonth={progress.month}
          />
          <GradeTrendCard title="Grades" grades={grades} hasAxes />
        </>
      ) : (
        <EmptyState
          icon="stats-chart"
          title="No lessons marked yet"
          message="Attendance and grades appear here after the first finished lesson."
        />
      )}
      {examResults.length > 0 && (
        <>
          <SectionHeader title="Exams" />
          <ExamResultList results={examResults} />
        </>
      )}
      {syllabuses.length > 0 && (
        <>
          <SectionHeader title="Syllabus" />
          <SyllabusProgressList syllabuses={syllabuses} />
        </>
      )}
    </>
  );
}
