import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { requireData } from '@/api/client';
import type { LedgerEffect } from '@/api/schema';
import { type Action, FormScreen, navigateBack, useToast } from '@/components/ui';
import { useLedgerChange } from '@/hooks/useLedgerChange';

import { CorrectionPreview } from './CorrectionPreview';

type CorrectionControls = { dryRun: true } | { ledgerVersion: number };

interface CorrectionScreenProps<Values extends FieldValues, Output, Body> {
  title: string;
  /** Whom or what the correction is for. */
  eyebrow: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** Identifies the record that is corrected. */
  recordId: string;
  /** What the preview depends on, or undefined while the form is incomplete. */
  body: Body | undefined;
  /** Sends the correction, once as a dry run and once to save it. */
  send: (body: Body & CorrectionControls) => Promise<{ data?: LedgerEffect; response: Response }>;
  submitLabel: string;
  successMessage: string;
  undoAction?: Action;
  children: ReactNode;
}

/** A form that shows its effect on a student's ledger, and saves only what it showed. */
export function CorrectionScreen<Values extends FieldValues, Output, Body extends object>({
  title,
  eyebrow,
  form,
  recordId,
  body,
  send,
  submitLabel,
  successMessage,
  undoAction,
  children,
}: CorrectionScreenProps<Values, Output, Body>): ReactElement {
  const toast = useToast();
  const change = useLedgerChange<Body, LedgerEffect, LedgerEffect>({
    queryKey: [title, recordId],
    body,
    requestPreview: async (input) => requireData(await send({ ...input, dryRun: true })),
    requestSave: async (input, { ledgerVersion }) =>
      requireData(await send({ ...input, ledgerVersion })),
  });

  const save = async (): Promise<boolean> => {
    if (!(await change.save())) return false;
    toast.showSuccess(successMessage, undoAction);
    navigateBack();
    return true;
  };

  return (
    <FormScreen
      title={title}
      eyebrow={eyebrow}
      form={form}
      submitLabel={submitLabel}
      // An incomplete form can be submitted, so that its fields show what is missing.
      isSubmitDisabled={body !== undefined && !change.canSave}
      onSubmit={save}
    >
      {children}
      <CorrectionPreview change={change} />
    </FormScreen>
  );
}
