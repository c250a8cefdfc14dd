import { type ReactElement, useRef, useState } from 'react';

import { requireData } from '@/api/client';
import { getErrorMessage } from '@/api/errors';
import type { LedgerCorrectionInput, LedgerEffect } from '@/api/schema';
import { LedgerChangePreview } from '@/components/ledger/LedgerChangePreview';
import { VoidDialog } from '@/components/ledger/VoidDialog';
import { useToast } from '@/components/ui';
import { useApiClient } from '@/contexts/SessionContext';
import { useLedgerChange } from '@/hooks/useLedgerChange';

const recordKinds = {
  payment: {
    path: '/payments/{id}/void',
    message: 'It stops counting in every month, and stays visible with its receipt number.',
    successMessage: 'Payment voided',
  },
  refund: {
    path: '/refunds/{id}/void',
    message: 'It stops counting in every month, and the money goes back to the student’s balance.',
    successMessage: 'Refund voided',
  },
} as const;

interface VoidCashRecordDialogProps {
  kind: keyof typeof recordKinds;
  recordId: string;
  isOpen: boolean;
  onClose: () => void;
  confirmLabel: string;
  onVoided?: () => void;
}

/** Voids a payment or refund, after showing the balance and each salary that it changes. */
export function VoidCashRecordDialog({
  kind,
  recordId,
  isOpen,
  onClose,
  confirmLabel,
  onVoided,
}: VoidCashRecordDialogProps): ReactElement {
  const { path, message, successMessage } = recordKinds[kind];
  const client = useApiClient();
  const toast = useToast();
  const reasonRef = useRef('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const requestVoid = async (id: string, body: LedgerCorrectionInput): Promise<LedgerEffect> =>
    requireData(await client.POST(path, { params: { path: { id } }, body }));
  const change = useLedgerChange({
    queryKey: [path],
    body: isOpen ? recordId : undefined,
    requestPreview: (id: string) => requestVoid(id, { dryRun: true }),
    requestSave: (id, { ledgerVersion }) =>
      requestVoid(id, { reason: reasonRef.current, ledgerVersion }),
  });

  const closeDialog = (): void => {
    setErrorMessage(undefined);
    onClose();
  };

  const voidRecord = async (reason: string): Promise<void> => {
    reasonRef.current = reason;
    setErrorMessage(undefined);
    try {
      if (!(await change.save())) return;
      toast.showSuccess(successMessage);
      closeDialog();
      onVoided?.();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  };

  return (
    <VoidDialog
      isOpen={isOpen}
      onClose={closeDialog}
      title={`Void this ${kind}?`}
      message={message}
      confirmLabel={confirmLabel}
      isSaving={change.isSaving}
      isConfirmDisabled={!change.canSave}
      errorMessage={errorMessage}
      onConfirm={(reason) => void voidRecord(reason)}
    >
      <LedgerChangePreview change={change} effect={change.preview} />
    </VoidDialog>
  );
}
