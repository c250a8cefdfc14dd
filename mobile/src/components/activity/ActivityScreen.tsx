import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { cursorPaging, flattenPages } from '@/api/paging';
import { StudentPicker } from '@/components/students/StudentPicker';
import { TeacherPicker } from '@/components/teachers/TeacherPicker';
import { Chip, ChipRow, EmptyState, ListScreen, useDisclosure } from '@/components/ui';
import { useApi } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/useClock';
import { formatRelativeDate } from '@/utils/dates';

import { AuditLogRow } from './AuditLogRow';

function clearFilters(): void {
  router.setParams({ studentId: undefined, membershipId: undefined });
}

export function ActivityScreen(): ReactElement {
  const { studentId, membershipId } = useLocalSearchParams<{
    studentId?: string;
    membershipId?: string;
  }>();
  const today = useToday();
  const studentPicker = useDisclosure();
  const staffPicker = useDisclosure();
  const request = { params: { query: { studentId, membershipId } } };
  const query = useApi().useInfiniteQuery('get', '/audit-logs', request, cursorPaging);
  const firstPage = query.data?.pages[0];
  const isFiltered = Boolean(studentId ?? membershipId);

  return (
    <ListScreen
      title="Activity"
      query={query}
      items={flattenPages(query.data)}
      keyExtractor={(log) => String(log.id)}
      renderItem={(log) => <AuditLogRow log={log} />}
      getSectionTitle={(log) => formatRelativeDate(log.date, today)}
      toolbar={
        <ChipRow>
          <Chip label="All" isSelected={!isFiltered} onPress={clearFilters} />
          <Chip
            hasMenu
            label={firstPage?.studentName ?? 'Student'}
            isSelected={studentId !== undefined}
            onPress={studentPicker.open}
          />
          <Chip
            hasMenu
            label={firstPage?.memberName ?? 'Staff'}
            isSelected={membershipId !== undefined}
            onPress={staffPicker.open}
          />
        </ChipRow>
      }
      empty={
        isFiltered ? (
          <EmptyState
            icon="search"
            title="No matching changes"
            message="Nothing was recorded for this choice."
            action={{ label: 'Show all activity', onPress: clearFilters }}
          />
        ) : (
          <EmptyState
            icon="time"
            title="No changes yet"
            message="Every change to money, fees, shares, salaries and access is listed here."
          />
        )
      }
    >
      <StudentPicker
        isOpen={studentPicker.isOpen}
        onClose={studentPicker.close}
        title="Filter by student"
        includesArchived
        onSelect={(student) => router.setParams({ studentId: student.id })}
      />
      <TeacherPicker
        isOpen={staffPicker.isOpen}
        onClose={staffPicker.close}
        title="Filter by staff member"
        noneLabel="All staff"
        includesDeactivated
        selectedId={membershipId}
        onSelect={(member) => router.setParams({ membershipId: member?.id })}
      />
    </ListScreen>
  );
}
