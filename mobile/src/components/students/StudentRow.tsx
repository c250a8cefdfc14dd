import type { ReactElement } from 'react';

import type { StudentSummary } from '@/api/schema';
import { Avatar, Badge, ListRow } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { joinDetails } from '@/utils/text';

interface StudentRowProps {
  student: StudentSummary;
  onPress: () => void;
}

export function describeStudentGroups({ isActive, groupNames }: StudentSummary): string {
  return isActive ? joinDetails(...groupNames) || 'No group' : 'Archived';
}

export function StudentRow({ student, onPress }: StudentRowProps): ReactElement {
  const { amount, word, tone } = useMoney().describeBalance(student.balanceMinor);
  const rowProps = {
    leading: <Avatar name={student.fullName} />,
    title: student.fullName,
    onPress,
  };

  if (student.balanceMinor !== 0) {
    return (
      <ListRow
        {...rowProps}
        subtitle={joinDetails(describeStudentGroups(student), student.isFrozen && 'Frozen')}
        value={amount}
        valueColor={tone}
        valueCaption={word}
      />
    );
  }
  const badge = student.isFrozen ? (
    <Badge label="Frozen" tone="info" icon="snow" />
  ) : (
    <Badge label="Paid" tone="success" icon="checkmark" />
  );
  return (
    <ListRow
      {...rowProps}
      subtitle={describeStudentGroups(student)}
      trailing={student.groupNames.length > 0 && badge}
    />
  );
}
