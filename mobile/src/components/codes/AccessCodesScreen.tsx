import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { flattenPages } from '@/api/paging';
import { GroupPicker } from '@/components/groups/GroupPicker';
import { StudentPicker } from '@/components/students/StudentPicker';
import {
  ActionSheet,
  EmptyState,
  IconButton,
  ListScreen,
  SearchField,
  SegmentedControl,
} from '@/components/ui';
import { useAccessCodes } from '@/hooks/useAccessCodes';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { AccessCodeRow } from './AccessCodeRow';
import { useCodeMenu } from './useCodeMenu';

const statusOptions = [
  { value: 'active', label: 'Active' },
  { value: 'revoked', label: 'Revoked' },
];

export function AccessCodesScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState('active');
  const [openSheet, setOpenSheet] = useState<'audience' | 'student' | 'group'>();
  const nameQuery = useDebouncedValue(searchText.trim());
  const isRevoked = status === 'revoked';
  const query = useAccessCodes({ query: nameQuery || undefined, isRevoked });
  const { openMenu, menu } = useCodeMenu();
  const startGenerating = (): void => setOpenSheet('audience');
  const closeSheet = (): void => setOpenSheet(undefined);

  return (
    <ListScreen
      title="Access codes"
      actions={
        <IconButton icon="add" label="Generate codes" variant="primary" onPress={startGenerating} />
      }
      toolbar={
        <>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder="Search by student"
          />
          <SegmentedControl options={statusOptions} value={status} onChange={setStatus} />
        </>
      }
      query={query}
      items={flattenPages(query.data)}
      keyExtractor={(code) => code.id}
      renderItem={(code) => <AccessCodeRow code={code} onPress={openMenu} />}
      empty={<NoCodes nameQuery={nameQuery} isRevoked={isRevoked} onGenerate={startGenerating} />}
    >
      {menu}
      <ActionSheet
        isOpen={openSheet === 'audience'}
        onClose={closeSheet}
        title="Generate codes"
        actions={[
          {
            label: 'For one student',
            icon: 'person-outline',
            onPress: () => setOpenSheet('student'),
          },
          {
            label: 'For a whole group',
            icon: 'albums-outline',
            onPress: () => setOpenSheet('group'),
          },
        ]}
      />
      <StudentPicker
        isOpen={openSheet === 'student'}
        onClose={closeSheet}
        onSelect={({ id }) => router.push(`/admin/students/${id}?section=codes`)}
      />
      <GroupPicker
        isOpen={openSheet === 'group'}
        onClose={closeSheet}
        onSelect={(group) => group && router.push(`/admin/groups/${group.id}/codes`)}
      />
    </ListScreen>
  );
}

interface NoCodesProps {
  nameQuery: string;
  isRevoked: boolean;
  onGenerate: () => void;
}

function NoCodes({ nameQuery, isRevoked, onGenerate }: NoCodesProps): ReactElement {
  if (nameQuery) {
    return (
      <EmptyState
        icon="search"
        title="No matches"
        message={`No code here is for “${nameQuery}”.`}
      />
    );
  }
  if (isRevoked) {
    return (
      <EmptyState
        icon="ban"
        title="No revoked codes"
        message="Codes that you revoke or replace are listed here."
      />
    );
  }
  return (
    <EmptyState
      icon="key"
      title="No access codes yet"
      message="Students and parents sign in with a code to see lessons, grades and the balance."
      action={{ label: 'Generate codes', icon: 'add', onPress: onGenerate }}
    />
  );
}
