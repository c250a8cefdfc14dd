import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { flattenPages } from '@/api/paging';
import { Banner, TextField } from '@/components/ui';
import { useStudentSearch } from '@/hooks/useStudents';
import { matchesSearch } from '@/utils/text';

import type { StudentControl } from './studentForm';

interface StudentContactFieldsProps {
  control: StudentControl;
  isNew: boolean;
}

// Autofill would offer the admin's own details.
const nameProps = { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' } as const;
const phoneProps = { inputMode: 'tel', autoComplete: 'off', placeholder: 'Optional' } as const;

export function StudentContactFields({ control, isNew }: StudentContactFieldsProps): ReactElement {
  return (
    <>
      <TextField control={control} name="fullName" label="Full name" {...nameProps} />
      {isNew && <NamesakeNotice control={control} />}
      <TextField control={control} name="phone" label="Phone" {...phoneProps} />
      <TextField
        control={control}
        name="parentName"
        label="Parent's name"
        placeholder="Optional"
        {...nameProps}
      />
      <TextField control={control} name="parentPhone" label="Parent's phone" {...phoneProps} />
    </>
  );
}

/** Warns before a returning or already added student gets a second record and a second ledger. */
function NamesakeNotice({ control }: { control: StudentControl }): ReactElement | null {
  const fullName = useWatch({ control, name: 'fullName' }).trim();
  const query = useStudentSearch({
    searchText: fullName,
    filter: 'all',
    isEnabled: fullName.includes(' '),
  });
  const namesake = flattenPages(query.data)?.find(
    (student) =>
      matchesSearch(fullName, student.fullName) && matchesSearch(student.fullName, fullName),
  );
  if (!namesake) return null;
  return (
    <Banner
      tone="warning"
      message={`There is already ${namesake.isActive ? 'a' : 'an archived'} student with this name`}
      action={{ label: 'Open', onPress: () => router.push(`/admin/students/${namesake.id}`) }}
    />
  );
}
