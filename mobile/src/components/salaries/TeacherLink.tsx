import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Avatar, ListCard, ListRow, SkeletonList } from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { useTeacher } from '@/hooks/useTeachers';
import { describeSalaryTerms } from '@/utils/salaries';

/** Names the teacher, and opens their editor. It stays in view while another month loads. */
export function TeacherLink({ membershipId }: { membershipId: string }): ReactElement | null {
  const { currency } = useMoney();
  const { data, isError } = useTeacher(membershipId);
  if (!data) return isError ? null : <SkeletonList rowCount={1} />;
  const { displayName, salaryTerms } = data.teacher;
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={`Now: ${describeSalaryTerms(salaryTerms, currency)}`}
        hasChevron
        onPress={() => router.push(`/admin/teachers/${membershipId}/edit`)}
      />
    </ListCard>
  );
}
