import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { hasErrorCode } from '@/api/errors';

import {
  type LedgerPreview,
  type LedgerPreviewOptions,
  useLedgerPreview,
} from './useLedgerPreview';

interface LedgerChangeOptions<Body, Preview, Saved> extends Omit<
  LedgerPreviewOptions<Body, Preview>,
  'isPaused'
> {
  /** Must send the ledger version of `preview`. */
  requestSave: (body: Body, preview: Preview) => Promise<Saved>;
}

export interface LedgerChange<Preview, Saved> extends LedgerPreview<Preview> {
  isSaving: boolean;
  /** The preview on screen is that of the current body. */
  canSave: boolean;
  /** The last save met a newer ledger, and the preview was loaded again. */
  hasLedgerChanged: boolean;
  /** Resolves with undefined when the user must see a new preview first. Rejects on a failure. */
  save: () => Promise<Saved | undefined>;
}

/** Previews a correction, and saves it only against the ledger that the preview showed. */
export function useLedgerChange<Body, Preview, Saved>({
  requestSave,
  ...previewOptions
}: LedgerChangeOptions<Body, Preview, Saved>): LedgerChange<Preview, Saved> {
  const { body } = previewOptions;
  const { mutateAsync, reset, isPending, isSuccess, error } = useMutation({
    mutationFn: (request: { body: Body; preview: Preview }) =>
      requestSave(request.body, request.preview),
  });
  const ledgerPreview = useLedgerPreview({ ...previewOptions, isPaused: isPending || isSuccess });
  const { preview, previewError, isRefreshing, reloadPreview } = ledgerPreview;
  const canSave = preview !== undefined && !previewError && !isRefreshing;

  // Another body is another correction, to which the last save's result does not apply.
  const requestJson = JSON.stringify([previewOptions.queryKey, body]);
  useEffect(() => reset(), [requestJson, reset]);

  const save = async (): Promise<Saved | undefined> => {
    if (body === undefined || !canSave) return undefined;
    try {
      return await mutateAsync({ body, preview });
    } catch (saveError) {
      if (!hasErrorCode(saveError, 'ledger_changed')) throw saveError;
      await reloadPreview();
      return undefined;
    }
  };

  return {
    ...ledgerPreview,
    isSaving: isPending,
    canSave,
    hasLedgerChanged: hasErrorCode(error, 'ledger_changed'),
    save,
  };
}
