import { useState } from 'react';

import type { DocumentFormat } from '@/api/schema';
import { useDocumentExport } from '@/components/documents/useDocumentExport';
import { useApiClient } from '@/contexts/SessionContext';
import type { ReportSelection } from '@/hooks/useReports';

interface ReportExport {
  exportReport: (format: DocumentFormat) => void;
  cancelExport: () => void;
  activeFormat: DocumentFormat | undefined;
  /** Why the last export of this selection failed. */
  errorMessage: string | undefined;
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
