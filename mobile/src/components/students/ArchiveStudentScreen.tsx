import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '@/api/errors';
import type { StudentDetail } from '@/api/schema';
import { CorrectionScreen } from '@/components/charges/CorrectionScreen';
import { Text, useToast } from '@/components/ui';
import { useApiClient } from '@/contexts/SessionContext';
import { useStudent } from '@/hooks/useStudents';

import { EditorLoader } from './EditorLoader';

/** Archives an active student, and restores an archived one. */
export function ArchiveStudentScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <EditorLoader title="Archive" query={useStudent(id)}>
      {(student) => <ArchiveStudentForm student={student} />}
    </EditorLoader>
  );
}

function ArchiveStudentForm({ student }: { student: StudentDetail }): ReactElement {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const toast = useToast();
  const form = useForm();
  // The save reloads the student while this screen slides away, which must not flip its meaning.
  const [isArchiving] = useState(student.isActive);
  const params = { path: { id: student.id } };
  const title = isArchiving ? 'Archive student' : 'Restore student';

  const undoArchiving = async (): Promise<void> => {
    try {
      await client.POST('/students/{id}/restore', { params, body: {} });
      await queryClient.invalidateQueries();
    } catch (error) {
      toast.showError(getErrorMessage(error));
    }
  };

  return (
    <CorrectionScreen
      title={title}
      eyebrow={student.fullName}
      form={form}
      recordId={student.id}
      body={{}}
      send={(body) =>
        client.POST(isArchiving ? '/students/{id}/archive' : '/students/{id}/restore', {
          params,
          body,
        })
      }
      submitLabel={title}
      successMessage={isArchiving ? 'Student archived' : 'Student restored'}
      undoAction={isArchiving ? { label: 'Undo', onPress: () => void undoArchiving() } : undefined}
    >
      <Text color="muted">
        {isArchiving
          ? 'The student leaves every group today, and gets no more monthly fees. Their history stays, and any debt can still be paid. You can restore them later.'
          : 'The student returns to the groups that archiving took them out of.'}
      </Text>
    </CorrectionScreen>
  );
}
