import type { ApiClient } from '@/api/client';
import { useToast } from '@/components/ui';
import { useApiClient } from '@/contexts/SessionContext';

import { useDocumentExport, type DocumentRequest } from './useDocumentExport';

export type SharedDocument =
  | { kind: 'statement' | 'portalStatement'; studentId: string }
  | { kind: 'payslip'; membershipId: string; month: string };

interface DocumentShare {
  /** Downloads the document as a PDF and opens the share sheet. It shows its own errors. */
  shareDocument: (sharedDocument: SharedDocument) => void;
  isSharing: boolean;
}

function createRequest(client: ApiClient, sharedDocument: SharedDocument): DocumentRequest {
  if (sharedDocument.kind === 'payslip') {
    const { membershipId, month } = sharedDocument;
    const params = { path: { id: membershipId } };
    return (options, init) =>
      client.POST('/salaries/{id}/payslip', { ...init, params, body: { ...options, month } });
  }
  const params = { path: { id: sharedDocument.studentId } };
  const path =
    sharedDocument.kind === 'statement'
      ? '/students/{id}/statement/export'
      : '/portal/students/{id}/statement/export';
  return (body, init) => client.POST(path, { ...init, params, body });
}

/** Shares a student's statement or a teacher's payslip. */
export function useDocumentShare(): DocumentShare {
  const client = useApiClient();
  const { startExport, activeFormat } = useDocumentExport(useToast().showError);
  return {
    shareDocument: (sharedDocument) => startExport('pdf', createRequest(client, sharedDocument)),
    isSharing: activeFormat !== undefined,
  };
}
