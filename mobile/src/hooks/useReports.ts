import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { DocumentFormat, Problem, ReportPreview, ReportType } from '@/api/schema';
import { useApi, useApiClient } from '@/contexts/SessionContext';

import { useDocumentExport } from './useDocumentExport';

export interface ReportSelection {
  type: ReportType;
  from?: string;
  to?: string;
  groupId?: string;
}

interface ReportExport {
  exportReport: (format: DocumentFormat) => void;
  cancelExport: () => void;
  activeFormat: DocumentFormat | undefined;
  /** Why the last export of this selection failed. */
  errorMessage: string | undefined;
}

export function useReportPreview({
  type,
  ...query
}: ReportSelection): UseQueryResult<ReportPreview, Problem> {
  return useApi().useQuery('get', '/reports/{type}/preview', { params: { path: { type }, query } });
}

export function useReportExport(selection: ReportSelection): ReportExport {
  const client = useApiClient();
  const selectionKey = JSON.stringify(selection);
  const [failure, setFailure] = useState<{ selectionKey: string; message: string }>();
  const { startExport, cancelExport, activeFormat } = useDocumentExport((message) =>
    setFailure({ selectionKey, message }),
  );
  const { type, ...filter } = selection;

  return {
    exportReport: (format) => {
      setFailure(undefined);
      startExport(format, (options, init) =>
        client.POST('/reports/{type}', {
          ...init,
          params: { path: { type } },
          body: { ...options, ...filter },
        }),
      );
    },
    cancelExport,
    activeFormat,
    errorMessage: failure?.selectionKey === selectionKey ? failure.message : undefined,
  };
}
