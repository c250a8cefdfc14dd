import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { Teacher } from '@/api/schema';
import {
  Avatar,
  Badge,
  EmptyState,
  IconButton,
  ListRow,
  ListScreen,
  SearchField,
} from '@/components/ui';
import { useMoney } from '@/hooks/useMoney';
import { useTeachers } from '@/hooks/useTeachers';
import { describeSalaryTerms } from '@/utils/salaries';
import { formatCount, joinDetails, matchesSearch } from '@/utils/text';

const MIN_SEARCHABLE_COUNT = 9;

function openInvitation(): void {
  router.push('/admin/teachers/new');
}

export function TeacherListScreen(): ReactElement {
  const query = useTeachers();
  const [searchText, setSearchText] = useState('');
  const teachers = query.data?.items;
  return (
    <ListScreen
      title="Teachers"
      actions={
        <IconButton icon="add" label="Invite teacher" variant="primary" onPress={openInvitation} />
      }
      toolbar={
        teachers &&
        teachers.length >= MIN_SEARCHABLE_COUNT && (
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder="Search by name or e-mail"
          />
        )
      }
      query={query}
      items={teachers?.filter(({ displayName, email }) =>
        matchesSearch(`${displayName} ${email}`, searchText),
      )}
      keyExtractor={(teacher) => teacher.id}
      getSectionTitle={(teacher) => (teacher.isActive ? 'Active' : 'Deactivated')}
      renderItem={(teacher) => <TeacherRow teacher={teacher} />}
      empty={<EmptyState icon="search" title="No teachers found" message="Check the spelling." />}
      listFooter={
        teachers?.length === 1 && (
          <EmptyState
            icon="school"
            title="Invite your teachers"
            message="They sign in with Google and see only their own groups and salary."
            action={{ label: 'Invite a teacher', icon: 'add', onPress: openInvitation }}
          />
        )
      }
    />
  );
}

function TeacherRow({ teacher }: { teacher: Teacher }): ReactElement {
  const { currency } = useMoney();
  return (
    <ListRow
      leading={
        <Avatar name={teacher.displayName} tone={teacher.isActive ? undefined : 'neutral'} />
      }
      title={teacher.displayName}
      subtitle={joinDetails(
        teacher.role === 'admin' && 'Admin',
        teacher.groups.length > 0 && formatCount(teacher.groups.length, 'group'),
        describeSalaryTerms(teacher.salaryTerms, currency),
      )}
      trailing={teacher.isActive && !teacher.hasSignedIn && <Badge label="Invited" tone="info" />}
      hasChevron
      onPress={() => router.push(`/admin/teachers/${teacher.id}`)}
    />
  );
}
