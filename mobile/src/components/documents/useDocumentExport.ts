import { getLocales } from 'expo-localization';
import { useEffect, useRef, useState } from 'react';

import { requireData } from '@/api/client';
import { getErrorMessage, hasErrorCode } from '@/api/errors';
import type { DocumentFormat, DocumentInput } from '@/api/schema';
import { triggerHaptic, useConfirm } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';

/** Requests a file. It passes `init` on to the API client, and `options` in the body. */
export type DocumentRequest = (
  options: DocumentInput,
  init: { parseAs: 'arrayBuffer'; signal: AbortSignal },
) => Promise<{ data?: ArrayBuffer; response: Response }>;

interface DocumentExport {
  /** Downloads a file and opens the share sheet. */
  startExport: (format: DocumentFormat, request: DocumentRequest) => void;
  cancelExport: () => void;
  /** The format that is being prepared. */
  activeFormat: DocumentFormat | undefined;
}

/** Reads the `filename*=UTF-8''…` parameter that the server names a file with. */
function readFileName(response: Response, format: DocumentFormat): string {
  const encodedName = /filename\*=UTF-8''([^;]+)/.exec(
    response.headers.get('Content-Disposition') ?? '',
  )?.[1];
  return encodedName ? decodeURIComponent(encodedName) : `Classtally.${format}`;
}

/** `showError` receives the message of a failure. */
export function useDocumentExport(showError: (message: string) => void): DocumentExport {
  const { sharing } = useServices();
  const confirm = useConfirm();
  const [activeFormat, setActiveFormat] = useState<DocumentFormat>();
  const controllerRef = useRef<AbortController>(undefined);
  // The share sheet must not open over another screen.
  useEffect(() => () => controllerRef.current?.abort(), []);

  const finishExport = (): void => {
    controllerRef.current = undefined;
    setActiveFormat(undefined);
  };

  const reportFailure = async (error: unknown, request: DocumentRequest): Promise<void> => {
    const message = getErrorMessage(error);
    if (hasErrorCode(error, 'pdf_unsupported_script')) {
      const confirmation = { title: 'Share as Excel?', message, confirmLabel: 'Share as Excel' };
      if (await confirm(confirmation)) await runExport('xlsx', request);
    } else {
      showError(message);
    }
  };

  const runExport = async (format: DocumentFormat, request: DocumentRequest): Promise<void> => {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setActiveFormat(format);
    try {
      const locale = getLocales()[0].languageTag;
      const result = await request({ format, locale }, { parseAs: 'arrayBuffer', signal });
      if (signal.aborted) return;
      finishExport();
      triggerHaptic('success');
      await sharing.shareFile({
        fileName: readFileName(result.response, format),
        mimeType: result.response.headers.get('Content-Type') ?? 'application/octet-stream',
        bytes: new Uint8Array(requireData(result)),
      });
    } catch (error) {
      if (signal.aborted) return;
      finishExport();
      await reportFailure(error, request);
    }
  };

  return {
    startExport: (format, request) => void runExport(format, request),
    cancelExport: () => {
      controllerRef.current?.abort();
      finishExport();
    },
    activeFormat,
  };
}
