import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { flattenPages } from '@/api/paging';
import type { StudentFilter } from '@/api/schema';
import { IconButton, ListScreen, SearchField } from '@/components/ui';
import { useStudentSearch } from '@/hooks/useStudents';

import { StudentFilterChips } from './StudentFilterChips';
import { StudentRow } from './StudentRow';
import { StudentsEmptyState } from './StudentsEmptyState';

function parseFilter(filter: string | undefined): StudentFilter {
  return filter === 'debt' || filter === 'archived' ? filter : 'active';
}

/** The filters are route parameters, so that other screens can link to a filtered list. */
export function StudentsScreen(): ReactElement {
  const params = useLocalSearchParams<{ filter?: string; groupId?: string; focus?: string }>();
  const filter = parseFilter(params.filter);
  const groupId = params.groupId || undefined;
  const [searchText, setSearchText] = useState('');
  const query = useStudentSearch({ searchText, filter, groupId });
  const counts = query.data?.pages[0]?.counts;

  const searchRef = useRef<TextInput>(null);
  useFocusEffect(
    useCallback(() => {
      if (params.focus !== 'search') return;
      searchRef.current?.focus();
      router.setParams({ focus: undefined });
    }, [params.focus]),
  );

  const clearFilters = (): void => {
    setSearchText('');
    router.setParams({ filter: undefined, groupId: undefined });
  };

  return (
    <ListScreen
      variant="tab"
      title="Students"
      actions={
        <>
          <IconButton
            icon="cloud-upload-outline"
            label="Import students"
            onPress={() => router.push('/admin/import')}
          />
          <IconButton
            icon="add"
            label="Add student"
            variant="primary"
            onPress={() => router.push({ pathname: '/admin/students/new', params: { groupId } })}
          />
        </>
      }
      toolbar={
        <>
          <SearchField
            ref={searchRef}
            value={searchText}
            onChangeText={setSearchText}
            placeholder="Search by name or phone"
          />
          <StudentFilterChips
            filter={filter}
            groupId={groupId}
            counts={counts}
            onChange={(change) => router.setParams(change)}
          />
        </>
      }
      query={query}
      items={flattenPages(query.data)}
      keyExtractor={({ id }) => id}
      renderItem={(student) => (
        <StudentRow
          student={student}
          onPress={() => router.push(`/admin/students/${student.id}`)}
        />
      )}
      empty={
        <StudentsEmptyState
          filter={filter}
          isNarrowed={searchText !== '' || groupId !== undefined}
          archivedCount={counts?.archivedCount ?? 0}
          onClearFilters={clearFilters}
        />
      }
    />
  );
}
