import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { requireData } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import type { LedgerEffect, StudentDetail, StudentInput, StudentLedgerChanges } from '@/api/schema';
import { useApiClient } from '@/contexts/SessionContext';

import { useClientId } from './useClientId';
import { type LedgerChange, useLedgerChange } from './useLedgerChange';

interface StudentSaveOptions {
  /** Undefined for a new student. */
  student: StudentDetail | undefined;
  /** Undefined while the form holds an invalid figure. */
  changes: StudentLedgerChanges | undefined;
  needsPreview: boolean;
  /** Read at the save, so that typing a name asks for no new preview. */
  getContact: () => Pick<StudentInput, 'fullName' | 'phone' | 'parentName' | 'parentPhone'>;
}

interface StudentSave {
  change: LedgerChange<LedgerEffect, StudentDetail>;
  /** Resolves with undefined when nothing was saved because the admin must look again. */
  saveStudent: () => Promise<StudentDetail | undefined>;
  /** Somebody else saved the student after the form loaded it. */
  hasConflict: boolean;
}

/** Creates or updates a student, against a preview when the changes affect their ledger. */
export function useStudentSave({
  student,
  changes,
  needsPreview,
  getContact,
}: StudentSaveOptions): StudentSave {
  const client = useApiClient();
  const clientId = useClientId();
  const [hasConflict, setHasConflict] = useState(false);

  const sendStudent = async (ledgerVersion?: number): Promise<StudentDetail> => {
    const body = { ...changes, ...getContact() };
    if (!student)
      return requireData(await client.POST('/students', { body: { ...body, clientId } }));
    return requireData(
      await client.PUT('/students/{id}', {
        params: { path: { id: student.id } },
        body: { ...body, version: student.version, ledgerVersion },
      }),
    );
  };

  const directSave = useMutation({ mutationFn: () => sendStudent() });
  const change = useLedgerChange<StudentLedgerChanges, LedgerEffect, StudentDetail>({
    queryKey: ['student', student?.id],
    body: needsPreview ? changes : undefined,
    requestPreview: async (body) =>
      requireData(
        await client.POST('/students/preview', { body: { studentId: student?.id, changes: body } }),
      ),
    requestSave: (_body, { ledgerVersion }) => sendStudent(ledgerVersion),
  });

  const saveStudent = async (): Promise<StudentDetail | undefined> => {
    if (!changes) return undefined;
    try {
      return await (needsPreview ? change.save() : directSave.mutateAsync());
    } catch (error) {
      setHasConflict(hasErrorCode(error, 'version_stale'));
      throw error;
    }
  };
  return { change, saveStudent, hasConflict };
}
