import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { StatementEntry, StudentDetail } from '@/api/schema';
import { StudentCodesSection } from '@/components/codes/StudentCodesSection';
import { StudentProgressSection } from '@/components/progress/StudentProgressSection';
import { StatementRow } from '@/components/statement/StatementRow';
import {
  Button,
  EmptyState,
  hasBlockingError,
  IconButton,
  ListScreen,
  QueryView,
  Screen,
  SegmentedControl,
  Skeleton,
  SkeletonCard,
  SkeletonList,
  useDisclosure,
} from '@/components/ui';
import { useDocumentShare } from '@/components/documents/useDocumentShare';
import { useStatement, useStudent } from '@/hooks/useStudents';
import { hasSeveralGroups } from '@/utils/statement';

import { StudentActionSheet } from './StudentActionSheet';
import { StudentBalanceCard } from './StudentBalanceCard';
import { StudentGroupsSection } from './StudentGroupsSection';
import { StudentProfile } from './StudentProfile';

const sections = [
  { value: 'statement', label: 'Statement' },
  { value: 'groups', label: 'Groups' },
  { value: 'progress', label: 'Progress' },
  { value: 'codes', label: 'Codes' },
] as const;

type Section = (typeof sections)[number]['value'];

function getEntryPath({ kind, recordId, month }: StatementEntry, studentId: string): string {
  switch (kind) {
    case 'charge':
    case 'adjustment':
      return `/admin/charges/${recordId}`;
    case 'payment':
    case 'openingCredit':
      return `/admin/payments/${recordId}`;
    case 'refund':
      return `/admin/refunds/${recordId}`;
    case 'freeze':
      return `/admin/students/${studentId}/unfreeze?month=${month}`;
  }
}

function renderSection(
  section: Exclude<Section, 'statement'>,
  student: StudentDetail,
): ReactElement {
  switch (section) {
    case 'groups':
      return <StudentGroupsSection student={student} />;
    case 'progress':
      return <StudentProgressSection studentId={student.id} />;
    case 'codes':
      return <StudentCodesSection studentId={student.id} studentName={student.fullName} />;
  }
}

export function StudentScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; section?: string }>();
  const studentQuery = useStudent(params.id);
  const statementQuery = useStatement(params.id);
  const [section, setSection] = useState<Section>(
    sections.find(({ value }) => value === params.section)?.value ?? 'statement',
  );
  const menu = useDisclosure();
  const queryClient = useQueryClient();
  const { shareDocument, isSharing } = useDocumentShare();

  const student = studentQuery.data;
  if (!student || hasBlockingError(studentQuery)) {
    return (
      <Screen>
        <QueryView query={studentQuery} skeleton={<StudentSkeleton />}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  const isStatement = section === 'statement';
  const entries = isStatement ? statementQuery.data?.entries : [];
  const showsGroup = hasSeveralGroups(entries ?? []);
  const shareStatement = (): void => shareDocument({ kind: 'statement', studentId: student.id });
  return (
    <ListScreen
      actions={
        <>
          <IconButton icon="ellipsis-horizontal" label="More actions" onPress={menu.open} />
          <IconButton
            icon="create-outline"
            label="Edit student"
            onPress={() => router.push(`/admin/students/${student.id}/edit`)}
          />
        </>
      }
      header={
        <>
          <StudentProfile student={student} />
          <StudentBalanceCard student={student} />
          <SegmentedControl options={sections} value={section} onChange={setSection} />
          {!isStatement && renderSection(section, student)}
        </>
      }
      query={isStatement ? statementQuery : studentQuery}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      items={entries}
      keyExtractor={({ id }) => id}
      renderItem={(entry) => (
        <StatementRow
          entry={entry}
          showsGroup={showsGroup}
          onPress={() => router.push(getEntryPath(entry, student.id))}
        />
      )}
      empty={isStatement && <EmptyStatement student={student} />}
      listFooter={
        Boolean(entries?.length) && (
          <Button
            label="Share statement as PDF"
            icon="share-outline"
            variant="secondary"
            isLoading={isSharing}
            onPress={shareStatement}
          />
        )
      }
    >
      <StudentActionSheet
        student={student}
        isOpen={menu.isOpen}
        onClose={menu.close}
        onShareStatement={shareStatement}
      />
    </ListScreen>
  );
}

function EmptyStatement({ student }: { student: StudentDetail }): ReactElement {
  const joinAction = {
    label: 'Add to a group',
    onPress: () => router.push(`/admin/enrollments/new?studentId=${student.id}`),
  };
  const hasGroup = student.enrollments.length > 0;
  return (
    <EmptyState
      icon="receipt"
      title="No charges yet"
      message={
        hasGroup
          ? 'The first fee appears here when billing starts.'
          : 'Monthly fees start once the student joins a group.'
      }
      secondaryAction={student.isActive && !hasGroup ? joinAction : undefined}
    />
  );
}

function StudentSkeleton(): ReactElement {
  return (
    <>
      <Skeleton className="h-[60px]" />
      <SkeletonCard height={170} />
      <Skeleton className="h-[46px]" />
      <SkeletonList rowCount={4} />
    </>
  );
}
