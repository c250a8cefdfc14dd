import { useState, type ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { AccessCodeKind, GroupAccessCodeStudent } from '@/api/schema';
import {
  Avatar,
  Badge,
  Button,
  EmptyState,
  ListRow,
  ListScreen,
  SegmentedControl,
  useConfirm,
  useToast,
} from '@/components/ui';
import { useCreateGroupAccessCodes, useGroupAccessCodes } from '@/hooks/useAccessCodes';
import { accessCodeKindLabels } from '@/utils/accessCode';
import { formatCount } from '@/utils/text';

import { IssuedCodesScreen } from './IssuedCodesScreen';

const kindOptions = [
  { value: 'student', label: 'Students' },
  { value: 'parent', label: 'Parents' },
] as const;

export function GroupCodesScreen({ groupId }: { groupId: string }): ReactElement {
  const query = useGroupAccessCodes(groupId);
  const creation = useCreateGroupAccessCodes(groupId);
  const confirm = useConfirm();
  const toast = useToast();
  const [kind, setKind] = useState<AccessCodeKind>('student');
  const { group, students = [] } = query.data ?? {};
  const hasCode = (student: GroupAccessCodeStudent): boolean =>
    kind === 'student' ? student.hasStudentCode : student.hasParentCode;
  const missingCount = students.filter((student) => !hasCode(student)).length;

  function generateCodes(replacesExisting: boolean): void {
    if (creation.isPending) return;
    creation.mutate(
      { kind, replacesExisting },
      { onError: (error) => toast.showError(getErrorMessage(error)) },
    );
  }

  async function replaceCodes(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Replace all ${kind} codes?`,
      message: `This group's ${kind} codes stop working, and every phone that uses one is signed out.`,
      confirmLabel: 'Replace codes',
      isDestructive: true,
    });
    if (isConfirmed) generateCodes(true);
  }

  if (group && creation.isSuccess && creation.data.length > 0) {
    return (
      <IssuedCodesScreen
        title={`${accessCodeKindLabels[creation.variables.kind]}s`}
        groupName={group.name}
        issuedCodes={creation.data}
      />
    );
  }
  return (
    <ListScreen
      title="Access codes"
      eyebrow={group?.name}
      toolbar={<SegmentedControl options={kindOptions} value={kind} onChange={setKind} />}
      query={query}
      items={students}
      keyExtractor={(student) => student.id}
      renderItem={(student) => (
        <ListRow
          leading={<Avatar name={student.name} />}
          title={student.name}
          trailing={
            hasCode(student) ? (
              <Badge label="Has a code" icon="checkmark" tone="success" />
            ) : (
              <Badge label="No code" />
            )
          }
        />
      )}
      empty={
        <EmptyState
          icon="people"
          title="No students yet"
          message="Add students to this group, then generate their codes here."
        />
      }
      footer={
        students.length > 0 && (
          <>
            {missingCount > 0 && (
              <Button
                label={`Generate ${formatCount(missingCount, `${kind} code`)}`}
                isLoading={creation.isPending && !creation.variables.replacesExisting}
                onPress={() => generateCodes(false)}
              />
            )}
            {missingCount < students.length && (
              <Button
                label="Replace all codes"
                variant="secondary"
                isLoading={creation.isPending && creation.variables.replacesExisting}
                onPress={() => void replaceCodes()}
              />
            )}
          </>
        )
      }
    />
  );
}
